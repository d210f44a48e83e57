//! Draws shapes into a pixel buffer.

use crate::windowing::Point;

/// A color in the form 0xRRGGBB.
pub type Color = u32;

pub fn compute_distance(start: Point, end: Point) -> f32 {
    (end.x - start.x).hypot(end.y - start.y)
}

pub struct Canvas<'a> {
    pub pixels: &'a mut [Color],
    /// The number of pixels in a row.
    pub width: usize,
    pub scale_factor: f32,
}

impl Canvas<'_> {
    pub fn height(&self) -> f32 {
        (self.pixels.len() / self.width) as f32 / self.scale_factor
    }

    pub fn fill_rows(&mut self, top: f32, bottom: f32, color: Color) {
        let top = (top * self.scale_factor).round() as usize;
        let bottom = (bottom * self.scale_factor).round() as usize;
        let rows = self.pixels.chunks_exact_mut(self.width);
        for row in rows.take(bottom).skip(top) {
            row.fill(color);
        }
    }

    pub fn fill_circle(&mut self, center: Point, radius: f32, color: Color) {
        let center = Point {
            x: center.x * self.scale_factor,
            y: center.y * self.scale_factor,
        };
        let radius = radius * self.scale_factor;

        // Casting a negative float to usize gives 0, which clips the top and left edges.
        let top = (center.y - radius).ceil() as usize;
        let bottom = (center.y + radius).ceil() as usize;
        let rows = self.pixels.chunks_exact_mut(self.width).enumerate();
        for (y, row) in rows.take(bottom).skip(top) {
            let half_width = (radius.powi(2) - (y as f32 - center.y).powi(2)).sqrt();
            let right = ((center.x + half_width).round() as usize).min(self.width);
            let left = ((center.x - half_width).round() as usize).min(right);
            row[left..right].fill(color);
        }
    }

    pub fn draw_line(&mut self, start: Point, end: Point, radius: f32, color: Color) {
        let step_count = compute_distance(start, end) as usize + 1;
        for step_index in 0..=step_count {
            let fraction = step_index as f32 / step_count as f32;
            let x = start.x + (end.x - start.x) * fraction;
            let y = start.y + (end.y - start.y) * fraction;
            self.fill_circle(Point { x, y }, radius, color);
        }
    }
}
