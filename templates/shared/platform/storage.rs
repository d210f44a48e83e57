//! Keeps the app's state in a JSON file.

use std::fs;
use std::io::{self, ErrorKind};
use std::path::PathBuf;

use serde::Serialize;
use serde::de::DeserializeOwned;

/// Returns the state that `save_state` last wrote, or the default on the first launch.
///
/// A file that no longer fits `State`, as after a field has changed its type, is kept as `.bak`.
pub fn load_state<State: DeserializeOwned + Default>() -> io::Result<State> {
    let path = get_state_path()?;
    let bytes = match fs::read(&path) {
        Err(error) if error.kind() == ErrorKind::NotFound => return Ok(State::default()),
        result => result?,
    };
    serde_json::from_slice(&bytes).or_else(|error| {
        eprintln!("Ignoring the saved state: path={path:?}, error={error}");
        fs::rename(&path, path.with_extension("bak"))?;
        Ok(State::default())
    })
}

/// Call this after every change: Android ends an app in the background without notice.
pub fn save_state(state: &impl Serialize) {
    if let Err(error) = write_state(state) {
        eprintln!("Failed to save the state: error={error}");
    }
}

fn write_state(state: &impl Serialize) -> io::Result<()> {
    let path = get_state_path()?;
    // A rename is atomic, so a process that ends here leaves the previous state whole.
    let temporary_path = path.with_extension("tmp");
    fs::write(&temporary_path, serde_json::to_vec(state)?)?;
    fs::rename(temporary_path, path)
}

fn get_state_path() -> io::Result<PathBuf> {
    // The previews of all projects share one directory, so the name includes the package's.
    Ok(super::get_data_directory()?.join(concat!(env!("CARGO_PKG_NAME"), "-state.json")))
}
