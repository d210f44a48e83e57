mod platform;

use slint::ComponentHandle;
use winit::event_loop::EventLoopBuilder;

slint::slint! {
    export { Scoreboard } from "ui/scoreboard.slint";
}

pub type Result<T> = std::result::Result<T, Box<dyn std::error::Error>>;

pub fn run_app(mut builder: EventLoopBuilder<platform::UserEvent>) -> Result<()> {
    platform::install_platform(builder.build()?)?;

    let scoreboard = Scoreboard::new()?;
    scoreboard.on_describe_score(|home, away| describe_score(home, away).into());
    Ok(scoreboard.run()?)
}

fn describe_score(home_score: i32, away_score: i32) -> String {
    match home_score - away_score {
        0 => "The score is level".to_owned(),
        lead @ 1.. => format!("Home leads by {lead}"),
        lead => format!("Away leads by {}", -lead),
    }
}

#[cfg(target_os = "android")]
#[unsafe(no_mangle)]
fn android_main(android_app: winit::platform::android::activity::AndroidApp) {
    use winit::platform::android::EventLoopBuilderExtAndroid;

    let mut builder = winit::event_loop::EventLoop::with_user_event();
    builder.with_android_app(android_app);
    run_app(builder).expect("the event loop failed");

    // winit creates one event loop per process, so the next launch needs a new process.
    // `std::process::exit` would destroy the state of Android's threads while they still run.
    // SAFETY: `_exit` has no preconditions.
    unsafe { libc::_exit(0) }
}
