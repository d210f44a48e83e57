//! Runs iced's cycle of events, messages and views, and draws the view with the CPU.

use std::mem;
use std::time::Instant;

use iced_renderer::Renderer;
use iced_renderer::graphics::Viewport;
use iced_runtime::user_interface::{Cache, State, UserInterface};
use iced_widget::core::{
    Event, Font, Padding, Pixels, Rectangle, Size, clipboard, mouse, renderer, window,
};
use iced_widget::{Theme, container};

use crate::checklist::{Checklist, Message, THEME};
use crate::platform;

/// iced finds no system font on Android. The `fira-sans` feature embeds this one.
const DEFAULT_FONT: Font = Font::with_name("Fira Sans");
const DEFAULT_TEXT_SIZE: Pixels = Pixels(18.0);

pub struct Runtime {
    pub viewport: Viewport,
    pub cursor: mouse::Cursor,
    checklist: Checklist,
    renderer: Renderer,
    /// The state that widgets keep between views, such as the focus and the scroll offset.
    cache: Cache,
}

impl Runtime {
    pub fn new(checklist: Checklist) -> Self {
        Self {
            viewport: Viewport::with_physical_size(Size::new(0, 0), 1.0),
            cursor: mouse::Cursor::Unavailable,
            checklist,
            renderer: Renderer::new(DEFAULT_FONT, DEFAULT_TEXT_SIZE),
            cache: Cache::default(),
        }
    }

    /// Passes `event` to the widgets, and their messages to the app.
    pub fn dispatch_event(&mut self, event: Event) -> State {
        let is_redraw = matches!(event, Event::Window(window::Event::RedrawRequested(_)));
        let renderer = &mut self.renderer;
        let cache = mem::take(&mut self.cache);
        let mut interface = build_interface(&self.checklist, &self.viewport, cache, renderer);
        let mut messages = Vec::new();
        let (state, _statuses) = interface.update(
            &[event],
            self.cursor,
            renderer,
            &mut clipboard::Null,
            &mut messages,
        );
        if is_redraw {
            let text_color = THEME.palette().text;
            interface.draw(
                renderer,
                &THEME,
                &renderer::Style { text_color },
                self.cursor,
            );
        }
        self.cache = interface.into_cache();

        if messages.is_empty() {
            return state;
        }
        for message in messages {
            self.checklist.update(message);
        }
        platform::save_state(&self.checklist);
        State::Outdated
    }

    /// Records the shapes of the next frame for `render_pixels`.
    pub fn prepare_frame(&mut self) -> State {
        let event = window::Event::RedrawRequested(Instant::now());
        self.dispatch_event(Event::Window(event))
    }

    pub fn render_pixels(&mut self, pixels: &mut [u32]) {
        let Size { width, height } = self.viewport.physical_size();
        let mut pixmap = tiny_skia::Pixmap::new(width, height).expect("the viewport is empty");
        let mut clip_mask = tiny_skia::Mask::new(width, height).expect("the viewport is empty");
        self.renderer.draw(
            &mut pixmap.as_mut(),
            &mut clip_mask,
            &self.viewport,
            &[Rectangle::with_size(self.viewport.logical_size())],
            THEME.palette().background,
        );
        // iced writes blue, green, red and alpha, in that order.
        for (pixel, bytes) in pixels.iter_mut().zip(pixmap.data().chunks_exact(4)) {
            *pixel = u32::from_le_bytes([bytes[0], bytes[1], bytes[2], 0]);
        }
    }
}

/// Lays the view out clear of the system bars and the keyboard.
fn build_interface<'a>(
    checklist: &'a Checklist,
    viewport: &Viewport,
    cache: Cache,
    renderer: &mut Renderer,
) -> UserInterface<'a, Message, Theme, Renderer> {
    let insets = platform::get_insets(viewport.scale_factor());
    let padding = Padding {
        top: insets.top,
        right: insets.right,
        bottom: insets.bottom,
        left: insets.left,
    };
    let root = container(checklist.view()).padding(padding);
    UserInterface::build(root, viewport.logical_size(), cache, renderer)
}
