//! The app itself: its state, the messages that change it, and its view.

use iced_widget::core::{self, Alignment, Length, Pixels};
use iced_widget::{
    Renderer, Theme, button, checkbox, column, progress_bar, row, scrollable, text, text_input,
};
use serde::{Deserialize, Serialize};

/// A dark theme, because Android draws the icons of its system bars in white.
pub const THEME: Theme = Theme::CatppuccinMocha;

/// Makes a control large enough for a finger.
const CONTROL_PADDING: f32 = 12.0;
const ITEM_HEIGHT: Pixels = Pixels(48.0);

type Element<'a> = core::Element<'a, Message, Theme, Renderer>;

#[derive(Deserialize, Serialize)]
struct Item {
    title: String,
    is_done: bool,
}

/// Saved after every message, and restored at the next launch.
#[derive(Default, Deserialize, Serialize)]
#[serde(default)]
pub struct Checklist {
    items: Vec<Item>,
    new_title: String,
}

#[derive(Clone, Debug)]
pub enum Message {
    EditNewTitle(String),
    AddItem,
    SetDone { index: usize, is_done: bool },
    RemoveDoneItems,
}

impl Checklist {
    pub fn update(&mut self, message: Message) {
        match message {
            Message::EditNewTitle(title) => self.new_title = title,
            Message::AddItem => {
                self.items.push(Item {
                    title: self.new_title.trim().to_owned(),
                    is_done: false,
                });
                self.new_title.clear();
            }
            Message::SetDone { index, is_done } => self.items[index].is_done = is_done,
            Message::RemoveDoneItems => self.items.retain(|item| !item.is_done),
        }
    }

    pub fn view(&self) -> Element<'_> {
        let body = if self.items.is_empty() {
            text("Nothing to do. Add an item above.").into()
        } else {
            self.view_items()
        };
        let content = column![text("Checklist").size(32), self.view_form(), body];
        scrollable(content.spacing(16).padding(16)).into()
    }

    fn view_form(&self) -> Element<'_> {
        let add_message = (!self.new_title.trim().is_empty()).then_some(Message::AddItem);
        let title_field = text_input("New item", &self.new_title)
            .on_input(Message::EditNewTitle)
            .on_submit_maybe(add_message.clone())
            .padding(CONTROL_PADDING);
        let add_button = button("Add")
            .on_press_maybe(add_message)
            .padding(CONTROL_PADDING);
        row![title_field, add_button].spacing(8).into()
    }

    fn view_items(&self) -> Element<'_> {
        let item_count = self.items.len();
        let done_count = self.items.iter().filter(|item| item.is_done).count();
        let checkboxes = self.items.iter().enumerate().map(|(index, item)| {
            checkbox(item.is_done)
                .label(&item.title)
                .on_toggle(move |is_done| Message::SetDone { index, is_done })
                .size(28)
                .spacing(CONTROL_PADDING)
                .text_line_height(ITEM_HEIGHT)
                .into()
        });
        let summary = text!("{done_count} of {item_count} done").width(Length::Fill);
        let remove_button = button("Remove done")
            .on_press_maybe((done_count > 0).then_some(Message::RemoveDoneItems))
            .padding(CONTROL_PADDING);
        column![
            progress_bar(0.0..=item_count as f32, done_count as f32).girth(6),
            column(checkboxes),
            row![summary, remove_button].align_y(Alignment::Center),
        ]
        .spacing(16)
        .into()
    }
}
