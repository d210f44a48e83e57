import type { FakeProgram } from '../../FakeProgram';
import { findOption } from '../findOption';

const MAIN_SOURCE = `fn main() {
    println!("Hello, world!");
}
`;

const LIBRARY_SOURCE = `pub fn add(left: u64, right: u64) -> u64 {
    left + right
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn it_works() {
        let result = add(2, 2);
        assert_eq!(result, 4);
    }
}
`;

/** Writes the files of `cargo new --name NAME DIRECTORY`. */
export const runCargoNew: FakeProgram = ({ args, fileSystem }) => {
  const name = findOption(args, '--name') ?? '';
  const directory = args.at(-1) ?? '';
  fileSystem.writeText(
    `${directory}/Cargo.toml`,
    `[package]\nname = "${name}"\nversion = "0.1.0"\nedition = "2024"\n\n[dependencies]\n`,
  );
  if (args.includes('--lib')) fileSystem.writeText(`${directory}/src/lib.rs`, LIBRARY_SOURCE);
  else fileSystem.writeText(`${directory}/src/main.rs`, MAIN_SOURCE);
  return 0;
};
