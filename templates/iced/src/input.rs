//! Converts winit's input to iced's events.

use iced_widget::core::keyboard::key::{Named, NativeCode, Physical};
use iced_widget::core::{Event, Point, input_method, keyboard, touch};
use winit::event::{Ime, KeyEvent, TouchPhase, WindowEvent};
use winit::keyboard::{Key, NamedKey};

use crate::windowing::Touch;

pub fn convert_touch(touch: Touch) -> Event {
    let id = touch::Finger(touch.id);
    let position = Point::new(touch.point.x, touch.point.y);
    Event::Touch(match touch.phase {
        TouchPhase::Started => touch::Event::FingerPressed { id, position },
        TouchPhase::Moved => touch::Event::FingerMoved { id, position },
        TouchPhase::Ended => touch::Event::FingerLifted { id, position },
        TouchPhase::Cancelled => touch::Event::FingerLost { id, position },
    })
}

pub fn convert_keyboard_event(event: WindowEvent) -> Option<Event> {
    match event {
        WindowEvent::KeyboardInput { event, .. } => Some(Event::Keyboard(convert_key_event(event))),
        WindowEvent::Ime(Ime::Commit(text)) => {
            Some(Event::InputMethod(input_method::Event::Commit(text)))
        }
        _ => None,
    }
}

fn convert_key_event(event: KeyEvent) -> keyboard::Event {
    let key = convert_key(&event.logical_key);
    let modified_key = key.clone();
    let physical_key = Physical::Unidentified(NativeCode::Unidentified);
    let location = keyboard::Location::Standard;
    // winit reports no modifiers on Android. The text already reflects Shift.
    let modifiers = keyboard::Modifiers::empty();
    if event.state.is_pressed() {
        keyboard::Event::KeyPressed {
            key,
            modified_key,
            physical_key,
            location,
            modifiers,
            text: event.text,
            repeat: event.repeat,
        }
    } else {
        keyboard::Event::KeyReleased {
            key,
            modified_key,
            physical_key,
            location,
            modifiers,
        }
    }
}

fn convert_key(key: &Key) -> keyboard::Key {
    keyboard::Key::Named(match key.as_ref() {
        // On Android, Enter and Tab arrive as characters.
        Key::Named(NamedKey::Enter) | Key::Character("\n") => Named::Enter,
        Key::Named(NamedKey::Tab) | Key::Character("\t") => Named::Tab,
        Key::Named(NamedKey::ArrowDown) => Named::ArrowDown,
        Key::Named(NamedKey::ArrowLeft) => Named::ArrowLeft,
        Key::Named(NamedKey::ArrowRight) => Named::ArrowRight,
        Key::Named(NamedKey::ArrowUp) => Named::ArrowUp,
        Key::Named(NamedKey::Backspace) => Named::Backspace,
        Key::Named(NamedKey::Delete) => Named::Delete,
        Key::Named(NamedKey::End) => Named::End,
        Key::Named(NamedKey::Escape) => Named::Escape,
        Key::Named(NamedKey::Home) => Named::Home,
        Key::Character(text) => return keyboard::Key::Character(text.into()),
        _ => return keyboard::Key::Unidentified,
    })
}
