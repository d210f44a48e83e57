/** A type, an expression of it, and the summary if that deliberately differs from `{:?}`. */
export type ValueCase = [type: string, expression: string, expectedSummary?: RegExp];

export const VALUE_DECLARATIONS = `#![allow(unused)]
use std::{borrow::Cow, cell::*, collections::*, path::*, rc::*, sync::{Arc, Mutex, atomic::*}};
#[derive(Debug)] struct Point { x: i32, y: i32 }
#[derive(Debug)] struct Meters(f64);
#[derive(Debug)] struct Unit;
#[derive(Debug)] struct Pair<T> { left: T, right: T }
#[derive(Debug)] enum Color { Red, Green }
#[derive(Debug)] enum Shape { Circle { radius: f64 }, Square(u8), Empty }
#[derive(Debug)] enum List { Cons(i32, Box<List>), Nil }
#[derive(Debug)] struct Pointers<'a> { raw: *const i32, borrowed: &'a i32, owned: Box<i32> }
fn create_dangling() -> *mut i32 { &mut *Box::new(1) }
`;

export const MATCHING_CASES: ValueCase[] = [
  ['i32', '-7'],
  ['u8', "b'a'"],
  ['i8', '-3i8'],
  ['u64', 'u64::MAX'],
  ['i128', 'i128::MIN'],
  ['bool', 'true'],
  ['f64', '[1.0, 0.1 + 0.2, -0.0, 1e21, 1.5e-7, f64::NAN, f64::NEG_INFINITY]'],
  ['f32', '[0.1f32, 16777216.0, f32::MAX]'],
  ['char', String.raw`['a', '\'', '"', '\n', 'é', '🦀']`],
  ['()', '()'],
  ['&str', String.raw`"it's \"größe\"\t\\ \u{1b}🦀"`],
  ['String', '[String::from("town"), String::new()]'],
  ['a tuple', '(1, "a", (2.5,))'],
  ['an array', '[[1, 2], [3, 4]]'],
  ['an empty array', '[0u8; 0]'],
  ['a slice', '&[1u8, 2, 3][1..]'],
  ['Vec', 'vec![vec![1, 2, 3], vec![]]'],
  ['Vec<()>', 'vec![(), ()]'],
  ['&mut Vec', '&mut vec!["a"]'],
  ['&&i32', '&&5'],
  ['VecDeque', '{ let mut d = VecDeque::with_capacity(4); d.push_back(2); d.push_front(1); d }'],
  ['LinkedList', '[LinkedList::from([1, 2]), LinkedList::new()]'],
  ['BinaryHeap', 'BinaryHeap::from([1, 3, 2])'],
  ['HashMap', 'HashMap::from([("a", 1), ("b", 2), ("c", 3)])'],
  ['an empty HashMap', 'HashMap::<u8, u8>::new()'],
  ['HashSet', 'HashSet::from([1, 2, 3])'],
  ['BTreeMap', '(0..15u8).map(|n| (n, n.to_string())).collect::<BTreeMap<_, _>>()'],
  ['BTreeSet', "[BTreeSet::from(['b', 'a']), BTreeSet::new()]"],
  ['Option', '[Some(3), None]'],
  ['Option with a niche', 'vec![None, Some(String::from("a"))]'],
  ['Result', '[Ok(1), Err("no")]'],
  ['a struct', 'Point { x: 1, y: -2 }'],
  ['a tuple struct', 'Meters(2.0)'],
  ['a unit struct', 'Unit'],
  ['a generic struct', 'Pair { left: Some(Color::Red), right: None }'],
  ['an enum without fields', '(Color::Green, 1.cmp(&2))'],
  ['an enum', '[Shape::Circle { radius: 1.5 }, Shape::Square(2), Shape::Empty]'],
  ['Box', 'List::Cons(1, Box::new(List::Cons(2, Box::new(List::Nil))))'],
  ['Box of a slice', '(Box::<[i32]>::from([1, 2]), Box::<str>::from("a"))'],
  ['a trait object', 'Box::new(Point { x: 1, y: 2 }) as Box<dyn std::fmt::Debug>'],
  ['Rc<RefCell>', 'Rc::new(RefCell::new(vec![1]))'],
  ['RefMut', 'Box::leak(Box::new(RefCell::new(1))).borrow_mut()'],
  ['Rc of a slice', '(Rc::<[i32]>::from([1, 2]), Rc::<str>::from("a"))'],
  ['one Rc twice', '{ let a = Rc::new(1); (a.clone(), a) }'],
  ['Weak', 'Weak::<i32>::new()'],
  ['Arc', 'Arc::new(AtomicUsize::new(4))'],
  ['AtomicBool', 'AtomicBool::new(true)'],
  ['Cell', 'Cell::new(1)'],
  ['Cow', '[Cow::from("a"), Cow::from(String::from("b"))]'],
  ['PathBuf', '(PathBuf::from("/a"), Path::new("b"))'],
  ['Range', "(0..3, 'a'..='z')"],
  ['NonZero', 'std::num::NonZeroU8::new(3)'],
  [
    'a raw pointer in a field',
    'Pointers { raw: create_dangling(), borrowed: &2, owned: 3.into() }',
  ],
  ['a raw pointer in a variant', '(Some(create_dangling()), Some(&2))'],
  ['raw pointers in a tuple', '([create_dangling()], &create_dangling(), [&&2])'],
  ['raw pointers in a slice', '(&[create_dangling()][..], &[&2][..])'],
  ['raw pointers in a Vec', '(vec![create_dangling()], vec![&2])'],
  ['raw pointers in a HashMap', 'HashMap::from([(&2, create_dangling())])'],
  ['raw pointers in a BTreeMap', 'BTreeMap::from([(&2, create_dangling())])'],
  ['a raw pointer in an Rc', '(Rc::new(create_dangling()), Rc::new(&2))'],
  ['a raw pointer in a Cell', '(Cell::new(create_dangling()), AtomicPtr::new(create_dangling()))'],
  ['NonNull', 'std::ptr::NonNull::new(create_dangling())'],
];

export const DIFFERING_CASES: ValueCase[] = [
  ['Mutex, without its flags', 'Mutex::new(1)', /^Mutex \{ data: 1 \}$/],
  [
    'a type with its own Debug, by its fields',
    'std::time::Duration::from_millis(1500)',
    /^Duration \{ secs: 1, nanos: 500000000 \}$/,
  ],
  ['a raw slice pointer, without its length', '(&[1][..] as *const [i32],)', /^\(0x[0-9a-f]+,\)$/],
  ['raw pointers in an array variable', '[create_dangling()]', /^<raw pointer>$/],
  [
    'an iterator, by what it has left',
    '{ let mut a = ([1, 2].iter(), vec![3, 4].into_iter()); a.0.next(); a.1.next(); a }',
    /^\(\[2\], \[4\]\)$/,
  ],
  ['Chars, by the text that it has left', '{ let mut a = "née".chars(); a.next(); a }', /^"ée"$/],
  ['a long Vec, cut', '(0..1000).collect::<Vec<_>>()', /^\[0, 1, .*, 39, …\]$/],
  ['a long String, cut between characters', '"€".repeat(200)', /^"€{133}"…$/],
];
