/** Enters raw mode through `/dev/tty`, as crossterm does, and prints no control sequence. */
const RAW_MODE_FUNCTIONS = `use std::io::{Read, Write};
fn enter_raw_mode() {
    std::process::Command::new("stty").args(["-F", "/dev/tty", "raw", "-echo"]).status().unwrap();
}
fn read_through(last_bytes: &[u8]) -> String {
    std::io::stdout().flush().unwrap();
    let bytes = std::io::stdin().lock().bytes().map(Result::unwrap);
    String::from_utf8(bytes.take_while(|byte| !last_bytes.contains(byte)).collect()).unwrap()
}
`;

export const SINGLE_KEY_SOURCE = `fn main() {
    enter_raw_mode();
    print!("Press q\\r\\n");
    print!("Before q: {:?}\\r\\n", read_through(b"q"));
}
${RAW_MODE_FUNCTIONS}`;

/** Fills the alternate screen until a click is released, then prints the click's report. */
export const FULL_SCREEN_SOURCE = `fn main() {
    enter_raw_mode();
    print!("\\x1b[?1049h\\x1b[?1000;1006h\\x1b[3;5H@");
    let report = read_through(b"m");
    print!("\\x1b[?1049lClicked {}\\r\\n", report.rsplit('<').next().unwrap());
}
${RAW_MODE_FUNCTIONS}`;
