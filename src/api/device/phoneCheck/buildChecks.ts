import { formatTestManifest, writeTestPackage } from '../../toolchain/testPackage';
import { runInStagingDirectory } from '../../workspace/staging';
import { assertCommandOutput, type PhoneCheck, REINSTALL_HINT } from './PhoneCheck';

/** Far above the few seconds that each build takes. */
const TIMEOUT_MS = 120_000;

const EXPECTED_OUTPUT = 'check passed';

const MACRO_SOURCE = `#[proc_macro]
pub fn message(_input: proc_macro::TokenStream) -> proc_macro::TokenStream {
    r#""${EXPECTED_OUTPUT}""#.parse().unwrap()
}`;

const FILE_LOCK_SOURCE = `use std::fs::{File, TryLockError};

fn main() {
    let holder = File::create("lock").unwrap();
    let contender = File::open("lock").unwrap();
    holder.lock().unwrap();
    let result = contender.try_lock();
    assert!(matches!(result, Err(TryLockError::WouldBlock)), "Lock is not exclusive: result={result:?}");
    drop(holder);
    contender.try_lock().unwrap();
    println!("${EXPECTED_OUTPUT}");
}`;

/** The check passes when the package of `files` prints `EXPECTED_OUTPUT`. */
function createBuildCheck(
  title: string,
  fixHint: string,
  files: Record<string, string>,
): PhoneCheck {
  return {
    title,
    fixHint,
    timeoutMs: TIMEOUT_MS,
    runCheck: (system, abortSignal) =>
      runInStagingDirectory(system, async (cwd) => {
        await writeTestPackage(system.fileSystem, cwd, files);
        // Cargo's errors quote the user's configuration, which can hold a token.
        const env = { CARGO_HOME: `${cwd}/cargo-home` };
        const args = ['run', '--offline', '--quiet'];
        const command = { program: 'cargo', args, cwd, env, abortSignal };
        const result = await system.processRunner.runCommand(command);
        assertCommandOutput(command, result, EXPECTED_OUTPUT);
      }),
  };
}

export const COMPILE_CHECK = createBuildCheck(
  'Compile and run',
  `No project can be built. ${REINSTALL_HINT}`,
  { 'src/main.rs': `fn main() { println!("${EXPECTED_OUTPUT}"); }` },
);

export const BUILD_SCRIPT_CHECK = createBuildCheck(
  'Run a build script',
  `Crates with a build.rs cannot be built. ${REINSTALL_HINT}`,
  {
    'build.rs': `fn main() { println!("cargo::rustc-env=MESSAGE=${EXPECTED_OUTPUT}"); }`,
    'src/main.rs': 'fn main() { println!(env!("MESSAGE")); }',
  },
);

export const PROC_MACRO_CHECK = createBuildCheck(
  'Load a procedural macro',
  `Crates that use macros such as serde’s cannot be built. ${REINSTALL_HINT}`,
  {
    'Cargo.toml': formatTestManifest(
      'check',
      '[workspace]\n[dependencies]\nmacros.path = "macros"',
    ),
    'src/main.rs': 'fn main() { println!("{}", macros::message!()); }',
    'macros/Cargo.toml': formatTestManifest('macros', '[lib]\nproc-macro = true'),
    'macros/src/lib.rs': MACRO_SOURCE,
  },
);

export const FILE_LOCK_CHECK = createBuildCheck(
  'Lock a file',
  'Two builds at once can damage each other’s output. Turn off “Build after saving” in Settings, run one cargo command at a time, and send the report to the developers.',
  { 'src/main.rs': FILE_LOCK_SOURCE },
);
