use std::future::Future;
use std::task::{Context, Poll, Waker};

fn double(number: i32) -> i32 {
    number * 2 // double
}

fn run_steps() {
    let numbers = vec![1, 2, 3]; // first
    // comment
    let mut total = double(4); // call
    println!("{total}"); // print
    let items = numbers.iter(); // after-print
    let add = |number: &i32| {
        total += number; // closure
    };
    items.for_each(add); // for-each
    for index in 0..5 { // loop
        total += index; // loop-body
    }
    println!("{total}"); // last
}

async fn add_later(left: i32) -> i32 {
    let right = std::future::ready(2).await; // await
    left + right // after-await
}

fn run_future() {
    let future = std::pin::pin!(add_later(1));
    let result = future.poll(&mut Context::from_waker(Waker::noop()));
    assert_eq!(result, Poll::Ready(3));
}

fn panic_in_thread() {
    let worker = std::thread::Builder::new().name("worker".into()).spawn(|| {
        let numbers = vec![1];
        numbers[7] // out-of-bounds
    });
    let _ = worker.unwrap().join();
}

fn echo_input(argument: &str) {
    let mut line = String::new();
    println!("ready");
    std::io::stdin().read_line(&mut line).unwrap(); // read
    println!("{argument}|{}|{}", std::env::var("VALUE").unwrap(), line.trim());
    std::process::exit(3);
}

fn main() {
    let args: Vec<String> = std::env::args().collect();
    match args[1].as_str() {
        "steps" => run_steps(), // main
        "future" => run_future(),
        "thread" => panic_in_thread(),
        "echo" => echo_input(args.last().unwrap()),
        "literal" => panic!("caf\u{e9} \"closed\""),
        "any" => std::panic::panic_any(7_u64),
        _ => std::process::abort(), // abort
    }
}

#[test]
fn doubles() {
    assert_eq!(double(2), 5); // assert
}
