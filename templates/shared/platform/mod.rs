//! What differs between Android and a computer: start-up, assets, saved state and insets.

#[cfg(target_os = "android")]
mod activity;
#[cfg(target_os = "android")]
mod android;
#[cfg(not(target_os = "android"))]
mod desktop;
mod insets;
mod storage;

#[cfg(target_os = "android")]
pub use android::{create_event_loop, get_android_app, get_data_directory, read_asset};
#[cfg(not(target_os = "android"))]
pub use desktop::{create_event_loop, get_data_directory, read_asset};
pub use insets::{Insets, add_insets_listener, get_insets, set_insets};
pub use storage::{load_state, save_state};

pub type Result<T> = std::result::Result<T, Box<dyn std::error::Error>>;

/// The width and height of a small phone. Android ignores it.
pub const DESKTOP_WINDOW_SIZE: [f32; 2] = [360.0, 600.0];
