import { MISSING_ENTRY_POINT_MESSAGE } from '@/lib/gui/androidFailures';

import { formatManifest } from '../support/loopbackRegistry';
import { createRunFixture } from '../support/runs';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

/** The dependency's name makes this a GUI project, and being empty it compiles at once. */
const GUI_PROJECT_FILES = {
  'Cargo.toml': formatManifest('hello', '[dependencies]\nwinit = { path = "winit" }'),
  'winit/Cargo.toml': formatManifest('winit'),
  'winit/src/lib.rs': '',
};

/** `statement` is reachable from the entry point. `close_range` is new in Android 14. */
function formatLibrary(statement: string) {
  return `
unsafe extern "C" { safe fn close_range(first: u32, last: u32, flags: i32) -> i32; }
pub fn close_files() { close_range(3, 9, 0); }
#[unsafe(no_mangle)] extern "C" fn ANativeActivity_onCreate() {}
#[unsafe(no_mangle)] fn android_main() { ${statement} }`;
}

async function runGuiProject(files: Record<string, string>) {
  const services = await createSandboxServices();
  jest.spyOn(services.packaging, 'runPreview').mockResolvedValue(0);
  const { runToEnd } = await createRunFixture(services, { ...GUI_PROJECT_FILES, ...files });
  return runToEnd();
}

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

test.each([
  ['no library', {}],
  ['a library without an activity', { 'src/lib.rs': '' }],
  [
    'an activity without android_main',
    { 'src/lib.rs': '#[unsafe(no_mangle)] extern "C" fn ANativeActivity_onCreate() {}' },
  ],
])('a GUI project with %s is told what to add', async (_description, files) => {
  expect(await runGuiProject(files)).toMatchObject({
    state: 'failed',
    failure: { message: MISSING_ENTRY_POINT_MESSAGE },
  });
});

test('a call of a function that Android 11 lacks fails the build with its name', async () => {
  expect(await runGuiProject({ 'src/lib.rs': formatLibrary('close_files();') })).toMatchObject({
    state: 'failed',
    failure: { message: expect.stringContaining('“close_range”, which Android 11 does not have') },
  });
});

test('an unreachable call of a function that Android 11 lacks is accepted', async () => {
  expect(await runGuiProject({ 'src/lib.rs': formatLibrary('') })).toMatchObject({
    state: 'succeeded',
  });
});
