import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

import { createProcessRunner } from '@/api/process/ProcessRunner';
import { createAndroidProcessService } from '@/services/android/androidProcessService';
import type { Environment } from '@/services/ProcessService';

import { detachCleanups, registerCleanup } from '../cleanup';
import { prepareBaseEnvironment } from './baseEnvironment';
import type { SandboxMachine } from './SandboxMachine';

const FIXTURE_DIRECTORY = resolve('tests/runtime/fixtures');
const BUNDLE_PATH = '/etc/ssl/certs/ca-certificates.crt';

interface ScriptOptions {
  /** Defaults to a new, empty directory. */
  cwd?: string;
  /** The way to pass values to a script. */
  env?: Environment;
  stdin?: Uint8Array;
}

/** Opens `machine` for a whole test file. Call `closeSandbox` in `afterAll`. */
export async function openSandbox(machine: SandboxMachine) {
  const processService = createAndroidProcessService(machine.processModule, machine.layout);
  const processRunner = createProcessRunner(processService, await prepareBaseEnvironment(machine));
  registerCleanup(processRunner.dispose);

  /** Runs a Bash script and returns its trimmed stdout. Rejects at the first failed command. */
  async function runScript(
    script: string,
    { cwd, env, stdin }: ScriptOptions = {},
  ): Promise<string> {
    const args = ['-euo', 'pipefail', '-c', script];
    const command = { program: 'bash', args, cwd: cwd ?? (await createDirectory()), env };
    const { exitCode, stdout, stderr } = await processRunner.runCommand(command, stdin);
    if (exitCode !== 0) throw new Error(`Script failed: exitCode=${exitCode}\n${stdout}${stderr}`);
    return stdout.trim();
  }

  function createDirectory() {
    return runScript('mktemp --directory --tmpdir="$PWD"', { cwd: machine.dataDirectory });
  }

  /** Copies a directory of tests/runtime/fixtures/ into the sandbox, and returns the copy's path. */
  async function copyFixture(name: string) {
    const cwd = await createDirectory();
    const stdin = execFileSync('tar', ['--create', '.'], { cwd: resolve(FIXTURE_DIRECTORY, name) });
    await runScript('tar --extract --touch', { cwd, stdin });
    return cwd;
  }

  /** Runs `statements` as the body of a C `main` that has the headers and helpers of probe.h. */
  async function runCStatements(statements: string) {
    return runScript(
      `echo "$SOURCE" > probe.c
       cc -include probe.h -o probe probe.c
       ./probe`,
      { cwd: await copyFixture('c-probe'), env: { SOURCE: `int main(void) { ${statements} }` } },
    );
  }

  /** Extends the archive's own bundle, so the machine must have a private toolchain. */
  async function trustCertificate(certificate: Uint8Array) {
    // The bundle can be a hard link into the cached installation, so it is replaced, not edited.
    await runScript('cat "$BUNDLE_PATH" - > bundle; mv bundle "$BUNDLE_PATH"', {
      env: { BUNDLE_PATH },
      stdin: certificate,
    });
  }

  return {
    machine,
    processRunner,
    runScript,
    createDirectory,
    copyFixture,
    runCStatements,
    trustCertificate,
    closeSandbox: detachCleanups(),
  };
}

export type Sandbox = Awaited<ReturnType<typeof openSandbox>>;
