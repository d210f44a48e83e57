import { machine } from 'node:os';

import { range } from 'es-toolkit';

import type { StandInServices } from '@dev/StandInServices';

import { createRunFixture, ECHO_SOURCE, TYPE_ERROR_SOURCE } from '../runs';

const COUNT_INPUT_SOURCE = `fn main() {
    let text = std::io::read_to_string(std::io::stdin()).unwrap();
    println!("[{} characters]", text.chars().count());
}`;

const PRINT_VARIABLES_SOURCE = `fn main() {
    let read = |name| std::env::var(name).unwrap_or_default();
    println!("[{}|{}|{}]", env!("GREETING"), read("PATH"), read("FROM_RUNNER"));
}`;

const HOST_TRIPLE = `${machine()}-unknown-linux-gnu`;

/** A program's output, input and environment under Run, on a backend with real tools. */
export function testProgramContract(createServices: () => Promise<StandInServices>) {
  async function createFixture(mainSource: string, files: Record<string, string> = {}) {
    return createRunFixture(await createServices(), { ...files, 'src/main.rs': mainSource });
  }

  async function runWithInput(mainSource: string, lines: string[]) {
    const { startRun, waitForInput, waitForRunEnd } = await createFixture(mainSource);
    const runId = await startRun();
    const input = await waitForInput(runId);
    lines.forEach(input.sendLine);
    input.endInput();
    return waitForRunEnd(runId);
  }

  test('shows stdout, stderr and a panic in the order in which they were written', async () => {
    const { runToEnd } = await createFixture(`fn main() {
        for n in 0..500 { if n % 2 == 0 { println!("{n}") } else { eprintln!("{n}") } }
        panic!("last");
    }`);

    expect((await runToEnd()).text).toContain(`${range(500).join('\n')}\n\nthread 'main'`);
  });

  test('shows “could not compile” after the error', async () => {
    const { runToEnd } = await createFixture(TYPE_ERROR_SOURCE);

    expect((await runToEnd()).text).toMatch(/mismatched types.*could not compile/s);
  });

  test('echoes a line of input once', async () => {
    const { text } = await runWithInput(ECHO_SOURCE, ['frog']);

    expect(text.replace('You guessed: frog.', '').match(/frog/g)).toHaveLength(1);
  });

  test('delivers long lines and control characters whole', async () => {
    const lines = ['🦀'.repeat(20_000), 'x'.repeat(999), 'x'.repeat(1_000), 'a\x03\x04\x7f\x15\rb'];

    const { text } = await runWithInput(COUNT_INPUT_SOURCE, lines);

    expect(text).toContain('[22010 characters]');
  });

  test('ends every later read after the end of input', async () => {
    const { state } = await runWithInput(
      `fn main() {
          for _ in 0..100 { assert_eq!(std::io::stdin().read_line(&mut String::new()).unwrap(), 0); }
      }`,
      [],
    );

    expect(state).toBe('succeeded');
  });

  test('starts only the later of two runs that are requested at once', async () => {
    const { runToEnd } = await createFixture('fn main() {}');

    const runs = await Promise.all([runToEnd(), runToEnd()]);

    expect(runs.map(({ state }) => state)).toEqual(['cancelled', 'succeeded']);
  });

  test.each([
    ['no runner', '', ''],
    ['a runner for another platform', `target.'cfg(target_os = "none")'.runner = "absent"`, ''],
    ['a runner as an array', `target.'cfg(unix)'.runner = ["/usr/bin/env", "FROM_RUNNER=1"]`, '1'],
    ['a runner as a string', `target.${HOST_TRIPLE}.runner = "/usr/bin/env FROM_RUNNER=1"`, '1'],
  ])('gives PATH to the program only, in a project with %s', async (_title, config, expected) => {
    const { stores, project, runToEnd } = await createFixture(PRINT_VARIABLES_SOURCE, {
      '.cargo/config.toml': config,
    });
    const environmentText = `GREETING=hi PATH='/x y:"$z"'`;
    await stores.runTargets.getState().updateConfiguration(project.id, { environmentText });

    expect((await runToEnd()).text).toContain(`[hi|/x y:"$z"|${expected}]`);
  });
}
