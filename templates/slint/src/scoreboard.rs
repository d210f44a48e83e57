//! The logic and saved state behind ui/scoreboard.slint.

use serde::{Deserialize, Serialize};
use slint::ComponentHandle;

use crate::{Scoreboard, platform};

#[derive(Default, Deserialize, Serialize)]
#[serde(default)]
struct Game {
    home_name: String,
    home_score: i32,
    away_name: String,
    away_score: i32,
}

pub fn create_scoreboard() -> platform::Result<Scoreboard> {
    let scoreboard = Scoreboard::new()?;
    scoreboard.on_describe_score(|home, away| describe_score(home, away).into());

    let game: Game = platform::load_state()?;
    scoreboard.set_home_name(game.home_name.into());
    scoreboard.set_home_score(game.home_score);
    scoreboard.set_away_name(game.away_name.into());
    scoreboard.set_away_score(game.away_score);

    let weak_scoreboard = scoreboard.as_weak();
    scoreboard.on_game_edited(move || save_game(&weak_scoreboard.unwrap()));
    Ok(scoreboard)
}

fn save_game(scoreboard: &Scoreboard) {
    platform::save_state(&Game {
        home_name: scoreboard.get_home_name().into(),
        home_score: scoreboard.get_home_score(),
        away_name: scoreboard.get_away_name().into(),
        away_score: scoreboard.get_away_score(),
    });
}

fn describe_score(home_score: i32, away_score: i32) -> String {
    match home_score - away_score {
        0 if home_score == 0 => "Tap a score to add a point".to_owned(),
        0 => "The score is level".to_owned(),
        lead @ 1.. => format!("Home leads by {lead}"),
        lead => format!("Away leads by {}", -lead),
    }
}
