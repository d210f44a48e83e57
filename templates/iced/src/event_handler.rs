//! Connects iced to a window: passes input in, presents frames and opens the keyboard.

use iced_renderer::graphics::Viewport;
use iced_runtime::user_interface::State;
use iced_widget::core::window::RedrawRequest;
use iced_widget::core::{Point, Size, mouse};
use winit::application::ApplicationHandler;
use winit::event::{StartCause, TouchPhase, WindowEvent};
use winit::event_loop::{ActiveEventLoop, ControlFlow};
use winit::window::WindowId;

use crate::input::{convert_keyboard_event, convert_touch};
use crate::pixel_surface::PixelSurface;
use crate::runtime::Runtime;
use crate::windowing::{SoftKeyboard, Touch, TouchReader, is_close_request, is_redraw_request};

pub struct EventHandler {
    runtime: Runtime,
    /// `None` while the app is in the background, where Android destroys its window.
    surface: Option<PixelSurface>,
    touch_reader: TouchReader,
    soft_keyboard: SoftKeyboard,
}

impl EventHandler {
    pub fn new(runtime: Runtime) -> Self {
        Self {
            runtime,
            surface: None,
            touch_reader: TouchReader::default(),
            soft_keyboard: SoftKeyboard::default(),
        }
    }

    fn handle_touch(&mut self, touch: Touch) {
        // Widgets take a touch's position from the one cursor.
        if !touch.is_primary {
            return;
        }
        self.soft_keyboard.record_touch(touch);
        self.runtime.cursor = mouse::Cursor::Available(Point::new(touch.point.x, touch.point.y));
        self.runtime.dispatch_event(convert_touch(touch));
        if matches!(touch.phase, TouchPhase::Ended | TouchPhase::Cancelled) {
            self.runtime.cursor = mouse::Cursor::Unavailable;
        }
    }

    fn draw_frame(&mut self, event_loop: &ActiveEventLoop) {
        let Some(surface) = &mut self.surface else {
            return;
        };
        let size = surface.window().inner_size();
        let scale_factor = surface.window().scale_factor() as f32;
        self.runtime.viewport =
            Viewport::with_physical_size(Size::new(size.width, size.height), scale_factor);
        let state = self.runtime.prepare_frame();
        surface
            .present_frame(size, |pixels| self.runtime.render_pixels(pixels))
            .expect("failed to present the frame");

        let window = surface.window();
        let State::Updated {
            redraw_request,
            input_method,
            ..
        } = state
        else {
            window.request_redraw();
            return;
        };
        self.soft_keyboard
            .update_visibility(window, input_method.is_enabled());
        match redraw_request {
            RedrawRequest::NextFrame => window.request_redraw(),
            RedrawRequest::At(time) => event_loop.set_control_flow(ControlFlow::WaitUntil(time)),
            RedrawRequest::Wait => {}
        }
    }
}

impl ApplicationHandler for EventHandler {
    fn resumed(&mut self, event_loop: &ActiveEventLoop) {
        self.surface = Some(PixelSurface::new(event_loop).expect("failed to create the window"));
    }

    fn suspended(&mut self, _event_loop: &ActiveEventLoop) {
        self.surface = None;
        self.touch_reader = TouchReader::default();
    }

    fn new_events(&mut self, event_loop: &ActiveEventLoop, cause: StartCause) {
        if let StartCause::ResumeTimeReached { .. } = cause {
            event_loop.set_control_flow(ControlFlow::Wait);
            if let Some(surface) = &self.surface {
                surface.window().request_redraw();
            }
        }
    }

    fn window_event(&mut self, event_loop: &ActiveEventLoop, _id: WindowId, event: WindowEvent) {
        let Some(window) = self.surface.as_ref().map(PixelSurface::window) else {
            return;
        };
        if is_close_request(&event) {
            event_loop.exit();
        } else if is_redraw_request(&event) {
            self.draw_frame(event_loop);
        } else if let Some(touch) = self.touch_reader.read_touch(&event, window) {
            window.request_redraw();
            self.handle_touch(touch);
        } else if let Some(iced_event) = convert_keyboard_event(event) {
            window.request_redraw();
            self.runtime.dispatch_event(iced_event);
        }
    }
}
