/// Opens the app in a window on a computer. Android starts it in platform/android.rs.
fn main() -> app::platform::Result<()> {
    app::run_app()
}
