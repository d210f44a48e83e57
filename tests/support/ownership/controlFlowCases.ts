/** Branches, loops and early exits. `$0` marks the variable. */
export const CONTROL_FLOW_CASES: Record<string, string> = {
  'a move in one branch': `
fn run(mut $0town: String, flag: bool) {
    if flag {
        take(town);
    } else {
        println!("kept");
    }
    make();
}`,
  'a move in both branches': `
fn run(mut $0town: String, flag: bool) {
    if flag {
        take(town);
    } else {
        drop(town);
    }
}`,
  'a move before an early return': `
fn run(mut $0town: String, flag: bool) {
    if flag {
        take(town);
        return;
    } // no probe
}`,
  'a borrow that one branch needs': `
fn run(mut $0town: String, flag: bool) {
    let view = &town;
    if flag {
        town.push('!');
    } else {
        look(view);
    }
}`,
  'a move in a match arm': `
fn run(mut $0town: String, count: u8) {
    match count {
        0 => { // no probe
            take(town);
        }
        _ => { // no probe
            look(&town);
        }
    } // no probe
    make();
}`,
  'a question mark': `
fn run(flag: Option<u8>) -> Option<u8> {
    let mut $0val = make();
    let view = &val;
    flag?;
    look(view);
    take(val);
    flag
} // no probe`,
  'a loop over a reference': `
fn run(mut $0towns: Vec<String>) {
    for town in &towns {
        look(town);
        println!("next");
    }
    towns.clear();
}`,
  'a loop over a mutable reference': `
fn run(mut $0towns: Vec<String>) {
    for town in towns.iter_mut() {
        grow(town);
    }
}`,
  'a loop that consumes an iterator': `
fn run(mut iter: std::vec::IntoIter<String>) {
    for town in $0iter {
        take(town);
    }
}`,
  'a loop variable': `
fn run(towns: Vec<String>) {
    for mut $0town in towns {
        grow(&mut town);
        take(town);
    }
}`,
  'a move before a break': `
fn run(mut $0town: String) {
    loop {
        if town.len() > 3 {
            take(town);
            break;
        } // no probe
        town.push('!');
    }
}`,
  'a move before a continue': `
fn run(flag: bool) {
    while flag {
        let mut $0town = make();
        if flag {
            take(town);
            continue;
        } // no probe
    }
}`,
  'a block that only continues': `
fn run(mut $0town: String) {
    for _ in 0..3 {
        if town.is_empty() {
            continue;
        } // no probe
        town.pop();
    }
}`,
  'a borrow that a break ends': `
fn run(mut $0towns: Vec<String>) {
    for town in &towns {
        if town.is_empty() {
            println!("found");
            break;
        } // no probe
    }
}`,
  'a move and a new value in each round': `
fn run(mut $0town: String) {
    for _ in 0..3 {
        take(town);
        town = make();
    }
}`,
  'a borrow that the next round needs': `
fn run(mut $0town: String, flag: bool) {
    let mut view = "";
    while flag {
        look(view);
        view = &town;
    }
}`,
  'a loop that never ends': `
fn run(mut $0town: String) {
    loop {
        let view = &town;
        look(view);
    }
} // no probe`,
  'a late initialization': `
fn run(flag: bool) {
    let mut $0town: String;
    if flag {
        town = make();
    }
    town = make();
}`,
  'a let-else': `
fn run(mut $0town: Option<String>) {
    let Some(name) = town else {
        make();
        return;
    }; // no probe
    take(name);
}`,
  'a move in a loop': `
fn run(mut $0town: String) {
    while make().is_empty() {
        take(town); // no probe, E0382
    } // no probe
} // no probe`,
  'a push during a loop': `
fn run(mut $0counts: Vec<u8>) {
    for count in &counts {
        counts.push(*count); // E0502
    }
}`,
  'a borrow that outlives its block': `
fn run() {
    let view;
    {
        let mut $0town = make();
        view = &town;
    } // E0597
    look(view); // no probe
}`,
  'a use before the first value': `
fn run(flag: bool) {
    let mut $0count: u8;
    if flag {
        count = 1;
    }
    println!("{count}"); // E0381
} // no probe`,
};
