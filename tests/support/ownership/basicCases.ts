/** The situations that the Book's chapter 4 teaches, in our own code. `$0` marks the variable. */
export const BASIC_CASES: Record<string, string> = {
  'the end of a block': `
fn run() {
    {
        let mut $0town = make();
        look(&town);
    }
    make();
}`,
  'a move into another variable': `
fn run() {
    let mut $0town = make();
    let city = town;
    println!("{city}");
}`,
  'a clone': `
fn run() {
    let mut $0town = make();
    let twin = town.clone();
    println!("{town} {twin}");
}`,
  'a copy': `
fn run() {
    let mut $0count = 3;
    let total = count;
    count += total;
}`,
  'an assignment that drops the old value': `
fn run() {
    let mut $0town = make();
    town = make();
    look(&town);
}`,
  'a move into a function': `
fn run() {
    let mut town = make();
    take($0town);
    println!("done");
}`,
  'a value that is given back': `
fn run(mut $0town: String) -> (String, usize) {
    let size = town.len();
    (town, size)
} // no probe`,
  'a borrow for one call': `
fn run(mut $0town: String) {
    let size = look(&town);
    grow(&mut town);
}`,
  'two shared borrows and then a mutable one': `
fn run(mut $0town: String) {
    let first = &town;
    let second = &town;
    println!("{first}");
    println!("{}", second);
    let writer = &mut town;
    writer.push('!');
}`,
  'a mutable borrow in an inner block': `
fn run(mut $0town: String) {
    {
        let writer = &mut town;
        grow(writer);
    }
    let writer = &mut town;
}`,
  'a slice that a function returns': `
fn run(mut $0town: String) {
    let initial = head(&town);

    // A line without code keeps the state.
    println!("{initial}");
    town.clear();
}`,
  'an index that does not borrow': `
fn run(mut $0town: String) {
    let space = town.find(' ');
    town.clear();
    println!("{space:?}");
}`,
  'a slice of an array': `
fn run() {
    let mut $0primes = [2, 3, 5, 7];
    let middle = &primes[1..3];
    assert_eq!(middle, &[3, 5]);
    primes[0] = 1;
}`,
  'a use after a move': `
fn run(mut $0town: String) {
    let city = town;
    println!("{town}"); // E0382
} // no probe`,
  'two mutable borrows': `
fn run(mut $0town: String) {
    let first = &mut town;
    let second = &mut town; // E0499
    println!("{first} {second}");
}`,
  'a mutable borrow during a shared one': `
fn run(mut $0town: String) {
    let initial = head(&town);
    town.clear(); // E0502
    println!("{initial}");
}`,
  'a returned reference to a local': `
fn run<'a>() -> &'a String {
    let mut $0town = make();
    &town
} // no probe, E0515`,
};
