mod bill_splitter;
pub mod platform;
mod screen;

use eframe::egui::ViewportBuilder;

use screen::Screen;

pub fn run_app() -> platform::Result<()> {
    let options = eframe::NativeOptions {
        viewport: ViewportBuilder::default().with_inner_size(platform::DESKTOP_WINDOW_SIZE),
        #[cfg(target_os = "android")]
        android_app: Some(platform::get_android_app().clone()),
        ..Default::default()
    };
    let bill_splitter = platform::load_state()?;
    eframe::run_native(
        env!("CARGO_PKG_NAME"),
        options,
        Box::new(|creation| Ok(Box::new(Screen::new(&creation.egui_ctx, bill_splitter)))),
    )?;
    Ok(())
}
