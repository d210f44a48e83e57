import { commitAllFiles, runHostGit } from '../git/hostGit';
import { writeFiles } from '../hostFiles';
import { formatManifest, GREETING_PROJECT_FILES, startLoopbackRegistry } from '../loopbackRegistry';
import type { ProjectShape } from './defineAgreementTests';
import {
  createLibraryFiles,
  formatDemoManifest,
  formatMacro,
  formatMain,
  INVALID_FUNCTION,
  MACRO_PROJECT_FILES,
} from './sources';

const GLOB_MANIFEST = formatDemoManifest('[workspace]\nmembers = ["crates/*"]');

function formatDependentManifest(geoPath: string) {
  return formatDemoManifest(`[dependencies]\ngeo.path = "${geoPath}"`);
}

/** Projects of several packages, or with dependencies. */
export const WORKSPACE_SHAPES: ProjectShape[] = [
  {
    name: 'a path dependency that is created beside the project',
    async changeProject({ runCargo, setText }) {
      await runCargo(['new', '--lib', '../geo']);
      await setText(formatDependentManifest('../geo'), 'Cargo.toml');
      await setText(formatMain('geo::add(1, 2)'));
    },
    expected: ['src/main.rs:1 E0308'],
    isInSandboxSample: true,
  },
  {
    name: 'a path dependency in the home directory',
    files: {
      'Cargo.toml': formatDependentManifest('../../home/util'),
      'src/main.rs': formatMain('geo::get_value(1)'),
    },
    prepareProject: ({ directory }) =>
      writeFiles(directory, createLibraryFiles('../../home/util', 'geo')),
    expected: ['src/main.rs:1 E0061'],
  },
  {
    name: 'an error in a path dependency outside the project',
    files: { 'Cargo.toml': formatDependentManifest('../geo') },
    prepareProject: ({ directory }) =>
      writeFiles(directory, createLibraryFiles('../geo', 'geo', INVALID_FUNCTION)),
    expected: ['../geo/src/lib.rs:1 E0308'],
  },
  {
    name: 'a renamed member of crates/*',
    files: {
      'Cargo.toml': GLOB_MANIFEST,
      ...createLibraryFiles('crates/a', 'a', INVALID_FUNCTION),
    },
    changeProject: ({ renamePath }) => renamePath('crates/a', 'crates/b'),
    expected: ['crates/b/src/lib.rs:1 E0308'],
  },
  {
    name: 'a branch without a member of crates/*',
    files: {
      'Cargo.toml': GLOB_MANIFEST,
      ...createLibraryFiles('crates/a', 'a', INVALID_FUNCTION),
    },
    prepareProject({ directory }) {
      commitAllFiles(directory, 'Add a');
      runHostGit(directory, 'branch', 'without-b');
      commitAllFiles(directory, 'Add b', createLibraryFiles('crates/b', 'b', INVALID_FUNCTION));
    },
    changeProject: ({ stores }) => stores.branches.getState().switchBranch('without-b'),
    expected: ['crates/a/src/lib.rs:1 E0308'],
  },
  {
    name: 'a virtual workspace in which an edit breaks another member',
    files: {
      'Cargo.toml': '[workspace]\nresolver = "3"\nmembers = ["a", "b"]',
      ...createLibraryFiles('a', 'a'),
      'b/Cargo.toml': formatManifest('b', '[dependencies]\na.path = "../a"'),
      'b/src/main.rs': formatMain('a::get_value()'),
    },
    unsavedTexts: { 'a/src/lib.rs': 'fn get_value() {}' },
    expected: ['a/src/lib.rs:1 warning', 'b/src/main.rs:1 E0308', 'b/src/main.rs:1 E0603'],
  },
  {
    name: 'an excluded member with an error',
    files: {
      'Cargo.toml': formatDemoManifest('[workspace]\nexclude = ["old"]'),
      ...createLibraryFiles('old', 'old'),
    },
    unsavedTexts: { 'old/src/lib.rs': INVALID_FUNCTION },
    expected: [],
  },
  {
    name: 'an unsaved procedural macro',
    files: MACRO_PROJECT_FILES,
    unsavedTexts: { 'macros/src/lib.rs': formatMacro('"true".parse().unwrap()') },
    expected: ['src/main.rs:1 E0308'],
    isInSandboxSample: true,
  },
  {
    name: 'an error in the expansion of a macro of another package',
    files: {
      'Cargo.toml': formatDependentManifest('geo'),
      ...createLibraryFiles('geo', 'geo', '\n#[macro_export] macro_rules! value { () => { "a" } }'),
    },
    unsavedTexts: { 'src/main.rs': formatMain('geo::value!()') },
    expected: ['src/main.rs:1 E0308'],
  },
  {
    name: 'an error in the expansion of a macro of the library',
    files: { 'src/lib.rs': '\n#[macro_export] macro_rules! value { () => { "a" } }' },
    unsavedTexts: { 'src/main.rs': formatMain('demo::value!()') },
    expected: ['src/main.rs:1 E0308'],
  },
  {
    name: 'a crate of a registry',
    files: GREETING_PROJECT_FILES,
    async prepareProject({ system, runCargo }) {
      await startLoopbackRegistry(system);
      await runCargo(['fetch']);
    },
    unsavedTexts: { 'src/main.rs': 'fn main() { assert_eq!(greeting::prepare_greeting(), 1); }' },
    expected: ['src/main.rs:1 E0308'],
  },
];
