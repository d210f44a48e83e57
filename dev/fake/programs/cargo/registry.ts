import { deleteTomlValue, setTomlValue } from '@/lib/toml/editToml';

import type { FakeProgram } from '../../FakeProgram';
import { findOption } from '../findOption';

/** Every name exists in the fake registry, with this one release. */
const VERSION = '1.0.0';

/** Each of these commands takes the crate last. */
function getCrateSpec(args: readonly string[]): { name: string; version: string } {
  const [name = '', version = VERSION] = (args.at(-1) ?? '').split('@');
  return { name, version };
}

export const runCargoSearch: FakeProgram = ({ args, writeStdout }) => {
  writeStdout(
    `${getCrateSpec(args).name.replace(/\W+/g, '-')}-rs = "${VERSION}"    # A sample crate\n`,
  );
  return 0;
};

export const runCargoInfo: FakeProgram = ({ args, writeStdout }) => {
  const features = ' +default = [std]\n  std     = []\n  derive  = []\n';
  writeStdout(
    `${getCrateSpec(args).name}\nA sample crate\nversion: ${VERSION}\nfeatures:\n${features}`,
  );
  return 0;
};

export const runCargoUpdate: FakeProgram = () => 0;

export const runCargoAdd: FakeProgram = ({ args, cwd, fileSystem }) => {
  const { name, version } = getCrateSpec(args);
  const path = ['dependencies', name];
  const features = findOption(args, '--features')?.split(',');
  let text = setTomlValue(
    fileSystem.readText(`${cwd}/Cargo.toml`),
    path,
    features ? { version } : version,
  );
  if (features) text = setTomlValue(text, [...path, 'features'], features);
  fileSystem.writeText(`${cwd}/Cargo.toml`, text);
  return 0;
};

export const runCargoRemove: FakeProgram = ({ args, cwd, fileSystem }) => {
  const path = ['dependencies', getCrateSpec(args).name];
  fileSystem.writeText(
    `${cwd}/Cargo.toml`,
    deleteTomlValue(fileSystem.readText(`${cwd}/Cargo.toml`), path),
  );
  return 0;
};
