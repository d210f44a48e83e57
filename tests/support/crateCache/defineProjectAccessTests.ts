import { rmSync } from 'node:fs';

import type { StandInServices } from '@dev/StandInServices';

import { waitUntil } from '../waitUntil';
import { createCacheFixture } from './cacheFixture';
import { DEFAULT_OUTPUT, GIT_CRATE_FILES } from './crates';

const OUT_DIR_EXPRESSION = 'std::env::var("OUT_DIR").unwrap()';

/**
 * Reads flavor.txt beside the `target` that holds `pathExpression`, without declaring that input to
 * cargo.
 */
function formatFlavorExpression(pathExpression: string) {
  return `std::path::Path::new(&${pathExpression})
        .ancestors()
        .find(|directory| directory.ends_with("target"))
        .and_then(|directory| std::fs::read_to_string(directory.join("../flavor.txt")).ok())`;
}

function getMacroFiles(pathExpression: string) {
  return {
    'src/lib.rs': 'pub fn get_flavor() -> i32 { macros::read_flavor!() }\n',
    'macros/src/lib.rs': `#[proc_macro]
pub fn read_flavor(_input: proc_macro::TokenStream) -> proc_macro::TokenStream {
    ${formatFlavorExpression(pathExpression)}.unwrap_or("0".into()).parse().unwrap()
}
`,
  };
}

function editBuildScript(pattern: string, replacement: string) {
  return { 'build.rs': GIT_CRATE_FILES['build.rs'].replace(pattern, replacement) };
}

const SCRIPT_FILES = editBuildScript(
  'std::env::var("FLAVOR")',
  formatFlavorExpression(OUT_DIR_EXPRESSION),
);

/** Downloaded crates whose result depends on the project that builds them. */
export function defineProjectAccessTests(createServices: () => Promise<StandInServices>) {
  async function createFixture(changedFiles: Record<string, string>) {
    const fixture = await createCacheFixture(await createServices(), changedFiles);
    const createFlavoredProject = () =>
      fixture.createProject('flavored', { ...fixture.getFiles(), 'flavor.txt': '7' });
    return { ...fixture, createFlavoredProject };
  }

  test.each([
    [
      'a macro finds through --out-dir',
      getMacroFiles('std::env::args().skip_while(|arg| arg != "--out-dir").nth(1).unwrap()'),
    ],
    ['a macro finds through OUT_DIR', getMacroFiles(OUT_DIR_EXPRESSION)],
    ['a build script finds through OUT_DIR', SCRIPT_FILES],
  ])('each project gets its own value from a file that %s', async (_name, changedFiles) => {
    const { createProject, createFlavoredProject, runProject } = await createFixture(changedFiles);

    expect(await runProject(await createProject('plain'))).toContain(DEFAULT_OUTPUT);
    expect(await runProject(await createFlavoredProject())).toContain('<own 1.0.0 7>');
  });

  test('Run does not reuse a script run that missed the project’s file during analysis', async () => {
    const { stores, createFlavoredProject, runProject, runScript } =
      await createFixture(SCRIPT_FILES);
    const project = await createFlavoredProject();
    await runScript(project, 'cargo fetch');

    stores.session.getState().reportScreenChange({ isEditor: true });
    await runScript(project, 'until [[ -e ~/script-runs ]]; do sleep 0.02; done');
    await waitUntil(() => stores.languageServer.getState().status === 'ready');

    expect(await runProject(project)).toContain('<own 1.0.0 7>');
  });

  test.each([false, true])(
    'a crate keeps the OUT_DIR of its own project, with lto=%s',
    async (lto) => {
      const script = `CARGO_PROFILE_DEV_LTO=${lto} cargo run`;
      const { createProject, runScript } = await createFixture({
        'src/lib.rs': `pub mod generated { include!(concat!(env!("OUT_DIR"), "/flavor.rs")); }
pub fn get_flavor() -> &'static str { env!("OUT_DIR") }
`,
      });
      await runScript(await createProject('first'), script);

      expect(await runScript(await createProject('second'), script)).toMatch(
        /<own .*\/second\/target\//,
      );
    },
  );

  test('a generated file that names OUT_DIR works after its first project is deleted', async () => {
    const { createProject, getDirectory, runProject } = await createFixture({
      ...editBuildScript(
        'shell::',
        String.raw`std::fs::write("index.rs", format!("include!(\"{output_directory}/flavor.rs\");")).unwrap();
    shell::`,
      ),
      'src/lib.rs': 'include!(concat!(env!("OUT_DIR"), "/index.rs"));\n',
    });
    const firstProject = await createProject('first');
    await runProject(firstProject);
    const secondProject = await createProject('second');

    rmSync(getDirectory(firstProject), { recursive: true });

    expect(await runProject(secondProject)).toContain(DEFAULT_OUTPUT);
  });
}
