//! The app itself: strokes drawn with a finger, and a row of buttons.

use std::collections::HashMap;

use crate::canvas::{Canvas, Color, Point, compute_distance};

const BACKGROUND_COLOR: Color = 0xfbf7ee;
const PALETTE: [Color; 5] = [0xe4572e, 0xf3a712, 0x3f9b5b, 0x2e86de, 0x2b2b33];
const OUTLINE_COLOR: Color = 0x6d6860;
const BRUSH_RADIUS: f32 = 6.0;
const BUTTON_RADIUS: f32 = 24.0;

/// Android draws its status and navigation bars over the edges of the window.
const SYSTEM_BAR_MARGIN: f32 = 48.0;

/// One button per color comes first.
const CLEAR_BUTTON_INDEX: usize = PALETTE.len();

struct Stroke {
    color: Color,
    points: Vec<Point>,
}

#[derive(Default)]
pub struct Sketch {
    strokes: Vec<Stroke>,
    stroke_indexes_by_pointer_id: HashMap<u64, usize>,
    color_index: usize,
}

impl Sketch {
    pub fn press_pointer(&mut self, pointer_id: u64, point: Point) {
        match find_button(point) {
            Some(CLEAR_BUTTON_INDEX) => {
                println!("Cleared {} strokes", self.strokes.len());
                self.strokes.clear();
                self.stroke_indexes_by_pointer_id.clear();
            }
            Some(color_index) => self.color_index = color_index,
            None => {
                self.stroke_indexes_by_pointer_id
                    .insert(pointer_id, self.strokes.len());
                self.strokes.push(Stroke {
                    color: PALETTE[self.color_index],
                    // A line of zero length makes a tap leave a dot.
                    points: vec![point, point],
                });
            }
        }
    }

    pub fn move_pointer(&mut self, pointer_id: u64, point: Point) {
        if let Some(&stroke_index) = self.stroke_indexes_by_pointer_id.get(&pointer_id) {
            self.strokes[stroke_index].points.push(point);
        }
    }

    pub fn release_pointer(&mut self, pointer_id: u64) {
        self.stroke_indexes_by_pointer_id.remove(&pointer_id);
    }

    pub fn draw_frame(&self, canvas: &mut Canvas) {
        canvas.pixels.fill(BACKGROUND_COLOR);
        for stroke in &self.strokes {
            for segment in stroke.points.windows(2) {
                canvas.draw_line(segment[0], segment[1], BRUSH_RADIUS, stroke.color);
            }
        }
        draw_palette(canvas, self.color_index);
        draw_clear_button(canvas);
    }
}

fn get_button_center(button_index: usize) -> Point {
    let offset = SYSTEM_BAR_MARGIN + BUTTON_RADIUS;
    Point::new(offset + button_index as f32 * 2.0 * BUTTON_RADIUS, offset)
}

fn find_button(point: Point) -> Option<usize> {
    (0..=CLEAR_BUTTON_INDEX)
        .find(|&index| compute_distance(get_button_center(index), point) <= BUTTON_RADIUS)
}

fn draw_palette(canvas: &mut Canvas, selected_index: usize) {
    let selected_center = get_button_center(selected_index);
    canvas.fill_circle(selected_center, BUTTON_RADIUS, OUTLINE_COLOR);
    canvas.fill_circle(selected_center, BUTTON_RADIUS - 2.0, BACKGROUND_COLOR);
    for (index, color) in PALETTE.into_iter().enumerate() {
        canvas.fill_circle(get_button_center(index), BUTTON_RADIUS - 6.0, color);
    }
}

fn draw_clear_button(canvas: &mut Canvas) {
    let center = get_button_center(CLEAR_BUTTON_INDEX);
    canvas.fill_circle(center, BUTTON_RADIUS - 6.0, BACKGROUND_COLOR);
    for y_offset in [-8.0, 8.0] {
        let start = Point::new(center.x - 8.0, center.y - y_offset);
        let end = Point::new(center.x + 8.0, center.y + y_offset);
        canvas.draw_line(start, end, 2.0, OUTLINE_COLOR);
    }
}
