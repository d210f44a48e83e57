import { findMissingCrate } from '@/lib/crates/findMissingCrate';
import { startCheckSession } from '@tests/support/problems/problemsSession';

test.each([
  ['use rand::Rng;\nfn main() {}', 'rand'],
  ['fn main() { serde_json::to_string(&1); }', 'serde_json'],
  ['extern crate regex;\nfn main() {}', 'regex'],
  ['fn main() { io::stdin(); }', undefined],
  ['mod a {}\nmod b { use a::*; }\nfn main() {}', undefined],
])('the missing crate of %j is %s', async (source, expectedName) => {
  const session = await startCheckSession({ 'src/main.rs': source });

  await session.waitForCheck();

  const errors = session.listDiagnostics().filter(({ severity }) => severity === 'error');
  expect(errors.map(findMissingCrate)).toEqual([expectedName]);
});
