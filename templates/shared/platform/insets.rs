//! The edges of the window that the system bars, the camera cutout and the keyboard cover.

use std::sync::Mutex;

/// The distance from each edge of the window to the area that nothing covers.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Insets {
    pub left: f32,
    pub top: f32,
    pub right: f32,
    pub bottom: f32,
}

static PHYSICAL_INSETS: Mutex<Option<Insets>> = Mutex::new(None);
static LISTENERS: Mutex<Vec<Box<dyn Fn() + Send>>> = Mutex::new(Vec::new());

/// Returns the insets in units of `scale_factor` physical pixels.
pub fn get_insets(scale_factor: f32) -> Insets {
    let insets = PHYSICAL_INSETS.lock().unwrap().unwrap_or_default();
    Insets {
        left: insets.left / scale_factor,
        top: insets.top / scale_factor,
        right: insets.right / scale_factor,
        bottom: insets.bottom / scale_factor,
    }
}

pub fn set_insets(physical_insets: Insets) {
    let previous_insets = PHYSICAL_INSETS.lock().unwrap().replace(physical_insets);
    if previous_insets != Some(physical_insets) {
        for listener in LISTENERS.lock().unwrap().iter() {
            listener();
        }
    }
}

/// Calls `listener`, on another thread, whenever the insets change.
pub fn add_insets_listener(listener: impl Fn() + Send + 'static) {
    LISTENERS.lock().unwrap().push(Box::new(listener));
}
