import fc from 'fast-check';
import { join as joinArguments } from 'shlex';

import { getAddArgs } from './DependencyRequest';
import { parsePastedDependencies } from './parsePastedDependencies';

function parseToCommands(text: string) {
  return parsePastedDependencies(text).map((request) => getAddArgs(request).join(' '));
}

test.each([
  ['rand@=0.8.5', ['-- rand@=0.8.5']],
  [' rand = "0.8.5" # random numbers', ['-- rand@0.8.5']],
  ['rand\u00A0=\u00A0“0.8.5”', ['-- rand@0.8.5']],
  ['serde = { version = "1", features = ["derive"] }', ['--features=derive -- serde@1']],
  ['a = "1"\r\n\r\n[dev-dependencies]\r\nb = "2"', ['-- a@1', '--dev -- b@2']],
  ['```toml\n# Cargo.toml\n[dependencies]\n...\na = "1"\n```', ['-- a@1']],
  ['[dependencies.a]\nversion = "1"\ndefault-features = false', ['--no-default-features -- a@1']],
  [`[target.'cfg(unix)'.build-dependencies]\na = "1"`, ['--build --target=cfg(unix) -- a@1']],
  ['b = { package = "a", optional = true }', ['--optional --rename=b -- a']],
  ['a = { git = "https://host/a", tag = "v1" }', ['--git=https://host/a --tag=v1 -- a']],
  ['$ cargo add a -F "x y" --features=z --dev', ['--dev --features=x,y,z -- a']],
  ['cargo add a b --features a/x # both', ['--features=x -- a', '-- b']],
])('reads %j', (text, expectedCommands) => {
  expect(parseToCommands(text)).toEqual(expectedCommands);
});

test.each(['', '--git=x', 'a = ', 'a = 1', 'cargo add a --config x', 'a = "1"\n"b c" = "1"'])(
  'refuses %j',
  (text) => {
    expect(parsePastedDependencies(text)).toEqual([]);
  },
);

test('reads back the command of any request', () => {
  const names = fc.stringMatching(/^[a-z][a-z0-9_-]{0,8}$/);
  const requests = fc.record(
    {
      name: names,
      kind: fc.constantFrom('normal', 'dev', 'build'),
      features: fc.array(names),
      hasDefaultFeatures: fc.boolean(),
      isOptional: fc.boolean(),
      alias: names,
      versionRequirement: fc.constantFrom('1', '=0.8.5', '>=1, <3'),
      platform: fc.constant('cfg(target_os = "android")'),
    },
    { requiredKeys: ['name', 'kind', 'features', 'hasDefaultFeatures'] },
  );

  fc.assert(
    fc.property(requests, (request) => {
      const args = getAddArgs(request);
      const command = `cargo add ${joinArguments(args.filter((arg) => arg !== '--'))}`;

      expect(parsePastedDependencies(command).map(getAddArgs)).toEqual([args]);
    }),
  );
});
