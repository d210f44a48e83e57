mod checklist;
mod event_handler;
mod input;
mod pixel_surface;
pub mod platform;
mod runtime;
pub mod windowing;

use event_handler::EventHandler;
use runtime::Runtime;

pub fn run_app() -> platform::Result<()> {
    let mut handler = EventHandler::new(Runtime::new(platform::load_state()?));
    Ok(platform::create_event_loop()?.run_app(&mut handler)?)
}
