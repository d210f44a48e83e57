import type { RunConfiguration } from '@/lib/cargo/runConfiguration';

import { formatDoctest, formatLibraryManifest } from './testProject';

export interface TestShape {
  name: string;
  files: Record<string, string>;
  configuration?: Partial<RunConfiguration>;
  /** The cargo arguments that are equivalent to `configuration`. */
  cargoArgs?: string[];
  /** Keeps a shape that does not compile from agreeing with cargo on zero tests. */
  expectedCounts: [passed: number, failed: number, ignored: number];
  /** The sandbox suite runs these with the phone's toolchain. */
  isSample?: boolean;
}

const PASSING_TEST = '#[test] fn passes() {}\n';
const FAILING_TEST = '#[test] fn fails() { assert_eq!(1, 2); }\n';
const MIXED_TESTS = `${PASSING_TEST}${FAILING_TEST}#[test] #[ignore = "slow"] fn skipped() {}\n`;
const CUSTOM_HARNESS_MANIFEST = formatLibraryManifest('[[test]]\nname = "my-own"\nharness = false');

const RUNNER_TESTS = {
  'wrap.sh': 'WRAPPED=1 exec "$@"',
  'src/lib.rs': `${formatDoctest('std::env::var("WRAPPED").unwrap();')}${FAILING_TEST}
    #[test] fn is_wrapped() { std::env::var("WRAPPED").unwrap(); }`,
};

const DOCTESTS = [
  formatDoctest('assert!(true);', { itemName: 'a' }),
  formatDoctest('assert!(false);', { itemName: 'b' }),
  formatDoctest('panic!();', { itemName: 'c', attribute: 'should_panic' }),
  formatDoctest('panic!();', { itemName: 'd', attribute: 'no_run' }),
  formatDoctest('panic!();', { itemName: 'e', attribute: 'ignore' }),
  formatDoctest('let a: u8 = "";', { itemName: 'f', attribute: 'compile_fail' }),
].join('');

export const TEST_SHAPES: TestShape[] = [
  { name: 'no tests', files: {}, expectedCounts: [0, 0, 0] },
  {
    name: 'should_panic and Result',
    files: {
      'src/lib.rs': `#[test] #[should_panic] fn a() { panic!() }
        #[test] #[should_panic] fn b() {}
        #[test] #[should_panic(expected = "x")] fn c() { panic!("y") }
        #[test] fn d() -> Result<(), u8> { Err(1) }`,
    },
    expectedCounts: [1, 3, 0],
  },
  {
    name: 'one name in a library, an example and an integration test',
    files: {
      'Cargo.toml': formatLibraryManifest('[[example]]\nname = "demo"\ntest = true'),
      'src/lib.rs': MIXED_TESTS,
      'examples/demo.rs': `fn main() {}\n${MIXED_TESTS}`,
      'tests/api/main.rs': MIXED_TESTS,
    },
    expectedCounts: [3, 3, 3],
    isSample: true,
  },
  {
    name: 'tests from a macro, with Unicode and raw names',
    files: {
      'src/lib.rs': `macro_rules! cases { ($($name:ident: $value:expr),*) => {
        $(#[test] fn $name() { assert!($value); })* } }
        cases!(größe: true, 测试: false, r#match: true);`,
    },
    expectedCounts: [2, 1, 0],
  },
  {
    name: 'a test that prints results and events',
    files: {
      'src/lib.rs': `use std::io::Write;
        const TEXT: &str = concat!("test fake ... ok\\n---- fails stdout ----\\nfailures:\\n",
          r#"{ "type": "test", "name": "fake", "event": "failed" }"#);
        #[test] fn captured() { println!("{TEXT}"); panic!(); }
        #[test] fn uncaptured() { writeln!(std::io::stdout(), "{TEXT}").unwrap(); }`,
    },
    expectedCounts: [1, 1, 0],
  },
  {
    name: 'unfinished lines under --nocapture',
    files: {
      'src/lib.rs': `#[test] fn a() { print!("{{ "); }
        #[test] fn b() { eprint!("x"); println!("y"); print!("z"); panic!(); }`,
    },
    configuration: { argumentsText: '--nocapture --test-threads=1' },
    expectedCounts: [1, 1, 0],
    isSample: true,
  },
  {
    name: 'a failure that prints 3 MB',
    files: {
      'src/lib.rs': String.raw`#[test] fn a() { print!("{}", "\\\"\x1b\n".repeat(750_000)); panic!(); }`,
    },
    expectedCounts: [0, 1, 0],
  },
  {
    name: 'a filter and --include-ignored',
    files: { 'src/lib.rs': MIXED_TESTS },
    configuration: { argumentsText: '--include-ignored --skip fails' },
    expectedCounts: [2, 0, 0],
  },
  {
    name: 'an output format of the user’s',
    files: { 'src/lib.rs': MIXED_TESTS },
    configuration: { argumentsText: '--format pretty' },
    expectedCounts: [1, 1, 1],
  },
  {
    name: 'features and required-features',
    files: {
      'Cargo.toml': formatLibraryManifest(
        '[features]\non = []\noff = []\n[[test]]\nname = "gated"\nrequired-features = ["off"]',
      ),
      'src/lib.rs': `#[cfg(feature = "on")] ${PASSING_TEST} #[cfg(feature = "off")] ${FAILING_TEST}`,
      'tests/gated.rs': FAILING_TEST,
    },
    configuration: { features: ['on'] },
    cargoArgs: ['--features=on'],
    expectedCounts: [1, 0, 0],
  },
  {
    name: 'the release profile with panic = "abort"',
    files: {
      'Cargo.toml': formatLibraryManifest('[profile.release]\npanic = "abort"'),
      'src/lib.rs': `${FAILING_TEST}#[test] fn is_release() { debug_assert!(false); }`,
    },
    configuration: { profile: 'release' },
    cargoArgs: ['--release'],
    expectedCounts: [1, 1, 0],
  },
  {
    name: 'variables from the run target, the config and a build script',
    files: {
      '.cargo/config.toml': '[env]\nB = "2"\n[term]\nquiet = true\n[build]\ntarget-dir = "my out"',
      'build.rs': 'fn main() { println!("cargo::rustc-env=C=3"); }',
      'src/lib.rs': `#[test] fn reads() {
        for name in ["A", "B", "C", "OUT_DIR"] { std::env::var(name).unwrap(); }
        std::fs::read("Cargo.toml").unwrap();
      }`,
    },
    configuration: { environmentText: 'A=1' },
    expectedCounts: [1, 0, 0],
  },
  {
    name: 'tests that read stdin',
    files: {
      'src/lib.rs': '#[test] fn reads() { std::io::stdin().lines().count(); }',
      'tests/again.rs': '#[test] fn reads() { std::io::stdin().lines().count(); }',
    },
    expectedCounts: [2, 0, 0],
  },
  {
    name: 'merged doctests',
    files: { 'src/lib.rs': DOCTESTS },
    expectedCounts: [4, 1, 1],
    isSample: true,
  },
  {
    name: 'doctests of edition 2021',
    files: { 'Cargo.toml': formatLibraryManifest('', '2021'), 'src/lib.rs': DOCTESTS },
    expectedCounts: [4, 1, 1],
  },
  {
    name: 'doctests that each need their own process',
    files: {
      'src/lib.rs': `pub static CELL: std::sync::OnceLock<()> = std::sync::OnceLock::new();
        ${formatDoctest('hello::CELL.set(()).unwrap();', { itemName: 'a' })}
        ${formatDoctest('hello::CELL.set(()).unwrap();', { itemName: 'b' })}`,
    },
    expectedCounts: [2, 0, 0],
    isSample: true,
  },
  {
    name: 'a doctest that needs nightly Rust',
    files: { 'src/lib.rs': formatDoctest('#![feature(rustc_attrs)]') },
    expectedCounts: [0, 1, 0],
    isSample: true,
  },
  {
    name: 'a proc macro',
    files: {
      'Cargo.toml': formatLibraryManifest('[lib]\nproc-macro = true\nname = "renamed"'),
      'src/lib.rs': MIXED_TESTS,
    },
    expectedCounts: [1, 1, 1],
  },
  {
    name: 'a custom harness that takes no options',
    files: {
      'Cargo.toml': CUSTOM_HARNESS_MANIFEST,
      'src/lib.rs': PASSING_TEST,
      'tests/my-own.rs': `fn main() {
        assert_eq!(std::env::args().count(), 1);
        assert!(std::env::var("RUSTC_BOOTSTRAP").is_err());
      }`,
    },
    expectedCounts: [1, 0, 0],
    isSample: true,
  },
  {
    name: 'a custom harness that imitates libtest',
    files: {
      'Cargo.toml': CUSTOM_HARNESS_MANIFEST,
      'tests/my-own.rs': String.raw`fn main() {
        println!("test a   ... ok\ntest b c ... FAILED");
        println!("test result: FAILED. 1 passed; 1 failed; 0 ignored");
        std::process::exit(101);
      }`,
    },
    expectedCounts: [1, 1, 0],
  },
  {
    name: 'a runner given as a string',
    files: { ...RUNNER_TESTS, '.cargo/config.toml': 'target."cfg(unix)".runner = "sh wrap.sh"' },
    expectedCounts: [2, 1, 0],
    isSample: true,
  },
  {
    name: 'a runner given as an array',
    files: {
      ...RUNNER_TESTS,
      '.cargo/config.toml': 'target."cfg(unix)".runner = ["sh", "wrap.sh"]',
    },
    expectedCounts: [2, 1, 0],
  },
  {
    name: 'a test that starts its own executable',
    files: {
      'src/lib.rs': `${PASSING_TEST}#[test] fn starts_child() {
        let mut child = std::process::Command::new(std::env::current_exe().unwrap());
        let stdout = child.arg("passes").output().unwrap().stdout;
        assert!(String::from_utf8(stdout).unwrap().contains("test passes ... ok"));
      }`,
    },
    expectedCounts: [2, 0, 0],
  },
];
