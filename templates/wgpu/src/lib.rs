mod event_handler;
mod fractal;
mod gpu;
pub mod platform;
pub mod windowing;

use event_handler::EventHandler;

pub fn run_app() -> platform::Result<()> {
    let mut handler = EventHandler::new(platform::load_state()?);
    Ok(platform::create_event_loop()?.run_app(&mut handler)?)
}
