//! Adapts winit's window and events to a phone.

use std::sync::Arc;

use serde::{Deserialize, Serialize};
use winit::dpi::{LogicalSize, PhysicalPosition};
use winit::error::OsError;
use winit::event::{MouseButton, TouchPhase, WindowEvent};
use winit::event_loop::ActiveEventLoop;
use winit::keyboard::NamedKey;
use winit::window::Window;

use crate::platform;

/// Fingers are numbered from 0, so this id is free for the mouse.
const MOUSE_TOUCH_ID: u64 = u64::MAX;

/// Creates a window that is redrawn whenever the insets change.
pub fn create_window(event_loop: &ActiveEventLoop) -> Result<Arc<Window>, OsError> {
    let attributes = Window::default_attributes()
        .with_title(env!("CARGO_PKG_NAME"))
        .with_inner_size(LogicalSize::<f32>::from(platform::DESKTOP_WINDOW_SIZE));
    let window = Arc::new(event_loop.create_window(attributes)?);
    let weak_window = Arc::downgrade(&window);
    platform::add_insets_listener(move || {
        if let Some(window) = weak_window.upgrade() {
            window.request_redraw();
        }
    });
    window.request_redraw();
    Ok(window)
}

/// True for Android's Back button, and for the close button of a desktop window.
pub fn is_close_request(event: &WindowEvent) -> bool {
    match event {
        WindowEvent::CloseRequested => true,
        WindowEvent::KeyboardInput { event, .. } => {
            event.logical_key == NamedKey::BrowserBack && event.state.is_pressed()
        }
        _ => false,
    }
}

pub fn is_redraw_request(event: &WindowEvent) -> bool {
    matches!(
        event,
        WindowEvent::RedrawRequested | WindowEvent::Resized(_)
    )
}

/// A position in density-independent pixels.
#[derive(Clone, Copy, Debug, Default, Deserialize, Serialize)]
pub struct Point {
    pub x: f32,
    pub y: f32,
}

#[derive(Clone, Copy, Debug)]
pub struct Touch {
    pub id: u64,
    pub phase: TouchPhase,
    pub point: Point,
    /// True for the first finger on the screen, until it lifts.
    pub is_primary: bool,
}

/// Reads touches from window events. The mouse counts as a finger while its left button is down.
#[derive(Default)]
pub struct TouchReader {
    mouse_position: PhysicalPosition<f64>,
    is_mouse_pressed: bool,
    primary_id: Option<u64>,
}

impl TouchReader {
    pub fn read_touch(&mut self, event: &WindowEvent, window: &Window) -> Option<Touch> {
        let (id, phase, position) = match event {
            WindowEvent::Touch(touch) => (touch.id, touch.phase, touch.location),
            _ => (
                MOUSE_TOUCH_ID,
                self.track_mouse(event)?,
                self.mouse_position,
            ),
        };
        if phase == TouchPhase::Started {
            self.primary_id.get_or_insert(id);
        }
        let is_primary = self.primary_id == Some(id);
        if is_primary && matches!(phase, TouchPhase::Ended | TouchPhase::Cancelled) {
            self.primary_id = None;
        }
        let (x, y) = position.to_logical::<f32>(window.scale_factor()).into();
        Some(Touch {
            id,
            phase,
            point: Point { x, y },
            is_primary,
        })
    }

    fn track_mouse(&mut self, event: &WindowEvent) -> Option<TouchPhase> {
        match *event {
            WindowEvent::CursorMoved { position, .. } => {
                self.mouse_position = position;
                self.is_mouse_pressed.then_some(TouchPhase::Moved)
            }
            WindowEvent::MouseInput {
                state,
                button: MouseButton::Left,
                ..
            } => {
                self.is_mouse_pressed = state.is_pressed();
                Some(if self.is_mouse_pressed {
                    TouchPhase::Started
                } else {
                    TouchPhase::Ended
                })
            }
            _ => None,
        }
    }
}

/// Shows the on-screen keyboard while a text field has the focus.
#[derive(Default)]
pub struct SoftKeyboard {
    is_requested: bool,
    has_new_tap: bool,
}

impl SoftKeyboard {
    /// Back hides the keyboard without an event, so every tap has to request it again.
    pub fn record_touch(&mut self, touch: Touch) {
        self.has_new_tap |= touch.phase == TouchPhase::Ended;
    }

    pub fn update_visibility(&mut self, window: &Window, has_text_focus: bool) {
        if has_text_focus != self.is_requested || (has_text_focus && self.has_new_tap) {
            window.set_ime_allowed(has_text_focus);
        }
        self.is_requested = has_text_focus;
        self.has_new_tap = false;
    }
}
