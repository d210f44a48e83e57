import { chmodSync, rmSync, truncateSync } from 'node:fs';

import { commitAllFiles } from '../git/hostGit';
import type { ProjectShape } from './defineAgreementTests';
import {
  EMPTY_MAIN,
  formatDemoManifest,
  formatMain,
  INVALID_FUNCTION,
  MODULE_PROJECT_FILES,
  VALID_FUNCTION,
} from './sources';

const INVALID_MAIN = formatMain('"a"');

function formatCommandScript(program: string, args: string[]) {
  const command = `std::process::Command::new("${program}").args(${JSON.stringify(args)})`;
  return `fn main() { assert!(${command}.output().unwrap().status.success()); }\n`;
}

const GENERATOR_SCRIPT = `fn main() {
    println!("cargo::rerun-if-changed=value.txt");
    std::fs::copy("value.txt", std::env::var("OUT_DIR").unwrap() + "/value.rs").unwrap();
}
`;

/** Projects of one package. */
export const PACKAGE_SHAPES: ProjectShape[] = [
  {
    name: 'a build script that runs git',
    files: { 'build.rs': formatCommandScript('git', ['rev-parse', 'HEAD']) },
    prepareProject: ({ directory }) => commitAllFiles(directory, 'Initial commit'),
    unsavedTexts: { 'src/main.rs': INVALID_MAIN },
    expected: ['src/main.rs:1 E0308'],
    isInSandboxSample: true,
  },
  {
    name: 'a build script that runs a shell script of the project',
    files: { 'build.rs': formatCommandScript('./run.sh', ['a']), 'run.sh': '#!/bin/sh\nexit 1\n' },
    prepareProject: ({ directory }) => chmodSync(`${directory}/run.sh`, 0o755),
    unsavedTexts: { 'run.sh': '#!/bin/sh\n', 'src/main.rs': INVALID_MAIN },
    expected: ['src/main.rs:1 E0308'],
    isInSandboxSample: true,
  },
  {
    name: 'an error in an unsaved build script',
    files: { 'build.rs': EMPTY_MAIN },
    unsavedTexts: { 'build.rs': INVALID_MAIN },
    expected: ['build.rs:1 E0308'],
  },
  {
    name: 'a variable that an unsaved build script sets',
    files: { 'build.rs': EMPTY_MAIN, 'src/main.rs': 'fn main() { print!(env!("WORD")); }' },
    unsavedTexts: { 'build.rs': 'fn main() { println!("cargo::rustc-env=WORD=hi"); }' },
    expected: [],
  },
  {
    name: 'code that is generated from unsaved data',
    files: {
      'build.rs': GENERATOR_SCRIPT,
      'value.txt': 'const VALUE: i32 = 1;',
      'src/main.rs': formatMain('VALUE', 'include!(concat!(env!("OUT_DIR"), "/value.rs"));'),
    },
    unsavedTexts: { 'value.txt': 'const VALUE: bool = true;' },
    expected: ['src/main.rs:1 E0308'],
  },
  {
    name: 'a module that an edited build script writes into src',
    files: {
      'build.rs': 'fn main() { std::fs::copy("value.txt", "src/value.rs").unwrap(); }',
      'value.txt': VALID_FUNCTION,
    },
    unsavedTexts: {
      'build.rs': 'fn main() {\nlet size = std::fs::copy("value.txt", "src/value.rs").unwrap(); }',
      'src/main.rs': formatMain('value::get_value(1)', 'mod value;'),
    },
    expected: ['build.rs:2 warning', 'src/main.rs:1 E0061'],
    isInSandboxSample: true,
  },
  {
    name: 'an edit of the target of a symlinked module',
    files: { 'src/main.rs': MODULE_PROJECT_FILES['src/main.rs'], 'shared/a.rs': VALID_FUNCTION },
    prepareProject: ({ createSymlink }) => createSymlink('src/value.rs', '../shared/a.rs'),
    unsavedTexts: { 'shared/a.rs': INVALID_FUNCTION },
    expected: ['src/value.rs:1 E0308'],
    isInSandboxSample: true,
  },
  {
    name: 'an edit of a module through a symlinked directory',
    files: MODULE_PROJECT_FILES,
    prepareProject: ({ createSymlink }) => createSymlink('link', 'src'),
    unsavedTexts: { 'link/value.rs': INVALID_FUNCTION },
    expected: ['src/value.rs:1 E0308'],
  },
  {
    name: 'an open CRLF file that include_bytes! reads',
    files: { 'src/data.txt': 'a\r\n' },
    prepareProject: ({ openFile }) => openFile('src/data.txt'),
    unsavedTexts: { 'src/main.rs': 'fn main() { let _: &[u8; 3] = include_bytes!("data.txt"); }' },
    expected: [],
  },
  {
    name: 'an edited file with CRLF and a BOM that include_bytes! reads',
    files: {
      'src/data.txt': '\uFEFFa\r\n',
      'src/main.rs': 'fn main() { let _: &[u8; 9] = include_bytes!("data.txt"); }',
    },
    unsavedTexts: { 'src/data.txt': 'a\nb\n' },
    expected: [],
  },
  {
    name: 'a discarded error',
    unsavedTexts: { 'src/main.rs': INVALID_MAIN },
    changeProject: ({ discardText }) => discardText('src/main.rs'),
    expected: [],
  },
  {
    name: 'a discarded fix',
    files: { 'src/main.rs': INVALID_MAIN },
    unsavedTexts: { 'src/main.rs': EMPTY_MAIN },
    changeProject: ({ discardText }) => discardText('src/main.rs'),
    expected: ['src/main.rs:1 E0308'],
    isInSandboxSample: true,
  },
  {
    name: 'a module that an older file replaces',
    files: { ...MODULE_PROJECT_FILES, 'src/old.rs': INVALID_FUNCTION },
    async changeProject({ directory, renamePath }) {
      rmSync(`${directory}/src/value.rs`);
      await renamePath('src/old.rs', 'src/value.rs');
    },
    expected: ['src/value.rs:1 E0308'],
  },
  {
    name: 'a renamed module with unsaved text',
    files: { 'src/main.rs': MODULE_PROJECT_FILES['src/main.rs'], 'src/old.rs': VALID_FUNCTION },
    unsavedTexts: { 'src/old.rs': INVALID_FUNCTION },
    changeProject: ({ renamePath }) => renamePath('src/old.rs', 'src/value.rs'),
    expected: ['src/value.rs:1 E0308'],
  },
  {
    name: 'unsaved text after the cache was cleared',
    unsavedTexts: { 'src/main.rs': INVALID_MAIN },
    async changeProject({ system, stores }) {
      await system.fileSystem.deletePath(system.directories.projectCache);
      await stores.openFiles.getState().checkDiskChanges();
    },
    expected: ['src/main.rs:1 E0308'],
  },
  {
    name: 'a test, an example and code under cfg(test)',
    files: { 'tests/a.rs': '', 'examples/b.rs': EMPTY_MAIN },
    unsavedTexts: {
      'tests/a.rs': INVALID_FUNCTION,
      'examples/b.rs': INVALID_MAIN,
      'src/main.rs': `${EMPTY_MAIN}#[cfg(test)] ${INVALID_FUNCTION}`,
    },
    expected: ['examples/b.rs:1 E0308', 'src/main.rs:2 E0308', 'tests/a.rs:1 E0308'],
  },
  {
    name: 'a program at a path with spaces and emoji, outside src',
    files: {
      'Cargo.toml': formatDemoManifest('[[bin]]\nname = "demo"\npath = "my code/🦀.rs"'),
      'my code/🦀.rs': EMPTY_MAIN,
    },
    unsavedTexts: { 'my code/🦀.rs': INVALID_MAIN },
    expected: ['my code/🦀.rs:1 E0308'],
  },
  {
    name: 'a file that is included by its absolute path',
    files: {
      'src/main.rs': formatMain(
        'get_value()',
        'include!(concat!(env!("CARGO_MANIFEST_DIR"), "/a.in"));',
      ),
      'a.in': VALID_FUNCTION,
    },
    unsavedTexts: { 'a.in': INVALID_FUNCTION },
    expected: ['a.in:1 E0308'],
  },
  {
    name: 'a lint that an unsaved manifest denies',
    files: { 'src/main.rs': 'fn main() { let unused = 1; }' },
    unsavedTexts: { 'Cargo.toml': formatDemoManifest('[lints.rust]\nunused = "deny"') },
    expected: ['src/main.rs:1 error'],
  },
  {
    name: 'flags in an unsaved cargo configuration',
    files: { '.cargo/config.toml': '', 'src/main.rs': 'fn main() { let unused = 1; }' },
    unsavedTexts: { '.cargo/config.toml': 'build.rustflags = ["-Dunused"]\nterm.quiet = true' },
    expected: ['src/main.rs:1 error'],
  },
  {
    name: 'a project with a 300 MB asset',
    files: { 'video.mp4': '' },
    prepareProject: ({ directory }) => truncateSync(`${directory}/video.mp4`, 300 * 1024 * 1024),
    unsavedTexts: { 'src/main.rs': INVALID_MAIN },
    expected: ['src/main.rs:1 E0308'],
  },
];
