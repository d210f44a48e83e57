function wrapInFunction(...lines: string[]): string {
  return `pub fn run() {\n${lines.map((line) => `    ${line}\n`).join('')}}\n`;
}

/** One module for each of 25 errors that are common in the Book and Rustlings, by error code. */
export const LEARNER_ERROR_SOURCES: Record<string, string> = {
  E0004: `enum Coin { Penny, Nickel, Dime }\n${wrapInFunction(
    'match Coin::Dime {',
    '    Coin::Penny => println!("1"),',
    '    Coin::Nickel => println!("5"),',
    '}',
  )}`,
  E0046: 'trait Shape {\n    fn area(&self) -> f64;\n}\nstruct Square;\nimpl Shape for Square {}\n',
  E0061: `fn add(left: i32, right: i32) -> i32 { left + right }\n${wrapInFunction('add(1);')}`,
  E0063: `struct User { name: String, age: u8 }\n${wrapInFunction('User { age: 30 };')}`,
  E0072: 'pub enum List {\n    Cons(i32, List),\n    Nil,\n}\n',
  E0106:
    'pub fn longest(x: &str, y: &str) -> &str {\n    if x.len() > y.len() { x } else { y }\n}\n',
  E0277: `struct Point { x: i32 }\n${wrapInFunction('println!("{:?}", Point { x: 1 });')}`,
  E0282: wrapInFunction('let items = Vec::new();'),
  E0308: wrapInFunction(
    'let count = if true {',
    '    Some(String::from("one"))',
    '} else {',
    '    String::from("two")',
    '};',
  ),
  E0369: 'pub fn largest<T>(first: T, second: T) -> bool {\n    first > second\n}\n',
  E0373: wrapInFunction(
    'let numbers = vec![1, 2, 3];',
    'std::thread::spawn(|| {',
    '    println!("{numbers:?}");',
    '});',
  ),
  E0381: wrapInFunction('let total: i32;', 'println!("{total}");'),
  E0382: `fn print_all(names: Vec<String>) {}\n${wrapInFunction(
    'let names = vec![String::from("Ferris")];',
    'print_all(names);',
    'println!("{}", names.len());',
  )}`,
  E0384: wrapInFunction('let x = 5;', 'x = 6;'),
  E0425: wrapInFunction('let length = 5;', 'println!("{}", lenght);'),
  E0432: 'use std::collection::HashMap;\n',
  E0433: wrapInFunction('let scores = HashMap::new();'),
  E0499: wrapInFunction(
    'let mut text = String::new();',
    'let (first, second) = (&mut text, &mut text);',
    'println!("{first} {second}");',
  ),
  E0502: wrapInFunction(
    'let mut numbers = vec![1, 2, 3];',
    'let first = &numbers[0];',
    'numbers.push(4);',
    'println!("The first element is: {first}");',
  ),
  E0505: wrapInFunction(
    'let text = String::new();',
    'let view = &text;',
    'drop(text);',
    'println!("{view}");',
  ),
  E0507: wrapInFunction('let names = vec![String::new()];', 'let first = names[0];'),
  E0515: "pub fn dangle<'a>() -> &'a String {\n    let text = String::new();\n    &text\n}\n",
  E0596: wrapInFunction('let numbers = Vec::new();', 'numbers.push(1);'),
  E0597: wrapInFunction(
    'let reference;',
    '{',
    '    let x = 5;',
    '    reference = &x;',
    '}',
    'println!("{reference}");',
  ),
  E0599: wrapInFunction('let numbers = vec![1, 2, 3];', 'numbers.map(|n| n * 2);'),
};

/** Each is a crate of its own, because an error in names or types hides the borrow checker's. */
export const LEARNER_ERROR_FILES = Object.fromEntries(
  Object.entries(LEARNER_ERROR_SOURCES).map(([code, source]) => [
    `tests/${code.toLowerCase()}.rs`,
    `#![allow(unused)]\n${source}`,
  ]),
);
