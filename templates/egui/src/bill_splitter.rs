//! The app itself: its state, and the widgets that show and change it.

use eframe::egui::{self, Color32, Response, RichText, TextEdit, Ui};
use serde::{Deserialize, Serialize};

pub const ACCENT_COLOR: Color32 = Color32::from_rgb(0x2f, 0x6f, 0xd6);

/// Saved whenever a field changes, and restored at the next launch.
#[derive(Clone, Default, Deserialize, PartialEq, Serialize)]
#[serde(default)]
pub struct BillSplitter {
    bill_text: String,
    tip_percent: u32,
    friend_names: Vec<String>,
    new_friend_name: String,
}

impl BillSplitter {
    /// Called for every frame.
    pub fn show_content(&mut self, ui: &mut Ui) {
        self.show_result(ui);

        ui.label("Bill");
        show_text_field(ui, &mut self.bill_text, "0.00");
        if !self.bill_text.is_empty() && self.parse_bill().is_none() {
            ui.colored_label(Color32::LIGHT_RED, "Enter an amount, such as 84.50");
        }

        ui.label("Tip");
        ui.horizontal_wrapped(|ui| {
            for percent in [0, 10, 15, 20] {
                ui.selectable_value(&mut self.tip_percent, percent, format!("{percent}%"));
            }
        });

        ui.label("Split with");
        self.show_new_friend_field(ui);
        ui.horizontal_wrapped(|ui| {
            self.friend_names
                .retain(|name| !ui.button(format!("{name}  ×")).clicked());
        });
    }

    fn parse_bill(&self) -> Option<f64> {
        let bill: f64 = self.bill_text.trim().replace(',', ".").parse().ok()?;
        (bill.is_finite() && bill.is_sign_positive()).then_some(bill)
    }

    fn show_result(&self, ui: &mut Ui) {
        let total = self.parse_bill().unwrap_or(0.0) * f64::from(100 + self.tip_percent) / 100.0;
        let share = total / (self.friend_names.len() + 1) as f64;
        let card = egui::Frame::new()
            .fill(ACCENT_COLOR)
            .corner_radius(16)
            .inner_margin(20);
        card.show(ui, |ui| {
            ui.vertical_centered(|ui| {
                ui.label(RichText::new(format!("{share:.2}")).size(56.0));
                ui.label(format!("each, {total:.2} in all"));
            });
        });
    }

    fn show_new_friend_field(&mut self, ui: &mut Ui) {
        let field = show_text_field(ui, &mut self.new_friend_name, "Type a name, then Enter");
        let is_submitted =
            field.lost_focus() && ui.input(|input| input.key_pressed(egui::Key::Enter));
        let name = self.new_friend_name.trim();
        if is_submitted && !name.is_empty() {
            self.friend_names.push(name.to_owned());
            self.new_friend_name.clear();
        }
    }
}

fn show_text_field(ui: &mut Ui, text: &mut String, hint: &str) -> Response {
    // An explicit id keeps the focus when a widget above the field appears.
    let field = TextEdit::singleline(text).id_salt(hint).hint_text(hint);
    ui.add(field.desired_width(f32::INFINITY).margin(12))
}
