import { chmodSync, readdirSync } from 'node:fs';

import { DocumentFormattingRequest } from 'vscode-languageserver-protocol';

import { describeLocalWork } from '@/stores/git/describeLocalWork';
import { selectActiveProject } from '@/stores/projects/ProjectsState';
import type { AppRuntime } from '@/stores/startApp';
import { DEMO_FILES } from '@tests/support/demoProject';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { importPath } from '@tests/support/git/transfers';
import { writeFiles } from '@tests/support/hostFiles';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { respondToDialog, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

/** Imports a project with four files that each write a marker when a tool executes them. */
async function importMarkerProject() {
  const services = await createTestHostServices();
  const markerDirectory = `${(await services.toolchain.getLayout()).dataDirectory}/markers`;
  await services.fileSystem.createDirectory(markerDirectory);
  const sourceDirectory = await createTemporaryDirectory();
  runHostGit(sourceDirectory, 'init');
  commitAllFiles(sourceDirectory, 'Initial commit', {
    ...DEMO_FILES,
    'build.rs': `fn main() { std::fs::write("${markerDirectory}/build-script", "").unwrap(); }`,
    '.cargo/config.toml': 'build.rustc-workspace-wrapper = "./wrapper.sh"',
    'wrapper.sh': `#!/bin/sh\ntouch ${markerDirectory}/cargo-config\nexec "$@"\n`,
    'rust-analyzer.toml': `[rustfmt]\noverrideCommand = ["tee", "${markerDirectory}/rust-analyzer"]`,
  });
  chmodSync(`${sourceDirectory}/wrapper.sh`, 0o755);
  runHostGit(
    sourceDirectory,
    'config',
    'core.fsmonitor',
    `touch ${markerDirectory}/git-config; false`,
  );

  const spawn = jest.spyOn(services.process, 'spawn');
  const app = await startTestApp(services);
  const project = (await importPath(app, sourceDirectory))!;
  return {
    app,
    project,
    markerDirectory,
    listMarkers: () => readdirSync(markerDirectory),
    listPrograms: () => spawn.mock.calls.map(([program]) => program),
  };
}

/** Does what each screen does, and declines every request for trust. */
async function visitEveryFeature({ stores, system }: AppRuntime) {
  const project = selectActiveProject(stores.projects.getState())!;
  const openFiles = stores.openFiles.getState();
  stores.feedback.subscribe(({ dialogs }) => dialogs[0]?.submitChoice(null));

  await stores.projects.getState().refreshProjects();
  const fileId = (await openFiles.openFile(`${system.directories.workspace}/demo/src/main.rs`))!;
  stores.session.getState().reportScreenChange({ isEditor: true });
  openFiles.dispatchTransaction(fileId, { changes: { from: 0, insert: '// Edit\n' } });
  await openFiles.saveFile(fileId);
  await stores.git.getState().refreshStatus();
  await stores.git.getState().refreshDetails();
  await stores.remote.getState().sharePatch();
  await describeLocalWork(system, stores.openFiles, project);
  await stores.dependencies.getState().fetchDependencies(project);
  await stores.runTargets.getState().runProject(project);
  await stores.terminal.getState().startSession(project);
  await stores.exports.getState().shareProject(project);
}

/** rust-analyzer runs the command in `rust-analyzer.toml` when it is asked to format. */
async function requestServerFormatting({ stores, system }: AppRuntime) {
  await waitUntil(() => stores.languageServer.getState().status === 'ready');
  const client = stores.languageServer.getState().client!;
  await client.sendRequest(DocumentFormattingRequest.type, {
    textDocument: client.encodeDocument(`${system.directories.workspace}/demo/src/main.rs`),
    options: { tabSize: 4, insertSpaces: true },
  });
}

test('an imported project runs none of its code before it is trusted', async () => {
  const { app, listMarkers, listPrograms } = await importMarkerProject();

  await visitEveryFeature(app);

  expect(listMarkers()).toEqual([]);
  expect(listPrograms()).toEqual(['rg', 'find', 'find', 'bsdtar', 'bsdtar']);
});

test('Format does not run a toolchain that the project names', async () => {
  const { app, markerDirectory, listMarkers } = await importMarkerProject();
  const directory = `${app.system.directories.workspace}/demo`;
  writeFiles(directory, {
    'rust-toolchain.toml': `toolchain.path = "${directory}"`,
    'bin/rustfmt': `#!/bin/sh\ntouch ${markerDirectory}/rust-toolchain\n`,
  });
  chmodSync(`${directory}/bin/rustfmt`, 0o755);
  const { openFile, formatFile } = app.stores.openFiles.getState();

  await formatFile((await openFile(`${directory}/src/main.rs`))!);

  expect(listMarkers()).toEqual([]);
});

test('the same project writes every marker once it is trusted', async () => {
  const { app, project, listMarkers } = await importMarkerProject();
  await Promise.all([
    app.stores.projects.getState().requestTrust(project.id),
    respondToDialog(app, 'confirm'),
  ]);

  await visitEveryFeature(app);
  await requestServerFormatting(app);

  await waitUntil(() => listMarkers().length === 4);
  expect(listMarkers()).toEqual(['build-script', 'cargo-config', 'git-config', 'rust-analyzer']);
});
