import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import {
  BUILD_SCRIPT_CHECK,
  COMPILE_CHECK,
  FILE_LOCK_CHECK,
  PROC_MACRO_CHECK,
} from '@/api/device/phoneCheck/buildChecks';
import { NETWORK_CHECK } from '@/api/device/phoneCheck/networkCheck';
import { formatPhoneReport } from '@/api/device/phoneCheck/phoneReport';
import {
  PROCFS_CHECK,
  PROGRAM_CHECK,
  PTRACE_CHECK,
  PTY_CHECK,
  SIGNAL_CHECK,
} from '@/api/device/phoneCheck/processChecks';
import { createPosixError } from '@dev/posixError';
import { createPhoneCheckFixture } from '@tests/support/phoneCheck';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { createTestHostServices } from '@tests/support/testServices';

async function createFixture() {
  return createPhoneCheckFixture(await createTestHostServices());
}

/** Returns a wrapper that runs `command` instead of rustc when the arguments match `pattern`. */
async function writeRustcWrapper(pattern: string, command: string) {
  const path = `${await createTemporaryDirectory()}/wrapper`;
  const script = `#!/bin/sh\ncase "$*" in *"${pattern}"*) ${command};; esac\nexec "$@"\n`;
  await writeFile(path, script, { mode: 0o755 });
  return path;
}

function matchFailure(fixHint: string, details: string) {
  return {
    status: 'failed',
    fixHint: expect.stringContaining(fixHint),
    details: expect.stringContaining(details),
  };
}

test('a program that may not be executed', async () => {
  const { services, runCheck } = await createFixture();
  services.process.spawn = () => Promise.reject(createPosixError('EACCES', 'rustc'));

  expect(await runCheck(PROGRAM_CHECK)).toEqual(matchFailure('Reinstall tools', 'EACCES'));
});

test('a process that gets no pty', async () => {
  const { services, runCheck } = await createFixture();
  const { spawn } = services.process;
  services.process.spawn = (program, args, cwd, env) => spawn(program, args, cwd, env);

  expect(await runCheck(PTY_CHECK)).toEqual(
    matchFailure('Restart the phone', 'stty exited with code 1'),
  );
});

test('a SIGINT that is not delivered', async () => {
  const { services, runCheck } = await createFixture();
  const { signal: sendSignal } = services.process;
  services.process.signal = (pid, signal) => {
    if (signal !== 'INT') sendSignal(pid, signal);
  };

  expect(await runCheck(SIGNAL_CHECK)).toEqual(matchFailure('Ctrl-C', 'SIGINT did not end cat'));
});

test('a /proc that hides child processes', async () => {
  const { services, runCheck } = await createFixture();
  jest.spyOn(services.fileSystem, 'listDirectory').mockResolvedValue([]);

  expect(await runCheck(PROCFS_CHECK)).toEqual(matchFailure('screen on', 'does not list'));
});

test('a pty whose mode another process cannot read', async () => {
  const { services, runCheck } = await createFixture();
  const { spawn } = services.process;
  services.process.spawn = (program, ...rest) =>
    spawn(program === 'stty' ? 'false' : program, ...rest);

  expect(await runCheck(PROCFS_CHECK)).toEqual(matchFailure('single keys', 'pty mode'));
});

test('a program that gdb may not trace', async () => {
  const { services, runCheck } = await createFixture();
  const { spawn } = services.process;
  // The kernel refuses a second tracer with the error of a phone that refuses any.
  services.process.spawn = (program, args, ...rest) =>
    args.includes('traced')
      ? spawn('gdb', ['--batch', '--eval-command=run', '--args', program, ...args], ...rest)
      : spawn(program, args, ...rest);

  expect(await runCheck(PTRACE_CHECK)).toEqual(matchFailure('does not let apps debug', 'ptrace'));
});

test('a linker that fails', async () => {
  const { injectVariables, runCheck } = await createFixture();
  injectVariables({ RUSTFLAGS: '-Clinker=false' });

  expect(await runCheck(COMPILE_CHECK)).toEqual(matchFailure('No project', 'could not compile'));
});

test('a compiler that Android kills', async () => {
  const { injectVariables, runCheck } = await createFixture();
  injectVariables({ RUSTC_WRAPPER: await writeRustcWrapper('main.rs', 'kill -KILL $$') });

  expect(await runCheck(COMPILE_CHECK)).toEqual(matchFailure('child process', 'SIGKILL'));
});

test('a full disk', async () => {
  const { services, runCheck } = await createFixture();
  jest
    .spyOn(services.fileSystem, 'writeFileAtomically')
    .mockRejectedValueOnce(createPosixError('ENOSPC', 'Cargo.toml'));

  expect(await runCheck(COMPILE_CHECK)).toEqual(matchFailure('Free some space', 'ENOSPC'));
});

test('a build script that cannot be executed', async () => {
  const { injectVariables, runCheck } = await createFixture();
  const command = 'exec "$@" -Clink-arg=-Wl,--dynamic-linker=/missing';
  injectVariables({ RUSTC_WRAPPER: await writeRustcWrapper('build.rs', command) });

  expect(await runCheck(BUILD_SCRIPT_CHECK)).toEqual(matchFailure('build.rs', 'never executed'));
});

test('a procedural macro that cannot be loaded', async () => {
  const { injectVariables, runCheck } = await createFixture();
  const command = 'exec "$@" -Clink-arg=-Wl,-z,nodlopen';
  injectVariables({ RUSTC_WRAPPER: await writeRustcWrapper('macros/src/lib.rs', command) });

  expect(await runCheck(PROC_MACRO_CHECK)).toEqual(matchFailure('macros', 'E0463'));
});

test('a file lock that excludes nothing', async () => {
  const { injectVariables, runCheck } = await createFixture();
  const libraryPath = `${await createTemporaryDirectory()}/libnolock.so`;
  execFileSync('gcc', ['-shared', '-xc', '-', '-o', libraryPath], {
    input: 'int flock(int fd, int operation) { return 0; }',
  });
  injectVariables({ LD_PRELOAD: libraryPath });

  expect(await runCheck(FILE_LOCK_CHECK)).toEqual(matchFailure('Two builds', 'not exclusive'));
});

test('a phone that is offline', async () => {
  const { services, runCheck } = await createFixture();
  services.device.state.isOnline = false;

  expect(await runCheck(NETWORK_CHECK)).toEqual(matchFailure('Connect', 'offline'));
});

test('a registry that cannot be reached, although the crate is cached', async () => {
  const { stopRegistry, runCheck } = await createFixture();
  await runCheck(NETWORK_CHECK);

  stopRegistry();

  expect(await runCheck(NETWORK_CHECK)).toEqual(matchFailure('firewall', 'curlCode=7'));
});

test("the report has nothing of a cargo configuration that cargo's error quotes", async () => {
  const { writeCargoConfig, runAutomaticChecks } = await createFixture();
  await writeCargoConfig('registry.token = "secret-token\n');

  const report = formatPhoneReport('', await runAutomaticChecks());

  expect(report.match(/.*FAILED/g)).toEqual(['Download a crate: FAILED']);
  expect(report).not.toContain('secret-token');
});
