//! The app itself: strokes drawn with a finger, and a row of buttons.

use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use winit::event::TouchPhase;

use crate::canvas::{Canvas, Color, compute_distance};
use crate::platform::{self, Insets};
use crate::windowing::{Point, Touch};

const BACKGROUND_COLOR: Color = 0xfbf7ee;
const PALETTE: [Color; 5] = [0xe4572e, 0xf3a712, 0x3f9b5b, 0x2e86de, 0x2b2b33];
const OUTLINE_COLOR: Color = 0x6d6860;
/// Android draws the icons of its system bars in white.
const SYSTEM_BAR_COLOR: Color = 0x2b2b33;
const BRUSH_RADIUS: f32 = 6.0;
const BUTTON_RADIUS: f32 = 24.0;
const TOOLBAR_MARGIN: f32 = 16.0;

/// One button per color comes first.
const CLEAR_BUTTON_INDEX: usize = PALETTE.len();

#[derive(Deserialize, Serialize)]
struct Stroke {
    color: Color,
    points: Vec<Point>,
}

#[derive(Default, Deserialize, Serialize)]
#[serde(default)]
pub struct Sketch {
    strokes: Vec<Stroke>,
    selected_color: Option<Color>,
    #[serde(skip)]
    stroke_indexes_by_touch_id: HashMap<u64, usize>,
}

impl Sketch {
    pub fn handle_touch(&mut self, touch: Touch, insets: Insets) {
        match touch.phase {
            TouchPhase::Started => match find_button(touch.point, insets) {
                Some(CLEAR_BUTTON_INDEX) => self.clear_strokes(),
                Some(color_index) => self.selected_color = Some(PALETTE[color_index]),
                None => self.start_stroke(touch),
            },
            TouchPhase::Moved => {
                if let Some(&stroke_index) = self.stroke_indexes_by_touch_id.get(&touch.id) {
                    self.strokes[stroke_index].points.push(touch.point);
                }
            }
            TouchPhase::Ended | TouchPhase::Cancelled => {
                self.stroke_indexes_by_touch_id.remove(&touch.id);
                platform::save_state(self);
            }
        }
    }

    pub fn draw_frame(&self, canvas: &mut Canvas, insets: Insets) {
        canvas.pixels.fill(BACKGROUND_COLOR);
        for stroke in &self.strokes {
            for segment in stroke.points.windows(2) {
                canvas.draw_line(segment[0], segment[1], BRUSH_RADIUS, stroke.color);
            }
        }
        let height = canvas.height();
        canvas.fill_rows(0.0, insets.top, SYSTEM_BAR_COLOR);
        canvas.fill_rows(height - insets.bottom, height, SYSTEM_BAR_COLOR);
        draw_palette(canvas, self.brush_color(), insets);
        draw_clear_button(canvas, get_button_center(CLEAR_BUTTON_INDEX, insets));
    }

    fn brush_color(&self) -> Color {
        self.selected_color.unwrap_or(PALETTE[0])
    }

    fn start_stroke(&mut self, touch: Touch) {
        self.stroke_indexes_by_touch_id
            .insert(touch.id, self.strokes.len());
        self.strokes.push(Stroke {
            color: self.brush_color(),
            // A line of zero length makes a tap leave a dot.
            points: vec![touch.point, touch.point],
        });
    }

    fn clear_strokes(&mut self) {
        println!("Cleared {} strokes", self.strokes.len());
        self.strokes.clear();
        self.stroke_indexes_by_touch_id.clear();
    }
}

fn get_button_center(button_index: usize, insets: Insets) -> Point {
    let offset = TOOLBAR_MARGIN + BUTTON_RADIUS;
    Point {
        x: insets.left + offset + button_index as f32 * 2.0 * BUTTON_RADIUS,
        y: insets.top + offset,
    }
}

fn find_button(point: Point, insets: Insets) -> Option<usize> {
    (0..=CLEAR_BUTTON_INDEX)
        .find(|&index| compute_distance(get_button_center(index, insets), point) <= BUTTON_RADIUS)
}

fn draw_palette(canvas: &mut Canvas, brush_color: Color, insets: Insets) {
    for (index, color) in PALETTE.into_iter().enumerate() {
        let center = get_button_center(index, insets);
        if color == brush_color {
            canvas.fill_circle(center, BUTTON_RADIUS, OUTLINE_COLOR);
            canvas.fill_circle(center, BUTTON_RADIUS - 2.0, BACKGROUND_COLOR);
        }
        canvas.fill_circle(center, BUTTON_RADIUS - 6.0, color);
    }
}

fn draw_clear_button(canvas: &mut Canvas, center: Point) {
    canvas.fill_circle(center, BUTTON_RADIUS - 6.0, BACKGROUND_COLOR);
    for y_offset in [-8.0, 8.0] {
        let start = Point {
            x: center.x - 8.0,
            y: center.y - y_offset,
        };
        let end = Point {
            x: center.x + 8.0,
            y: center.y + y_offset,
        };
        canvas.draw_line(start, end, 2.0, OUTLINE_COLOR);
    }
}
