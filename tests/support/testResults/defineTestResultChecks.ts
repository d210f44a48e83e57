import type { StandInServices } from '@dev/StandInServices';

import {
  countResults,
  createLibraryFixture,
  formatDoctest,
  formatLibraryManifest,
} from './testProject';
import type { TestShape } from './testShapes';

const FAILING_DOCTESTS = {
  'README.md': `# Title\n\n\`\`\`\nassert!(true);\nassert!(false); // fails\n\`\`\`\n`,
  'src/lib.rs': [
    '//! Summary.\n#![doc = include_str!("../README.md")]\n',
    formatDoctest('# use hello::a;\nassert!(true);\n\nassert!(false); // fails', { itemName: 'a' }),
    formatDoctest('fn main() {\n  assert!(true);\n  assert!(false); // fails\n}', {
      itemName: 'b',
    }),
    formatDoctest('\nassert!(true);\nNone::<u8>.unwrap(); // fails', { itemName: 'c' }),
  ].join(''),
};

/** Lists `path:line` for each line that is marked `// fails`. */
function listMarkedLines(files: Record<string, string>) {
  return Object.entries(files).flatMap(([path, text]) =>
    text
      .split('\n')
      .flatMap((line, index) => (line.includes('// fails') ? `${path}:${index}` : [])),
  );
}

/** The checks of test results that both the computer's and the phone's toolchain must pass. */
export function defineTestResultChecks(
  createServices: () => Promise<StandInServices>,
  shapes: readonly TestShape[],
) {
  test.each(shapes)('counts as cargo does: $name', async (shape) => {
    const fixture = await createLibraryFixture(
      await createServices(),
      shape.files,
      shape.configuration,
    );

    const counts = countResults(await fixture.runToEnd());

    expect(counts).toEqual(await fixture.countCargoResults(shape.cargoArgs));
    expect([counts.passed, counts.failed, counts.ignored]).toEqual(shape.expectedCounts);
  });

  test.each<[string, Record<string, string>]>([
    ['merged doctests', FAILING_DOCTESTS],
    ['separate doctests', { ...FAILING_DOCTESTS, 'Cargo.toml': formatLibraryManifest('', '2021') }],
    [
      'a doctest that does not compile',
      { 'src/lib.rs': formatDoctest('let a = 1;\nlet b: u8 = ""; // fails') },
    ],
    [
      'two tests with one name that return Err',
      {
        'src/lib.rs': '#[test]\nfn parses() -> Result<(), u8> { Err(1) } // fails',
        'tests/api.rs': '\n\n#[test]\nfn parses() -> Result<(), u8> { Err(2) } // fails',
      },
    ],
    [
      'failures after catch_unwind',
      {
        'src/lib.rs': `#[test] fn asserts() {
          std::panic::catch_unwind(|| panic!("caught")).unwrap_err();
          assert_eq!(1, 2); // fails
        }
        #[test] fn returns_error() -> Result<(), u8> { // fails
          std::panic::catch_unwind(|| panic!("caught")).unwrap_err();
          Err(1)
        }`,
      },
    ],
  ])('links to the failed line of %s', async (_title, files) => {
    const { runToEnd } = await createLibraryFixture(await createServices(), files);

    const { testResults } = await runToEnd();

    const lines = testResults.map(({ location }) => `${location?.path}:${location?.line}`);
    expect(lines.sort()).toEqual(listMarkedLines(files).sort());
  });

  test('runs all tests of a module, including those from a macro, and no others', async () => {
    const { runTargets, project, directory, waitForRunEnd } = await createLibraryFixture(
      await createServices(),
      {
        'src/lib.rs': `macro_rules! failing { ($name:ident) => { #[test] fn $name() { panic!(); } } }
        mod tests { #[test] fn written() {} failing!(generated); mod tests { failing!(nested); } }
        mod unit_tests { failing!(generated); }
        mod other { mod tests { failing!(generated); } }`,
      },
    );
    const scope = {
      kind: 'module',
      filePath: `${directory}/src/lib.rs`,
      itemPath: 'tests',
    } as const;

    const { testResults } = await waitForRunEnd(await runTargets.runTests(project, scope));

    expect(testResults.map(({ name }) => name).sort()).toEqual([
      'tests::generated',
      'tests::tests::nested',
      'tests::written',
    ]);
  });

  test('names the test that overflows its stack, and not one that ran beside it', async () => {
    const source = `#[test] fn blocks() { loop { std::thread::park(); } }
      #[test] #[allow(unconditional_recursion)] fn recurses() { recurses(); }`;
    const { runToEnd } = await createLibraryFixture(
      await createServices(),
      { 'src/lib.rs': source },
      { argumentsText: '--test-threads=2' },
    );

    expect((await runToEnd()).testResults).toMatchObject([
      {
        name: 'recurses',
        outcome: 'failed',
        output: expect.stringContaining('has overflowed its stack'),
        location: { path: 'src/lib.rs', line: 1 },
      },
    ]);
  });

  test('keeps RUSTC_BOOTSTRAP from the build, also when a test calls cargo', async () => {
    const fixture = await createLibraryFixture(await createServices(), {
      'build.rs': `fn main() {
        println!("cargo::rerun-if-env-changed=RUSTC_BOOTSTRAP");
        assert!(std::env::var("RUSTC_BOOTSTRAP").is_err());
      }`,
      'src/lib.rs': `#[test] fn calls_cargo() {
        for cargo in ["cargo".into(), std::env::var("CARGO").unwrap()] {
          assert!(std::process::Command::new(cargo).arg("build").status().unwrap().success());
        }
      }`,
      'tests/compiled_path.rs': `#[test] fn calls_cargo() {
        assert!(std::process::Command::new(env!("CARGO")).arg("build").status().unwrap().success());
      }`,
    });

    expect(countResults(await fixture.runToEnd())).toMatchObject({ passed: 2, isSuccess: true });
    expect((await fixture.runPlainCargo()).stderr).not.toContain('Compiling');
  });
}
