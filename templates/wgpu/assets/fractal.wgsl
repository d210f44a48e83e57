// The app reads this file when it starts, so a change needs no compilation.

// Written by src/fractal.rs. The center and the size are in physical pixels.
struct Uniforms {
    constant: vec2f,
    center: vec2f,
    size: vec2f,
}

@group(0) @binding(0) var<uniform> uniforms: Uniforms;

const MAX_ITERATION_COUNT = 160;
const ESCAPE_RADIUS = 16.0;

// The part of the complex plane that is in view, along the screen's long and short sides.
const VIEW_SIZE = vec2f(3.4, 2.1);

// Three vertices make one triangle that covers the window.
@vertex
fn compute_vertex(@builtin(vertex_index) index: u32) -> @builtin(position) vec4f {
    let corners = array(vec2f(-1.0, -1.0), vec2f(3.0, -1.0), vec2f(-1.0, 3.0));
    return vec4f(corners[index], 0.0, 1.0);
}

// Runs once for every pixel.
@fragment
fn compute_color(@builtin(position) pixel: vec4f) -> @location(0) vec4f {
    let depth = count_iterations(convert_to_complex(pixel.xy)) / f32(MAX_ITERATION_COUNT);
    var color = vec3f(0.004, 0.004, 0.02);
    color = mix(color, vec3f(0.25, 0.01, 0.2), smoothstep(0.025, 0.12, depth));
    color = mix(color, vec3f(1.0, 0.25, 0.03), smoothstep(0.1, 0.35, depth));
    color = mix(color, vec3f(1.0, 0.9, 0.6), smoothstep(0.3, 0.8, depth));
    return vec4f(color, 1.0);
}

// The real axis follows the screen's long side.
fn convert_to_complex(pixel: vec2f) -> vec2f {
    var offset = pixel - uniforms.center;
    var size = uniforms.size;
    if size.y > size.x {
        offset = offset.yx;
        size = size.yx;
    }
    let scale = VIEW_SIZE / size;
    return offset * max(scale.x, scale.y);
}

// Counts how often z² + c can be applied before z escapes. The fraction prevents color bands.
fn count_iterations(start: vec2f) -> f32 {
    var z = start;
    for (var count = 0; count < MAX_ITERATION_COUNT; count++) {
        if length(z) > ESCAPE_RADIUS {
            return f32(count) + 1.0 - log2(log2(length(z)));
        }
        z = vec2f(z.x * z.x - z.y * z.y, 2.0 * z.x * z.y) + uniforms.constant;
    }
    return f32(MAX_ITERATION_COUNT);
}
