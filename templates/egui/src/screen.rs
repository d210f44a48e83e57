//! Fits the app to a phone: sizes for a finger, Back, scrolling, and room for the keyboard.

use eframe::egui::{self, Ui};

use crate::bill_splitter::{ACCENT_COLOR, BillSplitter};
use crate::platform::{self, Insets};

const CONTENT_MARGIN: f32 = 16.0;

pub struct Screen {
    bill_splitter: BillSplitter,
    previous_insets: Insets,
}

impl Screen {
    pub fn new(context: &egui::Context, bill_splitter: BillSplitter) -> Self {
        // Android draws the icons of its system bars in white.
        context.set_theme(egui::Theme::Dark);
        context.all_styles_mut(apply_touch_style);
        let context = context.clone();
        platform::add_insets_listener(move || context.request_repaint());
        Self {
            bill_splitter,
            previous_insets: Insets::default(),
        }
    }
}

impl eframe::App for Screen {
    fn ui(&mut self, ui: &mut Ui, _frame: &mut eframe::Frame) {
        // Android's Back button arrives as this key.
        if ui.input(|input| input.key_pressed(egui::Key::BrowserBack)) {
            ui.ctx().send_viewport_cmd(egui::ViewportCommand::Close);
        }

        let insets = platform::get_insets(ui.pixels_per_point());
        let mut content_rect = ui.max_rect().shrink(CONTENT_MARGIN);
        content_rect.min += egui::vec2(insets.left, insets.top);
        content_rect.max -= egui::vec2(insets.right, insets.bottom);

        let previous_state = self.bill_splitter.clone();
        ui.scope_builder(egui::UiBuilder::new().max_rect(content_rect), |ui| {
            egui::ScrollArea::vertical()
                .auto_shrink(false)
                .show(ui, |ui| {
                    self.bill_splitter.show_content(ui);
                    if insets != self.previous_insets {
                        scroll_to_focused_widget(ui);
                    }
                });
        });
        self.previous_insets = insets;
        if self.bill_splitter != previous_state {
            platform::save_state(&self.bill_splitter);
        }
    }

    fn clear_color(&self, visuals: &egui::Visuals) -> [f32; 4] {
        visuals.panel_fill.to_normalized_gamma_f32()
    }
}

fn scroll_to_focused_widget(ui: &Ui) {
    let focused_id = ui.memory(|memory| memory.focused());
    if let Some(response) = focused_id.and_then(|id| ui.ctx().read_response(id)) {
        response.scroll_to_me(None);
    }
}

/// egui's default sizes suit a mouse. These suit a finger.
fn apply_touch_style(style: &mut egui::Style) {
    for font in style.text_styles.values_mut() {
        font.size *= 1.4;
    }
    style.spacing.interact_size = egui::vec2(44.0, 44.0);
    style.spacing.button_padding = egui::vec2(14.0, 8.0);
    style.spacing.item_spacing = egui::vec2(8.0, 10.0);
    style.interaction.selectable_labels = false;
    style.visuals.widgets.noninteractive.fg_stroke.color = style.visuals.strong_text_color();
    style.visuals.selection.bg_fill = ACCENT_COLOR;
    style.visuals.selection.stroke.color = egui::Color32::WHITE;
}
