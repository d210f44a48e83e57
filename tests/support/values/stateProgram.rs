#[derive(Debug)]
struct Node {
    next: Option<Rc<RefCell<Node>>>,
}

fn consume(text: String) {
    drop(text);
    println!(); // callee
}

fn show_states(is_taken: bool, list: &mut Vec<i32>) {
    let town = String::from("Oslo");
    let late: i32;
    let count = 1;
    let count = count + 1;
    let view = town.as_str();
    let maybe = String::from("Bern");
    let mut numbers = vec![1];
    let first = &numbers[0];
    let pointer = numbers.as_ptr();
    println!("{view} {first}"); // before
    numbers.push(2);
    if is_taken {
        drop(maybe);
    }
    consume(town);
    for index in 0..1 {
        println!("{index}"); // after
    }
    late = list[0];
    println!("{late}");
}

fn show_collections() {
    let squares: Vec<u64> = (0..1_000_000).map(|n| n * n).collect();
    let ages = BTreeMap::from([("Ada", Point { x: 1, y: 2 })]);
    let ring = Rc::new(RefCell::new(Node { next: None }));
    ring.borrow_mut().next = Some(ring.clone());
    let garbage = unsafe { std::slice::from_raw_parts(squares.as_ptr(), 1 << 50) };
    let grid = vec![vec![1, 2], vec![3, 4]];
    let row = 1;
    let greet = |name: &str| println!("{name} {row}"); // closure
    greet("Ada"); // collections
    match Some(String::from("Rome")) {
        Some(city) => {
            println!("{city}"); // arm
        }
        None => {}
    }
    println!(); // log
}

async fn show_future(town: String, other: String) {
    let numbers = vec![1];
    drop(other);
    async {}.await;
    println!("{town} {numbers:?}"); // future
}
