use winit::event_loop::EventLoop;

/// Opens the app in a window on a computer. Android starts it through `android_main` in lib.rs.
fn main() -> app::Result<()> {
    app::run_app(EventLoop::with_user_event())
}
