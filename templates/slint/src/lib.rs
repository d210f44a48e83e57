mod backend;
mod input;
mod pixel_surface;
pub mod platform;
mod scoreboard;
pub mod windowing;

use slint::ComponentHandle;

slint::slint! {
    export { Phone } from "ui/phone.slint";
    export { Scoreboard } from "ui/scoreboard.slint";
}

pub fn run_app() -> platform::Result<()> {
    let has_text_focus = backend::install_backend()?;
    let window = scoreboard::create_scoreboard()?;

    window
        .global::<Phone>()
        .on_text_focus_changed(move |has_focus| has_text_focus.set(has_focus));
    let weak_window = window.as_weak();
    platform::add_insets_listener(move || {
        // This fails only when the event loop has ended.
        let _ = weak_window.upgrade_in_event_loop(|window| copy_insets(&window.global()));
    });
    copy_insets(&window.global());

    Ok(window.run()?)
}

fn copy_insets(phone: &Phone) {
    // The properties are in physical pixels.
    let insets = platform::get_insets(1.0);
    phone.set_left_inset(insets.left);
    phone.set_top_inset(insets.top);
    phone.set_right_inset(insets.right);
    phone.set_bottom_inset(insets.bottom);
}
