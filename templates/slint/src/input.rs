//! Converts winit's input to Slint's events.

use slint::platform::{Key as SlintKey, PointerEventButton, WindowEvent as SlintEvent};
use slint::{LogicalPosition, SharedString};
use winit::event::{Ime, KeyEvent, TouchPhase, WindowEvent};
use winit::keyboard::{Key, NamedKey};

use crate::windowing::Touch;

/// Slint has one pointer, so only the primary touch has events.
pub fn convert_touch(touch: Touch) -> Vec<SlintEvent> {
    if !touch.is_primary {
        return Vec::new();
    }
    let position = LogicalPosition::new(touch.point.x, touch.point.y);
    let button = PointerEventButton::Left;
    match touch.phase {
        TouchPhase::Started => vec![SlintEvent::PointerPressed { position, button }],
        TouchPhase::Moved => vec![SlintEvent::PointerMoved { position }],
        TouchPhase::Ended => vec![
            SlintEvent::PointerReleased { position, button },
            SlintEvent::PointerExited,
        ],
        TouchPhase::Cancelled => vec![SlintEvent::PointerExited],
    }
}

pub fn convert_keyboard_event(event: WindowEvent) -> Vec<SlintEvent> {
    match event {
        WindowEvent::Focused(is_focused) => vec![SlintEvent::WindowActiveChanged(is_focused)],
        WindowEvent::KeyboardInput { event, .. } => match get_key_text(&event) {
            Some(text) if event.state.is_pressed() => vec![SlintEvent::KeyPressed { text }],
            Some(text) => vec![SlintEvent::KeyReleased { text }],
            None => Vec::new(),
        },
        WindowEvent::Ime(Ime::Commit(text)) => {
            let text = SharedString::from(text);
            vec![
                SlintEvent::KeyPressed { text: text.clone() },
                SlintEvent::KeyReleased { text },
            ]
        }
        _ => Vec::new(),
    }
}

/// Slint represents every key as text, with reserved characters for keys such as the arrows.
fn get_key_text(event: &KeyEvent) -> Option<SharedString> {
    match &event.logical_key {
        // `event.text` includes the accent of a preceding dead key.
        Key::Character(text) => Some(event.text.as_deref().unwrap_or(text).into()),
        Key::Named(named_key) => convert_named_key(*named_key).map(SharedString::from),
        _ => None,
    }
}

fn convert_named_key(key: NamedKey) -> Option<SlintKey> {
    Some(match key {
        NamedKey::ArrowDown => SlintKey::DownArrow,
        NamedKey::ArrowLeft => SlintKey::LeftArrow,
        NamedKey::ArrowRight => SlintKey::RightArrow,
        NamedKey::ArrowUp => SlintKey::UpArrow,
        NamedKey::Backspace => SlintKey::Backspace,
        NamedKey::Control => SlintKey::Control,
        NamedKey::Delete => SlintKey::Delete,
        NamedKey::End => SlintKey::End,
        NamedKey::Enter => SlintKey::Return,
        NamedKey::Escape => SlintKey::Escape,
        NamedKey::Home => SlintKey::Home,
        NamedKey::Shift => SlintKey::Shift,
        NamedKey::Space => SlintKey::Space,
        NamedKey::Tab => SlintKey::Tab,
        _ => return None,
    })
}
