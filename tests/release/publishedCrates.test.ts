import type { Environment } from '@/services/ProcessService';
import { shareHostCertificates } from '@dev/bundled/hostCertificates';
import { INSTALL_TIMEOUT_MS, startLocalMachine } from '@tests/support/sandbox/localMachine';
import { openSandbox, type Sandbox } from '@tests/support/sandbox/Sandbox';

let sandbox: Sandbox;
let cwd: string;
let env: Environment;

beforeAll(async () => {
  sandbox = await openSandbox(await startLocalMachine());
  cwd = await sandbox.copyFixture('published-crates');
  env = await shareHostCertificates(sandbox.machine.dataDirectory);
  await sandbox.runScript('cargo build --locked', { cwd, env });
}, INSTALL_TIMEOUT_MS);

afterAll(() => sandbox.closeSandbox());

test.each([
  ['clap', '3'],
  ['openssl', '[a4, 48]'],
  ['rand', 'true'],
  ['ring', 'Ok(())'],
  ['rusqlite', '42'],
  ['serde', '{"x":1}'],
  ['tokio', 'relayed'],
])('a program that uses %s runs in the sandbox', async (crateName, expectedOutput) => {
  const output = await sandbox.runScript('cargo run --offline --bin "$NAME"', {
    cwd,
    env: { NAME: crateName },
  });

  expect(output).toBe(expectedOutput);
});

test(
  'a binary that cargo installs from crates.io runs from the shell',
  async () => {
    const output = await sandbox.runScript(
      `cargo install --debug --locked rustfilt@0.2.1
     PATH=$HOME/.cargo/bin rustfilt _ZN5hello4mainE`,
      { env },
    );

    expect(output).toBe('hello::main');
  },
  INSTALL_TIMEOUT_MS,
);
