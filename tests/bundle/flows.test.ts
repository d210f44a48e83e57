import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { THEMES } from '@/theme/themes';

import { getWindowRect } from './fabric/geometry';
import { type App, launchApp } from './support/App';
import { createPhone, getProjectPath } from './support/Phone';
import { preparePhoneForEachTest } from './support/preparedPhone';
import { listTexts } from './support/queries';
import {
  createProject,
  expectText,
  openAnalyzedEditor,
  openTab,
  runEditorCommand,
} from './support/steps';
import { waitFor } from './support/waitFor';

const getPhone = preparePhoneForEachTest();

async function typeNewLine(text: string) {
  const app = await launchApp(getPhone());
  await openAnalyzedEditor(app);
  await app.tapText('//');
  await app.pressKey('End');
  await app.pressKey('Backspace');
  await app.pressKey('Backspace');
  await app.typeText(text);
  return app;
}

async function expectSavedSource(app: App, expectedText: string) {
  const path = getProjectPath(getPhone(), 'hello/src/main.rs');
  await waitFor(app, async () => expect(await readFile(path, 'utf8')).toContain(expectedText));
}

/** Native code gets a color as a signed ARGB integer. */
async function expectTextColor(app: App, text: string, expectedColor: string) {
  const { props } = await app.findText(text);
  expect(props.color).toBe(Number(expectedColor.replace('#', '0xff')) | 0);
}

test('the first start sets up the tools, and a new project runs', async () => {
  const app = await launchApp(await createPhone());
  await expectText(app, 'No projects yet');

  await createProject(app, 'first');
  await expectText(app, 'fn main() {');

  await app.tapControl('Run');
  await expectText(app, 'Success');
  await expectText(app, 'Hello, world!');
});

test('typed text shows in the editor, and Save writes it to the file', async () => {
  const app = await typeNewLine('let café = "🦀";');
  await expectText(app, '🦀');

  await app.tapControl('Save');

  await expectSavedSource(app, '    let café = "🦀";\n');
});

test('a typed error gets a marker, and Problems lists it', async () => {
  const app = await typeNewLine('let y: i32 = "a";');
  await app.findLabel('Error on line 3');

  await app.tapControl('Problems');

  await expectText(app, /mismatched types|expected i32/);
});

test('a tapped completion is inserted', async () => {
  const app = await typeNewLine('name.capa');

  await app.tapControl('capacity()', 'menuitem');

  await expectText(app, 'name.capacity()');
});

test('Run builds unsaved text and shows its output', async () => {
  const app = await typeNewLine('println!("{}", 6 * 7);');

  await app.tapControl('Run');

  await expectText(app, /^42$/m);
  await expectText(app, 'Success');
});

test('a search result opens its file', async () => {
  const app = await launchApp(getPhone());
  await runEditorCommand(app, 'Search project');

  await app.fillField('Search text', 'edition');
  await app.tapControl(/^Cargo.toml, line 4/);

  await expectText(app, '[package]');
});

test('a drag to the left closes the file tree', async () => {
  const app = await launchApp(getPhone());
  await openTab(app, 'Editor');
  await app.tapControl('Files');
  const row = await app.findControl('Cargo.toml');
  await waitFor(app, () => expect(getWindowRect(row).x).toBe(0));

  app.gestureHandlers.recognizeDrag(row, -100);

  await waitFor(app, () => expect(listTexts(app.surface.root)).not.toContain('Cargo.toml'));
});

test('the terminal runs a command in the project', async () => {
  const app = await launchApp(getPhone());
  await openTab(app, 'Terminal');
  await app.tapText('hello $');

  await app.typeText('ls src\n');

  await expectText(app, 'main.rs');
});

test('the terminal unpacks a build tool on its first use', async () => {
  const app = await launchApp(getPhone());
  await openTab(app, 'Terminal');
  await app.tapText('hello $');

  await app.typeText("perl -le 'print uc q(unpacked)'\n");

  await expectText(app, 'UNPACKED');
});

test('a commit reaches the repository', async () => {
  const app = await launchApp(getPhone());
  await openTab(app, 'Git');

  await app.fillField('Commit message', 'Add a name');
  await app.tapControl(/^Commit \d+ files?$/);
  await app.fillField('Name', 'Ferris');
  await app.fillField('Email', 'ferris@example.com');
  await app.tapControl('Commit');

  await expectText(app, 'No uncommitted changes');
  const cwd = getProjectPath(getPhone(), 'hello');
  const log = execFileSync('git', ['log', '-1', '--format=%an: %s'], { cwd, encoding: 'utf8' });
  expect(log).toBe('Ferris: Add a name\n');
});

test('a theme applies at once, and again after a relaunch', async () => {
  const expectedColor = THEMES.tide.dark.colors.foreground;
  const app = await launchApp(getPhone());
  await openTab(app, 'Settings');

  await app.tapControl('Tide', 'radio');
  await app.tapControl('Dark', 'radio');
  await waitFor(app, () => expectTextColor(app, 'Mode', expectedColor));
  await waitFor(app, () => expect([...getPhone().records.values()].join()).toContain('"dark"'));

  await app.killProcess();
  const relaunchedApp = await launchApp(getPhone());
  await openTab(relaunchedApp, 'Settings');
  await expectTextColor(relaunchedApp, 'Mode', expectedColor);
});

test('typed text survives the death of the app in the background', async () => {
  const app = await typeNewLine('let unsaved = 1;');

  app.engine.emitDeviceEvent('appStateDidChange', { app_state: 'background' });
  await expectSavedSource(app, 'let unsaved = 1;');
  await app.killProcess();

  const relaunchedApp = await launchApp(getPhone());
  await openTab(relaunchedApp, 'Editor');
  await expectText(relaunchedApp, 'let unsaved = 1;');
});
