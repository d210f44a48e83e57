use eframe::egui::{self, Color32, RichText, Slider, Ui};

const ACCENT_COLOR: Color32 = Color32::from_rgb(0x2f, 0x6f, 0xd6);

/// Android draws its status and navigation bars over the edges of the window.
const SYSTEM_BAR_MARGIN: i8 = 48;

pub struct BillSplitter {
    bill: u32,
    tip_percent: u32,
    person_count: u32,
}

impl BillSplitter {
    pub fn new(context: &egui::Context) -> Self {
        context.all_styles_mut(apply_touch_style);
        Self {
            bill: 84,
            tip_percent: 15,
            person_count: 3,
        }
    }

    fn compute_total(&self) -> f64 {
        f64::from(self.bill * (100 + self.tip_percent)) / 100.0
    }

    fn show_result(&self, ui: &mut Ui) {
        let total = self.compute_total();
        let share = total / f64::from(self.person_count);
        let card = egui::Frame::new()
            .fill(ACCENT_COLOR)
            .corner_radius(16)
            .inner_margin(20);
        card.show(ui, |ui| {
            ui.visuals_mut().override_text_color = Some(Color32::WHITE);
            ui.vertical_centered(|ui| {
                ui.label(RichText::new(format!("{share:.2}")).size(56.0));
                ui.label(format!("each, {total:.2} in all"));
            });
        });
    }

    fn show_inputs(&mut self, ui: &mut Ui) {
        ui.spacing_mut().slider_width = ui.available_width();

        ui.label(format!("Bill: {}", self.bill));
        ui.add(Slider::new(&mut self.bill, 1..=300).show_value(false));

        ui.label(format!("People: {}", self.person_count));
        ui.add(Slider::new(&mut self.person_count, 1..=10).show_value(false));

        ui.label("Tip");
        ui.horizontal_wrapped(|ui| {
            for percent in [0, 10, 15, 20] {
                ui.selectable_value(&mut self.tip_percent, percent, format!("{percent}%"));
            }
        });
    }
}

impl eframe::App for BillSplitter {
    fn ui(&mut self, ui: &mut Ui, _frame: &mut eframe::Frame) {
        // Android's Back button arrives as this key.
        if ui.input(|input| input.key_pressed(egui::Key::BrowserBack)) {
            ui.ctx().send_viewport_cmd(egui::ViewportCommand::Close);
        }

        let frame = egui::Frame::central_panel(ui.style()).inner_margin(SYSTEM_BAR_MARGIN);
        egui::CentralPanel::default().frame(frame).show(ui, |ui| {
            egui::ScrollArea::vertical().show(ui, |ui| {
                ui.heading("Split the bill");
                self.show_result(ui);
                self.show_inputs(ui);
            });
        });
    }
}

/// egui's default sizes suit a mouse. These suit a finger.
fn apply_touch_style(style: &mut egui::Style) {
    for font in style.text_styles.values_mut() {
        font.size *= 1.4;
    }
    style.spacing.interact_size = egui::vec2(44.0, 44.0);
    style.spacing.button_padding = egui::vec2(11.0, 8.0);
    style.spacing.item_spacing = egui::vec2(8.0, 14.0);
    style.interaction.selectable_labels = false;
    style.visuals.widgets.noninteractive.fg_stroke.color = style.visuals.strong_text_color();
    style.visuals.slider_trailing_fill = true;
    style.visuals.selection.bg_fill = ACCENT_COLOR;
    style.visuals.selection.stroke.color = Color32::WHITE;
}
