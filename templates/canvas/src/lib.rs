mod canvas;
mod sketch;
mod window;

use winit::event_loop::EventLoopBuilder;

pub type Result<T> = std::result::Result<T, Box<dyn std::error::Error>>;

pub fn run_app(mut builder: EventLoopBuilder<()>) -> Result<()> {
    builder
        .build()?
        .run_app(&mut window::SketchWindow::default())?;
    Ok(())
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
