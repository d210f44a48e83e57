import { defineSessionTests } from '@tests/support/debugger/defineSessionTests';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';

const SOURCE = `fn main() {
    let numbers = vec![1, 2, 3];
    let count = numbers.len() + std::env::args().count();
    println!("{count}");
}`;

export function defineDebuggerChecks(getSandbox: () => Sandbox) {
  function runRustGdb(commands: string) {
    const script = `
      cargo init --quiet --name app
      echo "$SOURCE" > src/main.rs
      cargo build --quiet
      echo "$COMMANDS" > commands.gdb
      rust-gdb --batch --command commands.gdb target/debug/app 2>&1`;
    return getSandbox().runScript(script, { env: { SOURCE, COMMANDS: commands } });
  }

  test('rust-gdb in a shell: a breakpoint, a step and a value', async () => {
    const output = await runRustGdb('break main.rs:3\nrun a b\nnext\nprint numbers\nprint count');

    expect(output).toContain('$1 = Vec(size=3) = {1, 2, 3}\n$2 = 6');
  });

  test('rust-gdb in a shell keeps its breakpoints for a second run', async () => {
    const output = await runRustGdb('break main.rs:4\nrun\ncontinue\nrun a\nprint count');

    expect(output).toContain('$1 = 5');
  });

  defineSessionTests(async () => ({
    processRunner: getSandbox().processRunner,
    directory: await getSandbox().createDirectory(),
  }));
}
