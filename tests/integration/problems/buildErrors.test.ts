import { startCheckSession } from '@tests/support/problems/problemsSession';
import { MODULE_PROJECT_FILES, VALID_FUNCTION } from '@tests/support/problems/sources';
import { waitUntil } from '@tests/support/waitUntil';

/** `cargo check` accepts the index, and `cargo build` does not. */
async function runOutOfBoundsIndex() {
  const session = await startCheckSession({
    ...MODULE_PROJECT_FILES,
    'src/value.rs': 'pub fn get_value() -> i32 {\n    let a = [1, 2, 3];\n    a[5]\n}\n',
  });
  await session.runToEnd();
  await waitUntil(() => session.listDiagnostics().length > 0);
  return session;
}

test('lists an error that only a build finds, also after the next check', async () => {
  const session = await runOutOfBoundsIndex();

  await session.stores.openFiles.getState().checkDiskChanges();
  await session.waitForCheck();
  await session.openFile('src/value.rs');

  expect(session.describeErrors()).toEqual(['src/value.rs error a[5]']);
});

test('drops it after an edit that may have fixed it', async () => {
  const session = await runOutOfBoundsIndex();
  const path = `${session.directory}/src/value.rs`;
  await session.stores.openFiles.getState().openLocation({ path, line: 1, column: 13 });

  session.typeText('0, 0, 0, ');

  expect(await session.listProblems()).toEqual([]);
});

test('drops it when its closed file changes on disk', async () => {
  const session = await runOutOfBoundsIndex();

  await session.writeText('src/value.rs', VALID_FUNCTION);
  await session.stores.openFiles.getState().checkDiskChanges();

  expect(await session.listProblems()).toEqual([]);
});
