import { findApiLocation } from '@/lib/apiDocs/apiLocation';
import { createHostSource } from '@dev/host/prepareLearnContent';
import { defineStdDocsTests } from '@tests/support/apiDocs/defineStdDocsTests';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';

defineStdDocsTests(createHostSource);

describe('the Documentation sheet', () => {
  let session: SharedLanguageSession;

  beforeAll(async () => {
    session = await startSharedSession({
      'src/lib.rs': 'pub const LIMIT: u8 = 1;\npub struct Crab;\nimpl Crab { pub fn walk() {} }\n',
    });
  });

  afterAll(() => session.endSession());

  async function getPageAddress(code: string) {
    await session.setText(`fn run(v: Vec<u8>, s: &str, n: u32) { ${code}; }`);
    await session.tools.showDocumentation();
    const { link } = session.getPanel('documentation');
    session.tools.closePanel();
    return link?.address;
  }

  test.each([
    ['v.$0capacity()', 'std/vec/struct.Vec capacity'],
    ['v.$0first()', 'std/primitive.slice first'],
    ['v.iter().$0rev()', 'std/iter/trait.Iterator rev'],
    ['v.$0clone()', 'std/vec/struct.Vec clone'],
    ['s.$0trim()', 'std/primitive.str trim'],
    ['s.$0parse::<u8>()', 'std/primitive.str parse'],
    ['n.$0pow(2)', 'std/primitive.u32 pow'],
    ['u32::$0MAX', 'std/primitive.u32 MAX'],
    ['$0Some(1)', 'std/option/enum.Option Some'],
    ['$0println!()', 'std/macro.println'],
    ['$0vec![1]', 'std/macro.vec'],
    ['let x: $0u8', 'std/primitive.u8'],
    ['std::$0fs::read(s)', 'std/fs/index'],
    ['std::thread::$0spawn(|| {})', 'std/thread/fn.spawn'],
    ['std::f64::consts::$0PI', 'std/f64/consts/constant.PI'],
    ['use std::collections::$0HashMap', 'std/collections/struct.HashMap'],
    ['use std::collections::btree_map::$0Entry', 'std/collections/btree_map/enum.Entry'],
    ['demo::Crab::$0walk()', 'demo/struct.Crab walk'],
    ['demo::$0LIMIT', 'demo/constant.LIMIT'],
  ])('links %s to %s', async (code, expected) => {
    const address = await getPageAddress(code);

    const loadedPage = await session.stores.apiDocs.getState().readPage(address!.path);

    const { detail, filterText } = findApiLocation(loadedPage!.page, address!.position);
    expect(`${loadedPage!.path} ${detail?.item.name ?? filterText}`.trim()).toBe(expected);
  });

  test('has no link for a variable', async () => {
    expect(await getPageAddress('$0v')).toBeUndefined();
  });
});
