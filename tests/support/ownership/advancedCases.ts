/** Parts of values, closures, async code and macros. `$0` marks the variable. */
export const ADVANCED_CASES: Record<string, string> = {
  'a moved field that gets a new value': `
fn run(mut $0trip: Trip) {
    take(trip.start);
    look(&trip.end);
    trip.start = make();
}`,
  'borrows of two fields': `
fn run(mut $0trip: Trip) {
    let start = &trip.start;
    let end = &mut trip.end;
    grow(end);
    look(start);
}`,
  'a move out of an option': `
fn run(mut $0town: Option<String>) {
    if let Some(name) = town {
        take(name);
    } else {
        make();
    }
}`,
  'a move out of a box': `
fn run(mut boxed: Box<String>) {
    take(*boxed);
    *$0boxed = make();
}`,
  'a binding with a guard': `
fn run(town: Option<String>) {
    match town {
        Some(mut name) if $0name.is_empty() => { // no probe
            take(name);
        }
        _ => {} // no probe
    } // no probe
}`,
  'a shadowed variable': `
fn run(mut town: String) {
    {
        let town = $0town.len();
    } // no probe
    take(town);
}`,
  'a shadowing variable': `
fn run(town: String) {
    let mut town = town + "!"; // no probe
    take($0town);
}`,
  'a reborrow of a mutable reference': `
fn run<'a>(mut $0writer: &'a mut String, other: &'a mut String) {
    let view = head(writer);
    writer = other;
    look(view);
}`,
  'a method that takes self': `
struct Ticket(String);
impl Ticket {
    fn run(mut self) {
        let view = &$0self.0;
        look(view);
        take(self.0);
    }
} // no probe`,
  'a two-phase borrow': `
fn run() {
    let mut $0sizes = vec![1];
    sizes.push(sizes.len());
}`,
  'a guard with a destructor': `
fn run(mut $0cell: std::cell::RefCell<u8>) {
    {
        let guard = cell.borrow();
        make();
    }
    make();
}`,
  'a closure that borrows': `
fn run(mut town: String) {
    let measure = || $0town.len();
    measure();
    let mut extend = || town.push('!');
    extend();
}`,
  'a move closure': `
fn run(mut $0town: String) {
    let worker = std::thread::spawn(move || {
        look(&town); // no probe
    }); // no probe
    worker.join();
}`,
  'a variable inside the closure that owns it': `
fn run(mut town: String) {
    let consume = move || { // no probe
        let view = &$0town;
        look(view);
        take(town);
    };
} // no probe`,
  'a local of a closure': `
fn run() {
    let build = |flag: bool| {
        let mut $0town = make();
        take(town);
    };
}`,
  'a borrow across an await': `
async fn run(mut $0town: String) {
    let view = &town;
    pause().await;
    look(view);
    pause().await;
    take(town);
}`,
  'a future that borrows': `
async fn run() {
    let mut $0town = make();
    let future = async { town.push('!') };
    pause().await;
    future.await;
}`,
  assertions: `
fn run(mut town: String) {
    let view = &town;
    assert_eq!($0town, "a");
    assert_eq!(view, view);
    assert_ne!(view, "b");
    assert!(town.is_empty(), "{town}");
    dbg!(town);
}`,
  'a generic value': `
fn run<T: Clone>(mut $0item: T, items: &mut Vec<T>) {
    items.push(item.clone());
    items.push(item);
}`,
  'text that looks like MIR': `
fn run() {
    let crab = "🦀 } move _1; // scope 0"; let mut $0größe = format!("{crab}{}", '{');
    take(größe);
}`,
  'a reference': `
fn run(town: String) {
    let mut $0view = &town;
    look(view);
}`,
  'a change without mut': `
fn run($0town: String) {
    town.push('!'); // no probe, E0596
} // no probe`,
  'a move during a borrow': `
fn run(mut $0town: String) {
    let view = &town;
    take(town); // E0505
    look(view);
}`,
  'an assignment during a borrow': `
fn run(mut $0count: u8) {
    let view = &count;
    count += 1; // E0506
    println!("{view}"); // no probe
}`,
};
