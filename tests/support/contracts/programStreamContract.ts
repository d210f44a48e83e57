import { range } from 'es-toolkit';

import type { StandInServices } from '@dev/StandInServices';

import { createRunFixture, ECHO_SOURCE, TYPE_ERROR_SOURCE } from '../runs';

const COUNT_INPUT_SOURCE = `fn main() {
    let text = std::io::read_to_string(std::io::stdin()).unwrap();
    println!("[{} characters]", text.chars().count());
}`;

/** How Run carries a program's output and input, on a backend with real tools. */
export function testProgramStreamContract(createServices: () => Promise<StandInServices>) {
  async function createFixture(mainSource: string) {
    return createRunFixture(await createServices(), { 'src/main.rs': mainSource });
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
}
