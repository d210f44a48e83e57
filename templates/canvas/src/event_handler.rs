//! Connects the sketch to a window: passes touches in and presents its pixels.

use winit::application::ApplicationHandler;
use winit::event::WindowEvent;
use winit::event_loop::ActiveEventLoop;
use winit::window::WindowId;

use crate::canvas::Canvas;
use crate::pixel_surface::PixelSurface;
use crate::platform;
use crate::sketch::Sketch;
use crate::windowing::{TouchReader, is_close_request, is_redraw_request};

pub struct EventHandler {
    sketch: Sketch,
    /// `None` while the app is in the background, where Android destroys its window.
    surface: Option<PixelSurface>,
    touch_reader: TouchReader,
}

impl EventHandler {
    pub fn new(sketch: Sketch) -> Self {
        Self {
            sketch,
            surface: None,
            touch_reader: TouchReader::default(),
        }
    }
}

impl ApplicationHandler for EventHandler {
    fn resumed(&mut self, event_loop: &ActiveEventLoop) {
        self.surface = Some(PixelSurface::new(event_loop).expect("failed to create the window"));
    }

    fn suspended(&mut self, _event_loop: &ActiveEventLoop) {
        self.surface = None;
    }

    fn window_event(&mut self, event_loop: &ActiveEventLoop, _id: WindowId, event: WindowEvent) {
        let Some(surface) = &mut self.surface else {
            return;
        };
        let scale_factor = surface.window().scale_factor() as f32;
        let insets = platform::get_insets(scale_factor);

        if is_close_request(&event) {
            event_loop.exit();
        } else if let Some(touch) = self.touch_reader.read_touch(&event, surface.window()) {
            self.sketch.handle_touch(touch, insets);
            surface.window().request_redraw();
        } else if is_redraw_request(&event) {
            let size = surface.window().inner_size();
            let width = size.width as usize;
            let draw_pixels = |pixels: &mut [u32]| {
                let mut canvas = Canvas {
                    pixels,
                    width,
                    scale_factor,
                };
                self.sketch.draw_frame(&mut canvas, insets);
            };
            surface
                .present_frame(size, draw_pixels)
                .expect("failed to present the frame");
        }
    }
}
