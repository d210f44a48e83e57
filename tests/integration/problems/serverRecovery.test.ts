import { existsSync, readdirSync } from 'node:fs';

import { isProcessAlive } from '@tests/support/isProcessAlive';
import { createProblemsSession } from '@tests/support/problems/problemsSession';
import {
  formatDemoManifest,
  formatMacro,
  formatMain,
  MACRO_PROJECT_FILES,
} from '@tests/support/problems/sources';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

const MACRO_PATH = 'macros/src/lib.rs';

/** Creates `<pidDirectory>/<program name>/<pid>`, and never returns. */
function formatEndlessMacro(pidDirectory: string) {
  return formatMacro(`
    let program = std::env::current_exe().unwrap();
    let directory = std::path::Path::new("${pidDirectory}").join(program.file_name().unwrap());
    std::fs::create_dir_all(directory.join(std::process::id().to_string())).unwrap();
    loop { std::thread::park() }`);
}

test.each<{ phase: string; programName: string; files: Record<string, string> }>([
  { phase: 'expands it', programName: 'rust-analyzer-proc-macro-srv', files: {} },
  {
    phase: 'compiles a build script that uses it',
    programName: 'rustc',
    files: {
      'Cargo.toml': formatDemoManifest('[workspace]\n[build-dependencies]\nmacros.path = "macros"'),
      'build.rs': formatMain('macros::value!()'),
      'src/main.rs': formatMain('1'),
    },
  },
])(
  'recovers from an endless macro that is corrected while the server $phase',
  async ({ programName, files }) => {
    const pidDirectory = await createTemporaryDirectory();
    const session = await createProblemsSession(await createTestHostServices(), {
      ...MACRO_PROJECT_FILES,
      ...files,
      [MACRO_PATH]: formatEndlessMacro(pidDirectory),
    });
    await session.stores.settings.getState().updateSettings({ autoSaveDelaySec: 1 });
    session.stores.session.getState().reportScreenChange({ isEditor: true });
    await waitUntil(() => existsSync(`${pidDirectory}/${programName}`));

    await session.setText(MACRO_PROJECT_FILES[MACRO_PATH], MACRO_PATH);

    await waitUntil(
      () => !readdirSync(`${pidDirectory}/${programName}`).map(Number).some(isProcessAlive),
    );
    await session.waitForStatus('ready');
    expect(await session.listProblems()).toEqual([]);
  },
);
