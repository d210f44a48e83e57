//! Opens the GPU, and presents frames in a window.

use std::sync::Arc;

use wgpu::CurrentSurfaceTexture;
use winit::window::Window;

use crate::platform::Result;

pub struct Gpu {
    pub window: Arc<Window>,
    pub device: wgpu::Device,
    pub queue: wgpu::Queue,
    pub configuration: wgpu::SurfaceConfiguration,
    surface: wgpu::Surface<'static>,
}

impl Gpu {
    pub async fn new(window: Arc<Window>) -> Result<Self> {
        let instance = wgpu::Instance::default();
        let surface = instance.create_surface(window.clone())?;
        let adapter_options = wgpu::RequestAdapterOptions {
            compatible_surface: Some(&surface),
            ..Default::default()
        };
        let adapter = instance.request_adapter(&adapter_options).await?;
        let device_descriptor = wgpu::DeviceDescriptor {
            // The default limits exceed those of many phones.
            required_limits: adapter.limits(),
            ..Default::default()
        };
        let (device, queue) = adapter.request_device(&device_descriptor).await?;
        // The first frame sets the size.
        let configuration = surface
            .get_default_config(&adapter, 0, 0)
            .ok_or("the adapter does not support the surface")?;
        Ok(Self {
            window,
            device,
            queue,
            configuration,
            surface,
        })
    }

    /// Clears the window, and shows what `draw_content` adds to the render pass.
    pub fn present_frame(
        &mut self,
        draw_content: impl FnOnce(&Self, &mut wgpu::RenderPass),
    ) -> Result<()> {
        let Some(frame) = self.acquire_frame()? else {
            return Ok(());
        };
        let mut encoder = self.device.create_command_encoder(&Default::default());
        let mut pass = encoder.begin_render_pass(&wgpu::RenderPassDescriptor {
            color_attachments: &[Some(wgpu::RenderPassColorAttachment {
                view: &frame.texture.create_view(&Default::default()),
                depth_slice: None,
                resolve_target: None,
                ops: wgpu::Operations::default(),
            })],
            ..Default::default()
        });
        draw_content(self, &mut pass);
        drop(pass);
        self.queue.submit([encoder.finish()]);
        self.queue.present(frame);
        Ok(())
    }

    /// Returns `None` when this frame has to be skipped.
    fn acquire_frame(&mut self) -> Result<Option<wgpu::SurfaceTexture>> {
        // Rotating the phone changes the size between two frames.
        let size = self.window.inner_size();
        if size.width == 0 || size.height == 0 {
            return Ok(None);
        }
        if (size.width, size.height) != (self.configuration.width, self.configuration.height) {
            self.configuration.width = size.width;
            self.configuration.height = size.height;
            self.surface.configure(&self.device, &self.configuration);
        }
        match self.surface.get_current_texture() {
            CurrentSurfaceTexture::Success(frame) | CurrentSurfaceTexture::Suboptimal(frame) => {
                Ok(Some(frame))
            }
            // Android follows a lost surface with `suspended`, and a new window with `resumed`.
            CurrentSurfaceTexture::Occluded | CurrentSurfaceTexture::Lost => Ok(None),
            CurrentSurfaceTexture::Outdated | CurrentSurfaceTexture::Timeout => {
                self.surface.configure(&self.device, &self.configuration);
                self.window.request_redraw();
                Ok(None)
            }
            CurrentSurfaceTexture::Validation => Err("the surface failed validation".into()),
        }
    }
}
