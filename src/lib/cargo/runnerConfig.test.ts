import { parse as parseToml } from 'smol-toml';

import { wrapRunners } from './runnerConfig';

const addPrefix = (runner: readonly string[]) => ['prefix', ...runner];

test('resolves a relative runner against the directory that holds its .cargo', () => {
  const configText = `target."cfg(unix)".runner = [\n    "./run.sh", # /home/.cargo/config.toml\n]\n`;

  const { args } = wrapRunners(configText, { cwd: '/home/demo', env: {} }, addPrefix);

  expect(parseToml(args[1]!)).toEqual({
    target: { 'cfg(unix)': { runner: ['prefix', '/home/run.sh'] } },
  });
});

test('wraps a runner that a variable sets', () => {
  const variables = { CARGO_TARGET_A_B_RUNNER: 'time -p' };

  const { env } = wrapRunners('', { cwd: '/demo', env: variables }, addPrefix);

  expect(env).toEqual({
    CARGO_TARGET_A_B_RUNNER:
      'env -S"${PEACRAB_RUNNER_0}"\\_"${PEACRAB_RUNNER_1}"\\_"${PEACRAB_RUNNER_2}"',
    PEACRAB_RUNNER_0: 'prefix',
    PEACRAB_RUNNER_1: 'time',
    PEACRAB_RUNNER_2: '-p',
  });
});
