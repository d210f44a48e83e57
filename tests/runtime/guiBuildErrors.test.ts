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

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

test.each([
  ['no library', {}],
  ['a library without an activity', { 'src/lib.rs': '' }],
  [
    'an activity without android_main',
    { 'src/lib.rs': '#[unsafe(no_mangle)] extern "C" fn ANativeActivity_onCreate() {}' },
  ],
])('a GUI project with %s is told what to add', async (_description, files) => {
  const { runToEnd } = await createRunFixture(await createSandboxServices(), {
    ...GUI_PROJECT_FILES,
    ...files,
  });

  expect(await runToEnd()).toMatchObject({
    state: 'failed',
    failure: { message: MISSING_ENTRY_POINT_MESSAGE },
  });
});
