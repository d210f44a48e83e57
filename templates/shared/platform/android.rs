//! Starts the app on Android, and supplies what winit does not report there.

use std::ffi::CString;
use std::io::{self, ErrorKind, Read};
use std::path::PathBuf;
use std::sync::OnceLock;
use std::thread;
use std::time::Duration;

use winit::error::EventLoopError;
use winit::event_loop::EventLoop;
use winit::platform::android::EventLoopBuilderExtAndroid;
use winit::platform::android::activity::AndroidApp;

use super::activity;

/// Shorter than the keyboard's opening animation.
const POLL_INTERVAL: Duration = Duration::from_millis(100);

static ANDROID_APP: OnceLock<AndroidApp> = OnceLock::new();

#[unsafe(no_mangle)]
fn android_main(android_app: AndroidApp) {
    let android_app = ANDROID_APP.get_or_init(|| android_app);
    thread::spawn(|| poll_activity(android_app));
    crate::run_app().expect("the app failed");
    exit_process();
}

pub fn get_android_app() -> &'static AndroidApp {
    ANDROID_APP.get().expect("android_main has not run")
}

pub fn create_event_loop<UserEvent>() -> Result<EventLoop<UserEvent>, EventLoopError> {
    EventLoop::with_user_event()
        .with_android_app(get_android_app().clone())
        .build()
}

/// Returns the app's private directory, which uninstalling deletes.
pub fn get_data_directory() -> io::Result<PathBuf> {
    get_android_app()
        .internal_data_path()
        .ok_or_else(|| io::Error::other("the activity has no internal data path"))
}

/// Reads `assets/<relative_path>` from the APK.
pub fn read_asset(relative_path: &str) -> io::Result<Vec<u8>> {
    let asset_manager = get_android_app().asset_manager();
    let Some(mut asset) = asset_manager.open(&CString::new(relative_path)?) else {
        let message = format!("no such asset: relative_path={relative_path}");
        return Err(io::Error::new(ErrorKind::NotFound, message));
    };
    let mut bytes = Vec::new();
    asset.read_to_end(&mut bytes)?;
    Ok(bytes)
}

/// Polls, because winit has no event for either change and a listener would need a Java class.
fn poll_activity(android_app: &'static AndroidApp) {
    while !activity::is_destroyed(android_app).expect("Activity.isDestroyed failed") {
        if android_app.native_window().is_some() {
            android_app.run_on_java_main_thread(Box::new(|| update_insets(android_app)));
        }
        thread::sleep(POLL_INTERVAL);
    }
    // Android now waits for `android_main` to return, while winit waits for the next event.
    exit_process();
}

fn update_insets(android_app: &AndroidApp) {
    match activity::read_insets(android_app) {
        Ok(insets) => super::set_insets(insets),
        Err(error) => eprintln!("Failed to read the window insets: error={error}"),
    }
}

/// winit creates one event loop per process, so the next launch needs a new process.
fn exit_process() -> ! {
    // `std::process::exit` would destroy the state of Android's threads while they still run.
    // SAFETY: `_exit` has no preconditions.
    unsafe { libc::_exit(0) }
}
