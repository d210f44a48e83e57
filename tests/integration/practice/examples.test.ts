import { readdirSync } from 'node:fs';

import { requestLocations } from '@/api/lsp/requests/navigation';

import { detachCleanups } from '../../support/cleanup';
import { GREETING_PROJECT_FILES, startLoopbackRegistry } from '../../support/loopbackRegistry';
import { createTestExample, type PracticeSession, startPractice } from '../../support/practice';
import { createTestProject } from '../../support/testApp';
import { createTestHostServices } from '../../support/testServices';
import { waitUntil } from '../../support/waitUntil';

let session: PracticeSession;
let endSession: () => Promise<void>;

beforeAll(async () => {
  session = await startPractice(await createTestHostServices());
  endSession = detachCleanups();
});
afterAll(() => endSession());

test.each([
  ['the ? operator', 'rust', 'let n: u8 = "1".parse()?;\n# Ok::<(), std::num::ParseIntError>(())'],
  ['a crate attribute', 'rust', '#![feature(never_type)]\nlet none: Option<!> = None;'],
  ['its own edition', 'edition2015', 'let async = 1;'],
  ['an error', 'compile_fail', 'let n: u8 = "1";'],
  ['a panic', 'should_panic', 'None::<u8>.unwrap();'],
  ['code that must not run', 'no_run', 'panic!();'],
  ['a failed test', 'rust,panics,noplayground', '#[test]\nfn fails() { panic!() }'],
])('an example with %s gives its marked result', async (_name, lang, code) => {
  const example = createTestExample(code, lang);

  expect(await session.runExample(example)).toMatchObject({ result: example.expectedResult });
});

test('an example does not see the files of an earlier run', async () => {
  const example = createTestExample('std::fs::File::create_new("hello.txt").unwrap();');
  await session.runExample(example);

  expect(await session.runExample(example)).toMatchObject({ result: 'success' });
});

describe("an example that uses the open project's library and dependency", () => {
  const example = createTestExample(
    'println!("{} {:?}", hello::ANSWER, greeting::prepare_greeting());',
    'rust',
    'api',
  );

  beforeAll(async () => {
    await startLoopbackRegistry(session.system);
    await createTestProject(session, 'hello', {
      ...GREETING_PROJECT_FILES,
      'src/lib.rs': 'pub const ANSWER: u8 = 42;',
    });
    await session.runCommand('run');
    session.services.device.state.isOnline = false;
  });

  test('runs offline', async () => {
    expect((await session.runExample(example)).text).toMatch(/^42 /m);
  });

  test('runs offline as a scratch', async () => {
    await session.editExample(example);

    expect((await session.runCommand('run')).text).toMatch(/^42 /m);
  });
});

describe('a scratch that follows another', () => {
  const example = createTestExample('let shell = String::new();\ndrop(shell);');
  const listBinaries = () =>
    readdirSync(`${session.system.directories.workspace}/scratch/target/debug/deps`).filter(
      (name) => !name.includes('.'),
    );
  let oldBinaries: string[];

  beforeAll(async () => {
    await session.editExample(createTestExample('println!("first");'));
    await session.runCommand('run');
    oldBinaries = listBinaries();
    session.stores.session.getState().reportScreenChange({ isEditor: true });
    await waitUntil(() => session.stores.languageServer.getState().status === 'ready');
    await session.editExample(example);
  });

  test('replaces its build output', async () => {
    await session.runCommand('run');

    expect(listBinaries().sort()).toEqual(oldBinaries.sort());
  });

  test('has Go to Definition', async () => {
    const { client } = session.stores.languageServer.getState();
    const location = { path: session.getFile().path, line: 4, column: 10 };
    const listDefinitions = () => requestLocations(client!, 'definition', location);

    await waitUntil(async () => (await listDefinitions()).length > 0);

    expect(await listDefinitions()).toEqual([{ ...location, line: 3, column: 8 }]);
  });

  test('has Show ownership', async () => {
    session.setText(example.source, example.source.indexOf('shell'));

    await session.stores.ownership.getState().showOwnership();

    expect(session.stores.ownership.getState().view?.result).toMatchObject({
      report: { events: [{ kind: 'own' }, { kind: 'move' }, { kind: 'scopeEnd' }] },
    });
  });

  test('has Trace', async () => {
    await session.runCommand('trace');

    expect(session.stores.trace.getState().trace?.recording?.steps.length).toBeGreaterThan(1);
  });
});
