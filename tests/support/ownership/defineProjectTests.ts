import type { StandInServices } from '@dev/StandInServices';

import { detachCleanups } from '../cleanup';
import {
  createProblemsSession,
  disableLanguageServer,
  type ProblemsSession,
} from '../problems/problemsSession';

const createManifest = (name: string) => `[package]\nname = "${name}"\nedition = "2024"\n`;

/** Like that of anyhow, it runs again whenever RUSTC_BOOTSTRAP changes. It logs each run. */
const BUILD_SCRIPT = `fn main() {
    println!("cargo::rerun-if-env-changed=RUSTC_BOOTSTRAP");
    let log = std::fs::read_to_string("runs.log").unwrap_or_default();
    std::fs::write("runs.log", log + "run\\n").unwrap();
}`;

const MOVE_FUNCTION = `fn check() {
    let $0town = String::new();
    drop(town);
}`;

const MOVE_EVENTS = ['own', 'move', 'scopeEnd'];

const FILES = {
  'Cargo.toml': `${createManifest('demo')}[workspace]\n[dependencies]\nmaps = { path = "maps" }\n`,
  'src/main.rs': 'fn main() {}\n',
  'tests/trip.rs': '',
  'maps/Cargo.toml': createManifest('maps'),
  'maps/build.rs': BUILD_SCRIPT,
  'maps/src/lib.rs': 'pub mod route;\npub mod saved;\n',
  'maps/src/route.rs': '',
  'maps/src/saved.rs': `\uFEFFpub ${MOVE_FUNCTION.replace('$0', '').replaceAll('\n', '\r\n')}`,
};

/** Show ownership from the store down to cargo, in one workspace that the tests share. */
export function defineProjectTests(createServices: () => Promise<StandInServices>) {
  let session: ProblemsSession;
  let endSession: () => Promise<void>;

  beforeAll(async () => {
    session = await createProblemsSession(disableLanguageServer(await createServices()), FILES);
    await session.runFirstCheck();
    endSession = detachCleanups();
  });
  afterAll(() => endSession());

  /** Resolves to the kinds of the events, or to the reason why there are none. */
  async function showOwnership() {
    const { getState } = session.stores.ownership;
    await getState().showOwnership();
    const { result } = getState().view!;
    if (result.status === 'ready') return result.report.events.map(({ kind }) => kind);
    return result.status === 'unknown' ? result.reason : result.status;
  }

  test('leaves a dependency that watches RUSTC_BOOTSTRAP fresh', async () => {
    const oldLog = await session.readText('maps/runs.log');
    await session.setText(`fn main() { check() }\n${MOVE_FUNCTION}`);

    await showOwnership();
    session.typeText(' ');
    await session.waitForCheck();

    expect(await session.readText('maps/runs.log')).toBe(oldLog);
  });

  test('explains unsaved text that has a borrow error', async () => {
    await session.setText('fn main() {\nlet $0a = vec![1];\nlet b = &a;\ndrop(a);\nb.len();\n}');

    expect(await showOwnership()).toEqual(['own', 'borrow', 'error', 'borrowEnd', 'scopeEnd']);
  });

  test('explains text that the check has already compiled', async () => {
    await session.setText(`fn main() { check() }\n${MOVE_FUNCTION}`);
    await session.waitForCheck();

    expect(await showOwnership()).toEqual(MOVE_EVENTS);
  });

  test('explains a saved file with a BOM and CRLF line endings', async () => {
    await session.openFile('maps/src/saved.rs');
    const { id, content } = session.getActiveFile();
    const selection = { anchor: content.toString().lastIndexOf('town') };
    session.stores.openFiles.getState().dispatchTransaction(id, { selection });

    expect(await showOwnership()).toEqual(MOVE_EVENTS);
  });

  test.each([
    [
      'a unit test',
      'src/main.rs',
      `fn main() {}\n#[cfg(test)]\nmod tests {\n#[test]\n${MOVE_FUNCTION}\n}`,
    ],
    ['an integration test', 'tests/trip.rs', `#[test]\n${MOVE_FUNCTION}`],
    [
      'a method in another member',
      'maps/src/route.rs',
      `pub struct Route;\nimpl Route {\npub ${MOVE_FUNCTION}\n}`,
    ],
  ])('explains %s', async (_description, path, markedText) => {
    await session.setText(markedText, path);

    expect(await showOwnership()).toEqual(MOVE_EVENTS);
  });

  test('names the type error that keeps the borrow checker from running', async () => {
    await session.setText('fn main() {\n    let $0count: u8 = "three";\n}');

    expect(await showOwnership()).toBe(
      'Ownership is unknown until the error on line 2 of main.rs is fixed: mismatched types.',
    );
  });

  test('says that the name of a function is no variable', async () => {
    await session.setText('fn main() {\n    $0drop(String::new());\n}');

    expect(await showOwnership()).toBe(
      'The compiler sees no local variable or parameter `drop` here.',
    );
  });

  test('does not let the check accept a nightly feature', async () => {
    await session.setText(`#![feature(never_type)]\nfn main() { check() }\n${MOVE_FUNCTION}`);

    await showOwnership();

    expect(await session.listProblems()).toContain('src/main.rs:1 E0554');
  });
}
