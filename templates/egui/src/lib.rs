mod bill_splitter;

use bill_splitter::BillSplitter;

pub fn run_app(options: eframe::NativeOptions) -> eframe::Result {
    eframe::run_native(
        env!("CARGO_PKG_NAME"),
        options,
        Box::new(|creation| Ok(Box::new(BillSplitter::new(&creation.egui_ctx)))),
    )
}

#[cfg(target_os = "android")]
#[unsafe(no_mangle)]
fn android_main(android_app: android_activity::AndroidApp) {
    let options = eframe::NativeOptions {
        android_app: Some(android_app),
        ..Default::default()
    };
    run_app(options).expect("the event loop failed");

    // winit creates one event loop per process, so the next launch needs a new process.
    // `std::process::exit` would destroy the state of Android's threads while they still run.
    // SAFETY: `_exit` has no preconditions.
    unsafe { libc::_exit(0) }
}
