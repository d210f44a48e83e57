const STRING = ' = "$0"';
const ARRAY = ' = ["$0"]';
const TRUE = ' = true';
const FALSE = ' = false';

/** Each key with the snippet that follows it. */
type KeyTable = Record<string, string>;

const PACKAGE_KEYS: KeyTable = {
  name: STRING,
  version: STRING,
  edition: STRING,
  'rust-version': STRING,
  description: STRING,
  authors: ARRAY,
  license: STRING,
  readme: STRING,
  repository: STRING,
  homepage: STRING,
  documentation: STRING,
  keywords: ARRAY,
  categories: ARRAY,
  'default-run': STRING,
  build: STRING,
  links: STRING,
  include: ARRAY,
  exclude: ARRAY,
  publish: FALSE,
};

const TARGET_KEYS: KeyTable = {
  name: STRING,
  path: STRING,
  'crate-type': ARRAY,
  'required-features': ARRAY,
  'proc-macro': TRUE,
  harness: FALSE,
  test: FALSE,
  doctest: FALSE,
  bench: FALSE,
};

const PROFILE_KEYS: KeyTable = {
  'opt-level': ' = ${0:3}',
  debug: TRUE,
  lto: TRUE,
  strip: TRUE,
  panic: ' = "abort"',
  'codegen-units': ' = ${0:1}',
  'debug-assertions': TRUE,
  'overflow-checks': TRUE,
  incremental: FALSE,
  inherits: STRING,
};

export const DEPENDENCY_KEYS: KeyTable = {
  version: STRING,
  features: ARRAY,
  'default-features': FALSE,
  optional: TRUE,
  path: STRING,
  git: STRING,
  branch: STRING,
  tag: STRING,
  rev: STRING,
  package: STRING,
  workspace: TRUE,
};

/** Each pattern matches the dotted path of a table. */
export const KEYS_BY_TABLE: [RegExp, KeyTable][] = [
  [/^(workspace\.)?package$/, PACKAGE_KEYS],
  [/^(lib|bin|example|test|bench)$/, TARGET_KEYS],
  [/^profile\.[^.]+(\.build-override|\.package\.[^.]+)?$/, PROFILE_KEYS],
  [/^workspace$/, { members: ARRAY, 'default-members': ARRAY, exclude: ARRAY, resolver: ' = "3"' }],
  [/^features$/, { default: ARRAY }],
];

export const DEPENDENCY_TABLES = ['dependencies', 'dev-dependencies', 'build-dependencies'];

/** Each pattern matches the part of a header before its last dot. */
export const SUBTABLES_BY_TABLE: [RegExp, string[]][] = [
  [
    /^$/,
    [
      ...DEPENDENCY_TABLES,
      ...['package', 'features', 'lib', 'bin', 'example', 'test', 'bench'],
      ...['profile', 'target', 'workspace', 'lints', 'patch'],
    ],
  ],
  [/^profile$/, ['dev', 'release', 'test', 'bench']],
  [/^workspace$/, ['dependencies', 'package', 'lints']],
  [/^(workspace\.)?lints$/, ['rust', 'clippy']],
  [/^patch$/, ['crates-io']],
  [/^target\.[^.]+$/, DEPENDENCY_TABLES],
];

/** Each pattern matches the dotted path of a key. */
export const STRINGS_BY_KEY: [RegExp, string[]][] = [
  [/^(workspace\.)?package\.edition$/, ['2024', '2021', '2018', '2015']],
  [/\.crate-type$/, ['lib', 'cdylib', 'staticlib', 'rlib', 'dylib']],
];
