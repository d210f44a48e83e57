//! Connects the fractal to a window: passes touches in and draws its frames.

use winit::application::ApplicationHandler;
use winit::event::WindowEvent;
use winit::event_loop::ActiveEventLoop;
use winit::window::WindowId;

use crate::fractal::{Fractal, FractalRenderer};
use crate::gpu::Gpu;
use crate::platform::Result;
use crate::windowing::{TouchReader, create_window, is_close_request, is_redraw_request};

pub struct EventHandler {
    fractal: Fractal,
    /// `None` while the app is in the background, where Android destroys its window.
    graphics: Option<(Gpu, FractalRenderer)>,
    touch_reader: TouchReader,
}

impl EventHandler {
    pub fn new(fractal: Fractal) -> Self {
        Self {
            fractal,
            graphics: None,
            touch_reader: TouchReader::default(),
        }
    }
}

impl ApplicationHandler for EventHandler {
    fn resumed(&mut self, event_loop: &ActiveEventLoop) {
        self.graphics = Some(create_graphics(event_loop).expect("failed to set up the GPU"));
    }

    fn suspended(&mut self, _event_loop: &ActiveEventLoop) {
        self.graphics = None;
        self.touch_reader = TouchReader::default();
    }

    fn window_event(&mut self, event_loop: &ActiveEventLoop, _id: WindowId, event: WindowEvent) {
        let Some((gpu, renderer)) = &mut self.graphics else {
            return;
        };
        if is_close_request(&event) {
            event_loop.exit();
        } else if let Some(touch) = self.touch_reader.read_touch(&event, &gpu.window) {
            self.fractal.handle_touch(touch);
            gpu.window.request_redraw();
        } else if is_redraw_request(&event) {
            gpu.present_frame(|gpu, pass| renderer.draw_fractal(&self.fractal, gpu, pass))
                .expect("failed to present the frame");
        }
    }

    fn exiting(&mut self, _event_loop: &ActiveEventLoop) {
        // The surface must not outlive the event loop's connection to the display.
        self.graphics = None;
    }
}

fn create_graphics(event_loop: &ActiveEventLoop) -> Result<(Gpu, FractalRenderer)> {
    let gpu = pollster::block_on(Gpu::new(create_window(event_loop)?))?;
    let renderer = FractalRenderer::new(&gpu)?;
    Ok((gpu, renderer))
}
