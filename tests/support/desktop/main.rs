//! Replaces a template's src/main.rs. It stands in for Android by setting the insets from each
//! line of standard input, which holds the top and bottom values.

use app::platform::{self, Insets};

fn main() -> platform::Result<()> {
    std::thread::spawn(|| {
        for line in std::io::stdin().lines().map(Result::unwrap) {
            let (top, bottom) = line.split_once(' ').unwrap();
            platform::set_insets(Insets {
                top: top.parse().unwrap(),
                bottom: bottom.parse().unwrap(),
                ..Insets::default()
            });
        }
    });
    app::run_app()
}
