//! Connects the sketch to a window: passes input in and presents its pixels.

use std::num::NonZeroU32;
use std::rc::Rc;

use winit::application::ApplicationHandler;
use winit::event::{TouchPhase, WindowEvent};
use winit::event_loop::ActiveEventLoop;
use winit::keyboard::NamedKey;
use winit::window::{Window, WindowId};

use crate::Result;
use crate::canvas::{Canvas, Point};
use crate::sketch::Sketch;

/// Fingers are numbered from 0, so this id is free for the mouse.
const MOUSE_POINTER_ID: u64 = u64::MAX;

type Surface = softbuffer::Surface<Rc<Window>, Rc<Window>>;

#[derive(Default)]
pub struct SketchWindow {
    sketch: Sketch,
    /// `None` while the app is in the background, where Android destroys its window.
    surface: Option<Surface>,
    mouse_position: Point,
}

impl SketchWindow {
    fn handle_input(&mut self, event: WindowEvent, scale_factor: f64) {
        match event {
            WindowEvent::Touch(touch) => {
                let point = touch.location.to_logical(scale_factor);
                match touch.phase {
                    TouchPhase::Started => self.sketch.press_pointer(touch.id, point),
                    TouchPhase::Moved => self.sketch.move_pointer(touch.id, point),
                    TouchPhase::Ended | TouchPhase::Cancelled => {
                        self.sketch.release_pointer(touch.id)
                    }
                }
            }
            WindowEvent::CursorMoved { position, .. } => {
                self.mouse_position = position.to_logical(scale_factor);
                self.sketch
                    .move_pointer(MOUSE_POINTER_ID, self.mouse_position);
            }
            WindowEvent::MouseInput { state, .. } if state.is_pressed() => {
                self.sketch
                    .press_pointer(MOUSE_POINTER_ID, self.mouse_position);
            }
            WindowEvent::MouseInput { .. } => self.sketch.release_pointer(MOUSE_POINTER_ID),
            _ => {}
        }
    }
}

impl ApplicationHandler for SketchWindow {
    fn resumed(&mut self, event_loop: &ActiveEventLoop) {
        self.surface = Some(create_surface(event_loop).expect("failed to create the window"));
    }

    fn suspended(&mut self, _event_loop: &ActiveEventLoop) {
        self.surface = None;
    }

    fn window_event(&mut self, event_loop: &ActiveEventLoop, _id: WindowId, event: WindowEvent) {
        let Some(surface) = &mut self.surface else {
            return;
        };
        match event {
            WindowEvent::CloseRequested => event_loop.exit(),
            // Android's Back button arrives as this key.
            WindowEvent::KeyboardInput { event, .. }
                if event.logical_key == NamedKey::BrowserBack =>
            {
                event_loop.exit()
            }
            WindowEvent::RedrawRequested => {
                present_frame(surface, &self.sketch).expect("failed to present the frame");
            }
            _ => {
                surface.window().request_redraw();
                let scale_factor = surface.window().scale_factor();
                self.handle_input(event, scale_factor);
            }
        }
    }
}

fn create_surface(event_loop: &ActiveEventLoop) -> Result<Surface> {
    let attributes = Window::default_attributes().with_title(env!("CARGO_PKG_NAME"));
    let window = Rc::new(event_loop.create_window(attributes)?);
    window.request_redraw();
    let context = softbuffer::Context::new(window.clone())?;
    Ok(Surface::new(&context, window)?)
}

fn present_frame(surface: &mut Surface, sketch: &Sketch) -> Result<()> {
    // Rotating the phone changes the size between two frames.
    let size = surface.window().inner_size();
    let (Some(width), Some(height)) = (NonZeroU32::new(size.width), NonZeroU32::new(size.height))
    else {
        return Ok(());
    };
    surface.resize(width, height)?;

    let scale_factor = surface.window().scale_factor() as f32;
    let mut buffer = surface.buffer_mut()?;
    sketch.draw_frame(&mut Canvas {
        pixels: &mut buffer,
        width: size.width as usize,
        scale_factor,
    });
    Ok(buffer.present()?)
}
