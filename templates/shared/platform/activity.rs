//! Calls the Java methods of Android's `Activity` that android-activity does not wrap.

use jni::errors::Result;
use jni::refs::Global;
use jni::sys::jobject;
use jni::{Env, JavaVM, bind_java_type};
use winit::platform::android::activity::AndroidApp;

use super::Insets;

bind_java_type! {
    Activity => "android.app.Activity",
    type_map { Window => "android.view.Window" },
    methods {
        fn get_window() -> Window,
        fn is_destroyed() -> bool,
    },
}

bind_java_type! {
    Window => "android.view.Window",
    type_map { View => "android.view.View" },
    methods { fn get_decor_view() -> View },
}

bind_java_type! {
    View => "android.view.View",
    type_map { WindowInsets => "android.view.WindowInsets" },
    methods { fn get_root_window_insets() -> WindowInsets },
}

bind_java_type! {
    WindowInsets => "android.view.WindowInsets",
    type_map { GraphicsInsets => "android.graphics.Insets" },
    methods { fn get_insets(type_mask: i32) -> GraphicsInsets },
}

bind_java_type! {
    InsetsType => "android.view.WindowInsets$Type",
    methods {
        static fn display_cutout() -> i32,
        static fn ime() -> i32,
        static fn system_bars() -> i32,
    },
}

bind_java_type! {
    GraphicsInsets => "android.graphics.Insets",
    fields { left: i32, top: i32, right: i32, bottom: i32 },
}

pub fn is_destroyed(android_app: &AndroidApp) -> Result<bool> {
    call_activity(android_app, |env, activity| activity.is_destroyed(env))
}

/// Returns physical pixels. Like every use of a `View`, it belongs on Java's main thread.
pub fn read_insets(android_app: &AndroidApp) -> Result<Insets> {
    call_activity(android_app, |env, activity| {
        let decor_view = activity.get_window(env)?.get_decor_view(env)?;
        let window_insets = decor_view.get_root_window_insets(env)?;
        // It is null until the view is attached to its window.
        if window_insets.is_null() {
            return Ok(Insets::default());
        }
        let type_mask = InsetsType::system_bars(env)?
            | InsetsType::display_cutout(env)?
            | InsetsType::ime(env)?;
        let insets = window_insets.get_insets(env, type_mask)?;
        Ok(Insets {
            left: insets.left(env)? as f32,
            top: insets.top(env)? as f32,
            right: insets.right(env)? as f32,
            bottom: insets.bottom(env)? as f32,
        })
    })
}

fn call_activity<T>(
    android_app: &AndroidApp,
    callback: impl FnOnce(&mut Env, &Activity) -> Result<T>,
) -> Result<T> {
    // SAFETY: the pointer is the Java VM of this process.
    let java_vm = unsafe { JavaVM::from_raw(android_app.vm_as_ptr().cast()) };
    let raw_activity: jobject = android_app.activity_as_ptr().cast();
    java_vm.attach_current_thread(|env| {
        // SAFETY: `android_app` owns this global reference, and the cast only borrows it.
        let activity = unsafe { env.as_cast_raw::<Global<Activity>>(&raw_activity)? };
        callback(env, &activity)
    })
}
