import { requestCursorType } from '@/api/lsp/requests/cursorType';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';
import { waitUntil } from '@tests/support/waitUntil';

const ITEMS = 'struct Point { x: f64 }\nconst LIMIT: u8 = 3;\n';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession();
});

afterAll(() => session.endSession());

function setStatements(statements: string) {
  return session.setText(`${ITEMS}fn run(point: Point, scores: Vec<u32>) { ${statements} }`);
}

describe('the type at the cursor', () => {
  test.each([
    ['let mut to$0tal = scores.len();', 'total: usize'],
    ['sco$0res.len();', 'scores: Vec<u32>'],
    ['point.x$0;', 'x: f64'],
    ['$0LIMIT;', 'LIMIT: u8 = 3'],
    ['scores.it$0er();', "iter(): Iter<'_, u32>"],
    ['"1".pa$0rse::<u8>();', 'parse(): Result<u8, ParseIntError>'],
    ['println!("{:?}", sco$0res);', 'scores: Vec<u32>'],
    ['let half = 1$00u8;', 'u8'],
    ['let half =$1 point.x / 2.0$0;', 'f64'],
    ['let all: &[u32] = $1&scores$0;', '&Vec<u32>'],
    ['let half = point.$1x / 2$0.0;', null],
    ['l$0et half = 1;', null],
    ['let origin: Poi$0nt;', null],
    ['println!("{}", scores.l$0en());', null],
    ['fn in$0ner() {}', null],
  ])('in %j is %j', async (statements, expectedText) => {
    await setStatements(statements);
    const { client } = session.stores.languageServer.getState();

    const request = requestCursorType(
      client!,
      session.getActiveFile(),
      new AbortController().signal,
    );

    expect(await request).toBe(expectedText);
  });

  const getTypeText = () => session.stores.cursorType.getState().typeText;

  function moveCursor(distance: number) {
    const { id, editorState } = session.getActiveFile();
    const selection = { anchor: editorState.selection.main.head + distance };
    session.stores.openFiles.getState().dispatchTransaction(id, { selection });
  }

  async function showTypeOfScores() {
    await setStatements('scores$0; point;');
    moveCursor(-1);
    await waitUntil(() => getTypeText() === 'scores: Vec<u32>');
  }

  test('is hidden at the next keystroke', async () => {
    await showTypeOfScores();

    session.typeText('x');

    expect(getTypeText()).toBeNull();
  });

  test('is hidden as soon as the cursor is on another name', async () => {
    await showTypeOfScores();

    moveCursor('s; p'.length);

    expect(getTypeText()).toBeNull();
  });
});

describe('Documentation', () => {
  async function readDeclarations(statements: string) {
    await setStatements(statements);
    await session.tools.showDocumentation();
    return session.getPanel('documentation').declarations!;
  }

  test('starts with the concrete type of a call', async () => {
    const [callType] = await readDeclarations('scores.iter().m$0ap(|score| *score > 1);');

    expect(callType).toMatch(/^map\(…\): Map<Iter<'_, u32>, impl Fn\w*\(&u32\) -> bool>$/);
  });

  test('leaves out the private fields of Vec', async () => {
    const declarations = await readDeclarations('let empty: V$0ec<u8>;');

    expect(declarations.at(-1)).toMatch(/^pub struct Vec<T[^{]*$/);
  });

  test('keeps the fields of the project’s own struct', async () => {
    await session.setText('pub struct Point { x: f64 }\nfn run(_: Po$0int) {}');

    await session.tools.showDocumentation();

    expect(session.getPanel('documentation').declarations!.at(-1)).toContain('x: f64');
  });
});

describe('Expand macro', () => {
  test.each([
    ['macro_rules! double { ($x:expr) => { $x * 2 } }\nfn run() { dou$0ble!(21); }', '21 * 2'],
    ['fn run() { mat$0ches!(1, 2); }', 'match 1'],
  ])('shows what %j becomes', async (source, expectedCode) => {
    await session.setText(source);

    await session.tools.showMacroExpansion();

    expect(session.getPanel('macroExpansion').expansion).toContain(expectedCode);
  });

  test('says so when the name is no macro', async () => {
    await setStatements('sco$0res;');

    await session.tools.showMacroExpansion();

    expect(session.getToast()).toBe('Nothing to expand here');
  });
});

describe('the first four completions', () => {
  async function listFirstNames(statements: string) {
    await setStatements(statements);
    session.typeText('.');
    await waitUntil(() => session.stores.completion.getState().completions.length > 0);
    return session.stores.completion
      .getState()
      .completions.slice(0, 4)
      .map(({ name }) => name);
  }

  test.each([
    ['scores$0;', ['iter', 'len', 'push']],
    ['scores.iter()$0;', ['map', 'collect']],
    ['scores.first()$0;', ['unwrap']],
    ['println!("{}", scores$0);', ['len']],
    ['point$0;', ['x']],
  ])('after %j include %j', async (statements, expectedNames) => {
    expect(await listFirstNames(statements)).toEqual(expect.arrayContaining(expectedNames));
  });

  test('include a method that the nearby code calls on the same receiver', async () => {
    expect(await listFirstNames('scores.retain(f); scores.retain(g); scores$0;')).toContain(
      'retain',
    );
  });

  test('include a method that the user keeps choosing', async () => {
    for (let index = 0; index < 5; index++) {
      await listFirstNames('point.x$0;');
      const completion = await session.waitForCompletion('hypot');
      await session.stores.completion.getState().acceptCompletion(completion);
    }

    expect(await listFirstNames('point.x$0;')).toContain('hypot');
  });

  test.each([
    ['scores$0;', 'set_len', true],
    ['scores$0;', 'get_unchecked', true],
    ['"a"$0;', 'trim_left', true],
    ['"a"$0;', 'trim', false],
  ])('after %j, %s being unsafe or deprecated is %s', async (statements, name, isExpected) => {
    await listFirstNames(statements);

    expect((await session.waitForCompletion(name)).isDiscouraged).toBe(isExpected);
  });
});
