import type { RunConfiguration } from '@/lib/cargo/runConfiguration';

import { waitUntil } from '../waitUntil';
import type { ProjectShape } from './defineAgreementTests';
import type { ProblemsSession } from './problemsSession';
import {
  createLibraryFiles,
  EMPTY_MAIN,
  formatDemoManifest,
  formatMain,
  INVALID_FUNCTION,
} from './sources';

/** Changes Run target, and resolves when the analysis uses the new configuration. */
async function configureRun(
  { stores, project }: ProblemsSession,
  changes: Partial<RunConfiguration>,
) {
  const oldProject = stores.languageServer.getState().project;
  await stores.runTargets.getState().updateConfiguration(project.id, changes);
  await waitUntil(() => ![null, oldProject].includes(stores.languageServer.getState().project));
}

/** Projects whose problems depend on Run target. */
export const CONFIGURATION_SHAPES: ProjectShape[] = [
  {
    name: 'an error behind a feature that Run turns on',
    files: {
      'Cargo.toml': formatDemoManifest('[features]\nextra = []'),
      'src/main.rs': `${EMPTY_MAIN}#[cfg(feature = "extra")] ${INVALID_FUNCTION}`,
    },
    changeProject: (session) => configureRun(session, { features: ['extra'] }),
    cargoArgs: ['--features', 'extra'],
    expected: ['src/main.rs:2 E0308'],
  },
  {
    name: 'an error in the chosen binary, which has required-features',
    files: {
      'Cargo.toml': formatDemoManifest(
        '[features]\ncli = []\n[[bin]]\nname = "tool"\nrequired-features = ["cli"]',
      ),
      'src/bin/tool.rs': formatMain('"a"'),
    },
    changeProject: (session) => configureRun(session, { target: { kind: 'bin', name: 'tool' } }),
    cargoArgs: ['--features', 'cli'],
    expected: ['src/bin/tool.rs:1 E0308'],
  },
  {
    name: 'a variable of Run that env! reads',
    files: { 'src/main.rs': 'fn main() { print!(env!("GREETING")); }' },
    changeProject: (session) => configureRun(session, { environmentText: 'GREETING=hi' }),
    cargoEnvironment: { GREETING: 'hi' },
    expected: [],
  },
  {
    name: 'a broken crate behind default features that Run turns off',
    files: {
      'Cargo.toml': formatDemoManifest(
        '[features]\ndefault = ["geo"]\n[dependencies]\ngeo = { path = "geo", optional = true }',
      ),
      ...createLibraryFiles('geo', 'geo', INVALID_FUNCTION),
    },
    changeProject: (session) => configureRun(session, { usesDefaultFeatures: false }),
    cargoArgs: ['--no-default-features'],
    expected: [],
  },
  {
    name: 'an error in code that only the release profile compiles',
    files: { 'src/main.rs': `${EMPTY_MAIN}#[cfg(not(debug_assertions))] ${INVALID_FUNCTION}` },
    changeProject: (session) => configureRun(session, { profile: 'release' }),
    cargoArgs: ['--release'],
    expected: ['src/main.rs:2 E0308'],
  },
];
