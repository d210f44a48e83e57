//! Runs Slint's software renderer in a winit window.
//!
//! Slint's own Android backend compiles Java with the Android SDK, which a phone does not have.

use std::cell::Cell;
use std::num::NonZeroU32;
use std::rc::Rc;
use std::time::Duration;

use slint::platform::software_renderer::{
    MinimalSoftwareWindow, RepaintBufferType, SoftwareRenderer,
};
use slint::platform::{Platform, PointerEventButton, WindowEvent as SlintEvent};
use slint::{EventLoopError, LogicalPosition, PlatformError, Rgb8Pixel};
use winit::application::ApplicationHandler;
use winit::dpi::{PhysicalPosition, PhysicalSize};
use winit::event::{Touch, TouchPhase, WindowEvent};
use winit::event_loop::{ActiveEventLoop, ControlFlow, EventLoop, EventLoopProxy};
use winit::keyboard::NamedKey;
use winit::window::{Window, WindowId};

const FRAME_INTERVAL: Duration = Duration::from_millis(16);

type Surface = softbuffer::Surface<Rc<Window>, Rc<Window>>;

/// A request that Slint sends to the event loop, from any thread.
pub enum UserEvent {
    Invoke(Box<dyn FnOnce() + Send>),
    Quit,
}

/// Must be called before the first Slint component is created.
pub fn install_platform(event_loop: EventLoop<UserEvent>) -> crate::Result<()> {
    let platform = WinitPlatform {
        slint_window: MinimalSoftwareWindow::new(RepaintBufferType::NewBuffer),
        sender: UserEventSender(event_loop.create_proxy()),
        event_loop: Cell::new(Some(event_loop)),
    };
    Ok(slint::platform::set_platform(Box::new(platform))?)
}

struct WinitPlatform {
    slint_window: Rc<MinimalSoftwareWindow>,
    sender: UserEventSender,
    event_loop: Cell<Option<EventLoop<UserEvent>>>,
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
            pointer_position: LogicalPosition::default(),
            active_touch_id: None,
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
    surface: Option<Surface>,
    pointer_position: LogicalPosition,
    /// The finger that acts as Slint's one pointer. Other fingers are ignored.
    active_touch_id: Option<u64>,
}

impl EventHandler {
    fn move_pointer(&mut self, location: PhysicalPosition<f64>) {
        let point = location.to_logical(self.slint_window.scale_factor().into());
        let position = LogicalPosition::new(point.x, point.y);
        self.pointer_position = position;
        self.slint_window
            .dispatch_event(SlintEvent::PointerMoved { position });
    }

    fn set_pointer_pressed(&self, is_pressed: bool) {
        let position = self.pointer_position;
        let button = PointerEventButton::Left;
        self.slint_window.dispatch_event(if is_pressed {
            SlintEvent::PointerPressed { position, button }
        } else {
            SlintEvent::PointerReleased { position, button }
        });
    }

    fn handle_touch(&mut self, touch: Touch) {
        if touch.phase == TouchPhase::Started {
            self.active_touch_id.get_or_insert(touch.id);
        }
        if self.active_touch_id != Some(touch.id) {
            return;
        }
        self.move_pointer(touch.location);
        match touch.phase {
            TouchPhase::Started => self.set_pointer_pressed(true),
            TouchPhase::Moved => {}
            TouchPhase::Ended => {
                self.set_pointer_pressed(false);
                self.end_touch();
            }
            TouchPhase::Cancelled => self.end_touch(),
        }
    }

    fn end_touch(&mut self) {
        self.active_touch_id = None;
        self.slint_window.dispatch_event(SlintEvent::PointerExited);
    }

    fn draw_frame(&mut self) {
        let Some(surface) = &mut self.surface else {
            return;
        };
        // Rotating the phone changes the size between two frames.
        let size = surface.window().inner_size();
        let scale_factor = surface.window().scale_factor() as f32;
        let slint_size = slint::PhysicalSize::new(size.width, size.height);
        if (slint_size, scale_factor)
            != (self.slint_window.size(), self.slint_window.scale_factor())
        {
            self.slint_window
                .dispatch_event(SlintEvent::ScaleFactorChanged { scale_factor });
            self.slint_window.set_size(slint_size);
            self.slint_window.request_redraw();
        }
        self.slint_window.draw_if_needed(|renderer| {
            present_frame(surface, size, renderer).expect("failed to present the frame");
        });
    }
}

impl ApplicationHandler<UserEvent> for EventHandler {
    fn resumed(&mut self, event_loop: &ActiveEventLoop) {
        self.surface = Some(create_surface(event_loop).expect("failed to create the window"));
        self.slint_window.request_redraw();
    }

    fn suspended(&mut self, _event_loop: &ActiveEventLoop) {
        self.surface = None;
        self.end_touch();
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
        match event {
            WindowEvent::CloseRequested => event_loop.exit(),
            // Android's Back button arrives as this key.
            WindowEvent::KeyboardInput { event, .. }
                if event.logical_key == NamedKey::BrowserBack =>
            {
                event_loop.exit()
            }
            WindowEvent::RedrawRequested => self.slint_window.request_redraw(),
            WindowEvent::Touch(touch) => self.handle_touch(touch),
            WindowEvent::CursorMoved { position, .. } => self.move_pointer(position),
            WindowEvent::MouseInput { state, .. } => self.set_pointer_pressed(state.is_pressed()),
            _ => {}
        }
    }

    fn about_to_wait(&mut self, event_loop: &ActiveEventLoop) {
        // This also runs the `changed` callbacks of the properties that the events modified.
        slint::platform::update_timers_and_animations();
        self.draw_frame();

        let timeout = if self.surface.is_some() && self.slint_window.has_active_animations() {
            Some(FRAME_INTERVAL)
        } else {
            slint::platform::duration_until_next_timer_update()
        };
        event_loop.set_control_flow(timeout.map_or(ControlFlow::Wait, ControlFlow::wait_duration));
    }
}

fn create_surface(event_loop: &ActiveEventLoop) -> crate::Result<Surface> {
    let attributes = Window::default_attributes().with_title(env!("CARGO_PKG_NAME"));
    let window = Rc::new(event_loop.create_window(attributes)?);
    let context = softbuffer::Context::new(window.clone())?;
    Ok(Surface::new(&context, window)?)
}

fn present_frame(
    surface: &mut Surface,
    size: PhysicalSize<u32>,
    renderer: &SoftwareRenderer,
) -> crate::Result<()> {
    let (Some(width), Some(height)) = (NonZeroU32::new(size.width), NonZeroU32::new(size.height))
    else {
        return Ok(());
    };
    surface.resize(width, height)?;

    let mut buffer = surface.buffer_mut()?;
    let mut pixels = vec![Rgb8Pixel::default(); buffer.len()];
    renderer.render(&mut pixels, size.width as usize);
    for (output, pixel) in buffer.iter_mut().zip(pixels) {
        *output = u32::from_be_bytes([0, pixel.r, pixel.g, pixel.b]);
    }
    Ok(buffer.present()?)
}
