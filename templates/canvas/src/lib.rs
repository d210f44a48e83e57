mod canvas;
mod event_handler;
mod pixel_surface;
pub mod platform;
mod sketch;
pub mod windowing;

use event_handler::EventHandler;

pub fn run_app() -> platform::Result<()> {
    let mut handler = EventHandler::new(platform::load_state()?);
    Ok(platform::create_event_loop()?.run_app(&mut handler)?)
}
