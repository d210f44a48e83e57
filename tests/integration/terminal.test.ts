import { sumBy } from 'es-toolkit';

import { listProcesses } from '@/api/device/listProcesses';

import { isProcessAlive } from '../support/isProcessAlive';
import { createRunDriver } from '../support/runs';
import { startTestSession } from '../support/terminal';
import { respondToDialog, createTestProject, startTestApp } from '../support/testApp';
import { createTestHostServices } from '../support/testServices';
import { waitUntil } from '../support/waitUntil';

async function startShell() {
  const services = await createTestHostServices();
  const app = await startTestApp(services);
  const files = await createTestProject(app);
  return { app, device: services.device, files, ...(await startTestSession(app, files.project)) };
}

test('starts in the project directory', async () => {
  const { enterLine, waitForText } = await startShell();

  enterLine('ls');

  expect(await waitForText(/src\n/)).toContain('Cargo.toml');
});

test('shows the exit code of a failed command in the prompt', async () => {
  const { enterLine, waitForText } = await startShell();

  enterLine('(exit 7)');

  expect(await waitForText(/\n.*\$$/)).toMatch(/\[7\] hello \$$/);
});

test('follows the working directory of the shell', async () => {
  const { enterLine, waitForText, getSession, files } = await startShell();

  enterLine('cd src');
  await waitForText(/src \$$/);

  expect(getSession().cwd).toBe(`${files.directory}/src`);
});

test('follows a change of directory within a command line', async () => {
  const { enterLine, waitForText, getSession, files } = await startShell();

  enterLine('cd src && ls && sleep 600');
  await waitForText(/main\.rs/);

  expect(getSession().cwd).toBe(`${files.directory}/src`);
});

test('follows its project through a rename', async () => {
  const { app, files, enterLine, waitForText, getSession } = await startShell();

  await app.stores.projects.getState().renameProject(files.project.id, 'renamed');
  enterLine('');
  await waitForText(/\n.*\$$/);

  expect(getSession().cwd).toBe(`${app.system.directories.workspace}/renamed`);
});

test('shows the exit code when the shell exits', async () => {
  const { enterLine, getSession, readText } = await startShell();

  enterLine('exit 3');
  await waitUntil(() => getSession().state === 'exited');

  expect(readText()).toMatch(/\n\[process exited 3\]$/);
});

test('keeps 5,000 lines of scrollback during yes, until Ctrl-C returns the prompt', async () => {
  const { enterLine, pressCtrl, waitForText, pty } = await startShell();

  enterLine('yes');
  await waitUntil(() => pty.emulator.getFrame().trimmedRowCount > 10_000);
  pressCtrl('c');
  await waitForText(/\[130\] hello \$$/);

  expect(pty.emulator.getBuffer().baseY).toBe(5_000);
});

test('Run reuses the output of cargo build', async () => {
  const { app, files, enterLine, waitForText } = await startShell();
  enterLine('cargo build');
  await waitForText(/Finished[^]*\$$/);

  const { text } = await createRunDriver(app, files.project).runToEnd();

  expect(text).toContain('Hello, world!');
  expect(text).not.toContain('Compiling');
});

test('cargo build reuses the output of Run', async () => {
  const { app, files, enterLine, waitForText } = await startShell();
  await createRunDriver(app, files.project).runToEnd();

  enterLine('cargo build');

  expect(await waitForText(/Finished/)).not.toContain('Compiling');
});

test('edits a file in nano', async () => {
  const { enterLine, pressCtrl, waitForText, files } = await startShell();

  enterLine('nano note.txt');
  await waitForText(/\^X Exit/);
  enterLine('grüße 日本');
  pressCtrl('s');
  await waitForText(/Wrote/);

  expect(await files.readText('note.txt')).toMatch(/^grüße 日本\n/);
});

test('pages in less on the alternate screen, and restores the shell after it', async () => {
  const { enterLine, waitForText, pty } = await startShell();

  enterLine('seq 500 | less');
  await waitForText(/^1\n2\n/);
  pty.sendKeys([{ key: 'ArrowDown' }]);
  await waitForText(/^2\n3\n/);
  pty.sendKeys([{ key: 'q' }]);

  expect(await waitForText(/\nhello \$$/)).toMatch(/seq 500 \| less\nhello \$$/);
});

test('tells programs the new size after a resize', async () => {
  const { app, enterLine, waitForText } = await startShell();

  app.stores.terminal.getState().resizeSessions({ columnCount: 90, rowCount: 12 });
  enterLine('stty size');

  expect(await waitForText(/\d+ \d+\n/)).toContain('12 90');
});

test('runs pasted lines only after Enter', async () => {
  const { pty, enterLine, waitForText } = await startShell();

  pty.pasteText('echo one\necho two');
  enterLine('');

  expect(await waitForText(/\ntwo\n/)).toContain('echo one\necho two\none\ntwo');
});

test('holds the foreground service for a command, which its Stop action interrupts', async () => {
  const { device, enterLine, waitForText } = await startShell();

  enterLine("bash -c 'echo started; sleep 600'");
  await waitForText(/\nstarted/);
  await waitUntil(() => device.state.notificationText !== null);
  device.emitStopRequest();
  await waitUntil(() => device.state.notificationText === null);

  expect(await waitForText(/\$$/)).toContain('[130]');
});

test("ends a pager and a background job after the notification's Stop", async () => {
  const { device, enterLine, waitForText } = await startShell();
  enterLine('sleep 600 & less Cargo.toml');
  await waitForText(/\(END\)/);

  device.emitStopRequest();
  await waitUntil(() => device.state.notificationText === null);

  expect(await waitForText(/exited/)).toContain('[process exited 137]');
});

test("counts the CPU time of a shell's background job", async () => {
  const { app, enterLine } = await startShell();
  const { fileSystem, processRunner } = app.system;
  const measureCpuTimeMs = async () =>
    sumBy(await listProcesses(fileSystem, processRunner.listPids()), (item) => item.cpuTimeMs);

  enterLine('yes > /dev/null &');

  await expect(waitUntil(async () => (await measureCpuTimeMs()) > 500)).resolves.toBeUndefined();
});

test('releases the foreground service when the background jobs end at an idle prompt', async () => {
  const { device, enterLine, waitForText } = await startShell();
  enterLine('sleep 600 & sleep 600 &');
  const text = await waitForText(/\[2\] \d+\nhello \$$/);
  await waitUntil(() => device.state.notificationText !== null);

  for (const [, pid] of text.matchAll(/\[\d\] (\d+)/g)) process.kill(Number(pid), 'SIGKILL');

  await expect(waitUntil(() => device.state.notificationText === null)).resolves.toBeUndefined();
});

test.each([
  ['foreground', "bash -c 'echo pid=$$; exec sleep 600'"],
  ['background', 'sleep 600 & echo pid=$!'],
])('ends a %s job when its session closes', async (_kind, commandLine) => {
  const { app, id, enterLine, waitForText } = await startShell();
  enterLine(commandLine);
  const pid = Number(/pid=(\d+)/.exec(await waitForText(/pid=\d+/))![1]);

  app.stores.terminal.getState().closeSession(id);

  await expect(waitUntil(() => !isProcessAlive(pid), 20_000)).resolves.toBeUndefined();
});

describe('a suspended job', () => {
  async function suspendJob() {
    const shell = await startShell();
    shell.enterLine('sh -c "echo $((6 * 7)); exec sleep 600"');
    await shell.waitForText(/42$/);
    shell.pressCtrl('z');
    await shell.waitForText(/Stopped[^]*hello \$$/);
    return shell;
  }

  test('is not killed without a confirmation', async () => {
    const { app, getSession } = await suspendJob();

    const [, dialog] = await Promise.all([
      app.stores.terminal.getState().requestCloseSession(getSession()),
      respondToDialog(app, null),
    ]);

    expect(dialog.message).toContain('suspended');
    expect(getSession().state).toBe('running');
  });

  test('does not make its session busy', async () => {
    const { getSession } = await suspendJob();

    expect(getSession().isBusy).toBe(false);
  });
});
