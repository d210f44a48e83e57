import type { Environment } from '@/services/ProcessService';
import { shareHostCertificates } from '@dev/bundled/hostCertificates';
import { startHttpsServer } from '@tests/support/sandbox/httpsServer';
import { INSTALL_TIMEOUT_MS, startLocalMachine } from '@tests/support/sandbox/localMachine';
import { openSandbox, type Sandbox } from '@tests/support/sandbox/Sandbox';

/** Whichever test runs first compiles the dependencies of all programs in its package. */
const BUILD_TIMEOUT_MS = 2 * 60 * 60_000;

let sandbox: Sandbox;
let cwd: string;
let env: Environment;

beforeAll(async () => {
  sandbox = await openSandbox(await startLocalMachine({ hasPrivateToolchain: true }));
  cwd = await sandbox.copyFixture('published-crates');
  env = await shareHostCertificates(sandbox.machine.dataDirectory);
}, INSTALL_TIMEOUT_MS);

afterAll(() => sandbox.closeSandbox());

function runCargoTarget(selector: string, variables: Environment = {}) {
  return sandbox.runScript('cargo run --locked --quiet "$SELECTOR"', {
    cwd,
    env: { ...env, ...variables, SELECTOR: selector },
  });
}

test.each([
  ['anyhow', 'Invalid count: invalid digit found in string'],
  ['axum', 'Hello, axum!'],
  ['base64', 'Y3JhYg=='],
  ['clap', '3'],
  ['crossbeam', '10'],
  ['csv', '("a,b", 2)'],
  ['flate2', 'restored'],
  ['futures', '(1, 2)'],
  ['git2', 'Begin'],
  ['image', '[1, 2, 3]'],
  ['itertools', '1-2-3'],
  ['nix', 'true'],
  ['nom', '[1, 2]'],
  ['notify', 'new.txt'],
  ['openssl', '[a4, 48]'],
  ['rand', 'true'],
  ['ratatui', '┌──┐│Hi│└──┘'],
  ['rayon', '5050'],
  ['regex', 'pea crab'],
  ['ring', 'Ok(())'],
  ['rusqlite', '42'],
  ['serde', '{"x":1}'],
  ['sha2', '[ba, 78]'],
  ['sqlx', '42'],
  ['tempfile', 'persisted'],
  ['thiserror', 'Invalid index 3'],
  ['tikv-jemallocator', '112'],
  ['tokio', 'relayed'],
  ['toml', '80'],
  ['tracing', 'INFO tracing: count=2'],
  ['uuid', '4'],
  ['zstd', 'restored'],
])(
  'a program that uses %s runs in the sandbox',
  async (crateName, expectedOutput) => {
    expect(await runCargoTarget(`--bin=${crateName}`)).toBe(expectedOutput);
  },
  BUILD_TIMEOUT_MS,
);

test.each([
  ['bindgen', 'libclang', '352441c2'],
  ['cxx', 'C++', 'Hello, C++!'],
  ['libz-ng-sys', 'CMake', '352441c2'],
  ['openssl-src', 'Perl', '[ba, 78]'],
  ['prost', 'protoc', '[10, 2, 8, 3]'],
  ['pyo3', 'Python', '[1, 2]'],
])(
  'a program that uses %s, which needs %s, runs in the sandbox',
  async (crateName, _toolName, expectedOutput) => {
    expect(await runCargoTarget(`--package=use-${crateName}`)).toBe(expectedOutput);
  },
  BUILD_TIMEOUT_MS,
);

test(
  "reqwest's default TLS trusts the archive's certificate bundle",
  async () => {
    // rustls refuses a server certificate that is also an authority's.
    const { certificate, indexUrl } = await startHttpsServer(['basicConstraints=CA:FALSE']);
    await sandbox.trustCertificate(certificate);
    const URL = `${indexUrl.replace('sparse+', '')}config.json`;

    expect(await runCargoTarget('--bin=reqwest', { URL })).toBe('200 OK');
  },
  BUILD_TIMEOUT_MS,
);

test(
  "chrono reads the phone's time zone",
  async () => {
    const output = await runCargoTarget('--bin=chrono', { TZ: '<+0530>-05:30' });

    expect(output).toBe('1970-01-01T05:30:00+05:30');
  },
  BUILD_TIMEOUT_MS,
);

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
