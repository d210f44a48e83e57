/// Opens the app in a window on a computer. Android starts it through `android_main` in lib.rs.
fn main() -> eframe::Result {
    app::run_app(eframe::NativeOptions::default())
}
