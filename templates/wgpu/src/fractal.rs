//! The app itself: a Julia set that a drag reshapes. assets/fractal.wgsl colors its pixels.

use serde::{Deserialize, Serialize};
use winit::event::TouchPhase;

use crate::gpu::Gpu;
use crate::platform::{self, Result};
use crate::windowing::{Point, Touch};

/// The change of the constant for each density-independent pixel of a drag.
const DRAG_SENSITIVITY: f32 = 0.0005;

/// Beyond this value in either part of the constant, little of the set is left to see.
const MAX_CONSTANT_PART: f32 = 1.0;

/// The fields of `Uniforms` in the shader, in order.
type Uniforms = [[f32; 2]; 3];

#[derive(Deserialize, Serialize)]
#[serde(default)]
pub struct Fractal {
    /// The real and imaginary parts of c in the formula z² + c.
    constant: [f32; 2],
    #[serde(skip)]
    previous_point: Point,
}

impl Default for Fractal {
    fn default() -> Self {
        Self {
            constant: [-0.8, 0.17],
            previous_point: Point::default(),
        }
    }
}

impl Fractal {
    pub fn handle_touch(&mut self, touch: Touch) {
        if !touch.is_primary {
            return;
        }
        match touch.phase {
            TouchPhase::Started => {}
            TouchPhase::Moved => {
                let [real, imaginary] = self.constant;
                self.constant = [
                    apply_drag(real, touch.point.x - self.previous_point.x),
                    apply_drag(imaginary, touch.point.y - self.previous_point.y),
                ];
            }
            TouchPhase::Ended | TouchPhase::Cancelled => platform::save_state(self),
        }
        self.previous_point = touch.point;
    }

    /// Centers the fractal in the area that the system bars leave free.
    fn compute_uniforms(&self, window_width: f32, window_height: f32) -> Uniforms {
        // The shader works in physical pixels.
        let insets = platform::get_insets(1.0);
        let width = window_width - insets.left - insets.right;
        let height = window_height - insets.top - insets.bottom;
        let center = [insets.left + width / 2.0, insets.top + height / 2.0];
        [self.constant, center, [width, height]]
    }
}

fn apply_drag(part: f32, distance: f32) -> f32 {
    (part + distance * DRAG_SENSITIVITY).clamp(-MAX_CONSTANT_PART, MAX_CONSTANT_PART)
}

pub struct FractalRenderer {
    pipeline: wgpu::RenderPipeline,
    uniform_buffer: wgpu::Buffer,
    bind_group: wgpu::BindGroup,
}

impl FractalRenderer {
    pub fn new(gpu: &Gpu) -> Result<Self> {
        let shader_source = String::from_utf8(platform::read_asset("fractal.wgsl")?)?;
        let pipeline = create_pipeline(gpu, &shader_source);
        let uniform_buffer = gpu.device.create_buffer(&wgpu::BufferDescriptor {
            label: None,
            size: size_of::<Uniforms>() as u64,
            usage: wgpu::BufferUsages::UNIFORM | wgpu::BufferUsages::COPY_DST,
            mapped_at_creation: false,
        });
        let bind_group = gpu.device.create_bind_group(&wgpu::BindGroupDescriptor {
            label: None,
            layout: &pipeline.get_bind_group_layout(0),
            entries: &[wgpu::BindGroupEntry {
                binding: 0,
                resource: uniform_buffer.as_entire_binding(),
            }],
        });
        Ok(Self {
            pipeline,
            uniform_buffer,
            bind_group,
        })
    }

    pub fn draw_fractal(&self, fractal: &Fractal, gpu: &Gpu, pass: &mut wgpu::RenderPass) {
        let wgpu::SurfaceConfiguration { width, height, .. } = gpu.configuration;
        let uniforms = fractal.compute_uniforms(width as f32, height as f32);
        let values = uniforms.into_iter().flatten();
        let bytes: Vec<u8> = values.flat_map(f32::to_ne_bytes).collect();
        gpu.queue.write_buffer(&self.uniform_buffer, 0, &bytes);

        pass.set_pipeline(&self.pipeline);
        pass.set_bind_group(0, &self.bind_group, &[]);
        pass.draw(0..3, 0..1);
    }
}

fn create_pipeline(gpu: &Gpu, shader_source: &str) -> wgpu::RenderPipeline {
    let device = &gpu.device;
    let module = device.create_shader_module(wgpu::ShaderModuleDescriptor {
        label: Some("fractal.wgsl"),
        source: wgpu::ShaderSource::Wgsl(shader_source.into()),
    });
    device.create_render_pipeline(&wgpu::RenderPipelineDescriptor {
        label: None,
        layout: None,
        vertex: wgpu::VertexState {
            module: &module,
            entry_point: Some("compute_vertex"),
            compilation_options: Default::default(),
            buffers: &[],
        },
        fragment: Some(wgpu::FragmentState {
            module: &module,
            entry_point: Some("compute_color"),
            compilation_options: Default::default(),
            targets: &[Some(gpu.configuration.format.into())],
        }),
        primitive: Default::default(),
        depth_stencil: None,
        multisample: Default::default(),
        multiview_mask: None,
        cache: None,
    })
}
