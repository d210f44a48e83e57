//! A window whose pixels the CPU draws.

use std::num::NonZeroU32;
use std::sync::Arc;

use softbuffer::{Context, Surface};
use winit::dpi::PhysicalSize;
use winit::event_loop::ActiveEventLoop;
use winit::window::Window;

use crate::platform::Result;
use crate::windowing::create_window;

pub struct PixelSurface(Surface<Arc<Window>, Arc<Window>>);

impl PixelSurface {
    pub fn new(event_loop: &ActiveEventLoop) -> Result<Self> {
        let window = create_window(event_loop)?;
        let context = Context::new(window.clone())?;
        Ok(Self(Surface::new(&context, window)?))
    }

    pub fn window(&self) -> &Window {
        self.0.window()
    }

    /// Shows what `draw_pixels` writes: rows of pixels, each in the form 0xRRGGBB.
    pub fn present_frame(
        &mut self,
        size: PhysicalSize<u32>,
        draw_pixels: impl FnOnce(&mut [u32]),
    ) -> Result<()> {
        let Some((width, height)) = NonZeroU32::new(size.width).zip(NonZeroU32::new(size.height))
        else {
            return Ok(());
        };
        // Rotating the phone changes the size between two frames.
        self.0.resize(width, height)?;
        let mut buffer = self.0.buffer_mut()?;
        draw_pixels(&mut buffer);
        Ok(buffer.present()?)
    }
}
