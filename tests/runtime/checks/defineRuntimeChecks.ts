import { INSTALL_TIMEOUT_MS } from '@tests/support/sandbox/localMachine';
import { openSandbox, type Sandbox } from '@tests/support/sandbox/Sandbox';
import type { SandboxMachine } from '@tests/support/sandbox/SandboxMachine';

import { defineBuildToolChecks } from './buildToolChecks';
import { defineCargoChecks } from './cargoChecks';
import { defineDebuggerChecks } from './debuggerChecks';
import { defineHttpsChecks } from './httpsChecks';
import { defineLanguageServerChecks } from './languageServerChecks';
import { defineLibcChecks } from './libcChecks';
import { defineNegativeControls } from './negativeControls';
import { defineShellChecks } from './shellChecks';
import { defineSshChecks } from './sshChecks';
import { defineTerminalChecks } from './terminalChecks';

/** Defines the checks that the archive of each architecture must pass inside the sandbox. */
export function defineRuntimeChecks(startMachine: () => Promise<SandboxMachine>): () => Sandbox {
  let sandbox: Sandbox | undefined;
  const getSandbox = () => sandbox!;

  beforeAll(async () => {
    sandbox = await openSandbox(await startMachine());
  }, INSTALL_TIMEOUT_MS);

  afterAll(() => sandbox?.closeSandbox());

  describe('the sandbox', () => defineNegativeControls(getSandbox));
  describe('cargo', () => defineCargoChecks(getSandbox));
  describe('rust-analyzer', () => defineLanguageServerChecks(getSandbox));
  describe('the debugger', () => defineDebuggerChecks(getSandbox));
  describe('HTTPS by host name', () => defineHttpsChecks(getSandbox));
  describe('SSH', () => defineSshChecks(getSandbox));
  describe('the build tools', () => defineBuildToolChecks(getSandbox));
  describe('the shell', () => defineShellChecks(getSandbox));
  describe('a terminal', () => defineTerminalChecks(getSandbox));
  describe('libc', () => defineLibcChecks(getSandbox));
  return getSandbox;
}
