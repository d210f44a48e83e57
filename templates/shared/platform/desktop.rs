//! Serves `cargo run` on a computer.

use std::path::{Path, PathBuf};
use std::{env, fs, io};

use winit::error::EventLoopError;
use winit::event_loop::EventLoop;

pub fn create_event_loop<UserEvent>() -> Result<EventLoop<UserEvent>, EventLoopError> {
    EventLoop::with_user_event().build()
}

/// Returns the directory of the executable, which `cargo clean` deletes.
pub fn get_data_directory() -> io::Result<PathBuf> {
    let mut path = env::current_exe()?;
    path.pop();
    Ok(path)
}

/// Reads `assets/<relative_path>` from the project.
pub fn read_asset(relative_path: &str) -> io::Result<Vec<u8>> {
    let assets_directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("assets");
    fs::read(assets_directory.join(relative_path))
}
