import { runCargoCommand } from '@/api/cargo/runCargoCommand';
import { createRunnerEnvironment } from '@/api/cargo/targetRunner';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';

test.each([
  ['no runner', '', '[two words]'],
  ['a string', '[target."cfg(unix)"]\nrunner = "time -p"', '[two words][time][-p]'],
  ['an array', '[target."cfg(unix)"]\nrunner = ["time", "a b"]', '[two words][time][a b]'],
  ['a runner for another target', '[target."cfg(windows)"]\nrunner = "wine"', '[two words]'],
])('wraps %s', async (_title, config, expectedArgs) => {
  const { system, directory: cwd } = await createRunFixture(await createTestHostServices(), {
    '.cargo/config.toml': config,
  });
  const env = await createRunnerEnvironment(system, { cwd }, (runner) => [
    ...['printf', '[%s]', 'two words'],
    ...runner,
  ]);

  const stdout = await runCargoCommand(system.processRunner, ['run'], { cwd, env });

  expect(stdout).toBe(`${expectedArgs}[target/debug/hello]`);
});
