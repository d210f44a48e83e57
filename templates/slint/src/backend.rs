//! Runs Slint's software renderer in a winit window.
//!
//! Slint's own Android backend compiles Java with the Android SDK, which a phone does not have.

use std::cell::Cell;
use std::rc::Rc;
use std::time::Duration;

use slint::platform::software_renderer::{
    MinimalSoftwareWindow, RepaintBufferType, SoftwareRenderer,
};
use slint::platform::{Platform, WindowEvent as SlintEvent};
use slint::{EventLoopError, PlatformError, Rgb8Pixel};
use winit::application::ApplicationHandler;
use winit::event::WindowEvent;
use winit::event_loop::{ActiveEventLoop, ControlFlow, EventLoop, EventLoopProxy};
use winit::window::WindowId;

use crate::input::{convert_keyboard_event, convert_touch};
use crate::pixel_surface::PixelSurface;
use crate::platform;
use crate::windowing::{SoftKeyboard, TouchReader, is_close_request, is_redraw_request};

const FRAME_INTERVAL: Duration = Duration::from_millis(16);

/// A request that Slint sends to the event loop, from any thread.
enum UserEvent {
    Invoke(Box<dyn FnOnce() + Send>),
    Quit,
}

/// Must be called before the first Slint component is created. The keyboard shows while the
/// returned flag is true.
pub fn install_backend() -> platform::Result<Rc<Cell<bool>>> {
    let event_loop = platform::create_event_loop()?;
    let has_text_focus = Rc::new(Cell::new(false));
    slint::platform::set_platform(Box::new(WinitPlatform {
        slint_window: MinimalSoftwareWindow::new(RepaintBufferType::NewBuffer),
        sender: UserEventSender(event_loop.create_proxy()),
        event_loop: Cell::new(Some(event_loop)),
        has_text_focus: has_text_focus.clone(),
    }))?;
    Ok(has_text_focus)
}

struct WinitPlatform {
    slint_window: Rc<MinimalSoftwareWindow>,
    sender: UserEventSender,
    event_loop: Cell<Option<EventLoop<UserEvent>>>,
    has_text_focus: Rc<Cell<bool>>,
}

impl Platform for WinitPlatform {
    fn create_window_adapter(
        &self,
    ) -> Result<Rc<dyn slint::platform::WindowAdapter>, PlatformError> {
        Ok(self.slint_window.clone())
    }

    fn new_event_loop_proxy(&self) -> Option<Box<dyn slint::platform::EventLoopProxy>> {
        Some(Box::new(self.sender.clone()))
    }

    fn run_event_loop(&self) -> Result<(), PlatformError> {
        let event_loop = self.event_loop.take().ok_or("the event loop already ran")?;
        let mut handler = EventHandler {
            slint_window: self.slint_window.clone(),
            surface: None,
            touch_reader: TouchReader::default(),
            soft_keyboard: SoftKeyboard::default(),
            has_text_focus: self.has_text_focus.clone(),
        };
        event_loop
            .run_app(&mut handler)
            .map_err(|error| error.to_string().into())
    }
}

#[derive(Clone)]
struct UserEventSender(EventLoopProxy<UserEvent>);

impl UserEventSender {
    fn send_event(&self, event: UserEvent) -> Result<(), EventLoopError> {
        self.0
            .send_event(event)
            .map_err(|_| EventLoopError::EventLoopTerminated)
    }
}

impl slint::platform::EventLoopProxy for UserEventSender {
    fn quit_event_loop(&self) -> Result<(), EventLoopError> {
        self.send_event(UserEvent::Quit)
    }

    fn invoke_from_event_loop(
        &self,
        callback: Box<dyn FnOnce() + Send>,
    ) -> Result<(), EventLoopError> {
        self.send_event(UserEvent::Invoke(callback))
    }
}

struct EventHandler {
    slint_window: Rc<MinimalSoftwareWindow>,
    /// `None` while the app is in the background, where Android destroys its window.
    surface: Option<PixelSurface>,
    touch_reader: TouchReader,
    soft_keyboard: SoftKeyboard,
    has_text_focus: Rc<Cell<bool>>,
}

impl EventHandler {
    fn dispatch_events(&self, events: Vec<SlintEvent>) {
        for event in events {
            self.slint_window.dispatch_event(event);
        }
    }
}

impl ApplicationHandler<UserEvent> for EventHandler {
    fn resumed(&mut self, event_loop: &ActiveEventLoop) {
        self.surface = Some(PixelSurface::new(event_loop).expect("failed to create the window"));
    }

    fn suspended(&mut self, _event_loop: &ActiveEventLoop) {
        self.surface = None;
        self.touch_reader = TouchReader::default();
        self.slint_window.dispatch_event(SlintEvent::PointerExited);
    }

    fn new_events(&mut self, _event_loop: &ActiveEventLoop, _cause: winit::event::StartCause) {
        slint::platform::update_timers_and_animations();
    }

    fn user_event(&mut self, event_loop: &ActiveEventLoop, event: UserEvent) {
        match event {
            UserEvent::Invoke(callback) => callback(),
            UserEvent::Quit => event_loop.exit(),
        }
    }

    fn window_event(&mut self, event_loop: &ActiveEventLoop, _id: WindowId, event: WindowEvent) {
        let Some(surface) = &self.surface else {
            return;
        };
        if is_close_request(&event) {
            event_loop.exit();
        } else if is_redraw_request(&event) {
            self.slint_window.request_redraw();
        } else if let Some(touch) = self.touch_reader.read_touch(&event, surface.window()) {
            self.soft_keyboard.record_touch(touch);
            self.dispatch_events(convert_touch(touch));
        } else {
            self.dispatch_events(convert_keyboard_event(event));
        }
    }

    fn about_to_wait(&mut self, event_loop: &ActiveEventLoop) {
        // This also runs the `changed` callbacks of the properties that the events modified.
        slint::platform::update_timers_and_animations();
        if let Some(surface) = &mut self.surface {
            self.soft_keyboard
                .update_visibility(surface.window(), self.has_text_focus.get());
            draw_frame(&self.slint_window, surface);
        }

        let timeout = if self.surface.is_some() && self.slint_window.has_active_animations() {
            Some(FRAME_INTERVAL)
        } else {
            slint::platform::duration_until_next_timer_update()
        };
        event_loop.set_control_flow(timeout.map_or(ControlFlow::Wait, ControlFlow::wait_duration));
    }
}

fn draw_frame(slint_window: &MinimalSoftwareWindow, surface: &mut PixelSurface) {
    let size = surface.window().inner_size();
    let scale_factor = surface.window().scale_factor() as f32;
    let slint_size = slint::PhysicalSize::new(size.width, size.height);
    if slint_size != slint_window.size() || scale_factor != slint_window.scale_factor() {
        slint_window.dispatch_event(SlintEvent::ScaleFactorChanged { scale_factor });
        slint_window.set_size(slint_size);
        slint_window.request_redraw();
    }
    slint_window.draw_if_needed(|renderer| {
        surface
            .present_frame(size, |pixels| render_pixels(renderer, pixels, size.width))
            .expect("failed to present the frame");
    });
}

fn render_pixels(renderer: &SoftwareRenderer, pixels: &mut [u32], width: u32) {
    let mut rgb_pixels = vec![Rgb8Pixel::default(); pixels.len()];
    renderer.render(&mut rgb_pixels, width as usize);
    for (pixel, rgb) in pixels.iter_mut().zip(rgb_pixels) {
        *pixel = u32::from_be_bytes([0, rgb.r, rgb.g, rgb.b]);
    }
}
