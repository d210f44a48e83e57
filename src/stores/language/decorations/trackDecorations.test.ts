import {
  defineDecorationTests,
  getScreenText,
  hasHints,
  scrollToLine,
} from '@tests/support/decorationTests';
import {
  advancePastDebounces,
  createFakeLanguageSession,
} from '@tests/support/fakeLanguageSession';

let session: Awaited<ReturnType<typeof createFakeLanguageSession>>;

beforeEach(async () => {
  session = await createFakeLanguageSession();
  await session.startServer();
});

async function waitUntil(isDone: () => boolean) {
  await advancePastDebounces();
  expect(isDone()).toBe(true);
}

defineDecorationTests(() => session, waitUntil);

test('a line gets its hint only once it is no longer being typed', async () => {
  await session.setText('');

  session.typeText('let a = 1;\nlet b = 2;');
  await advancePastDebounces();

  expect(getScreenText(session)).toBe('let a: i32 = 1;\nlet b = 2;');
});

test('no hints arrive while the user scrolls', async () => {
  await session.setText('let a = 1;');

  scrollToLine(session, 0, true);
  await advancePastDebounces();

  expect(hasHints(session)).toBe(false);
});

test('hints are removed when the server is paused, since they would become stale', async () => {
  await session.setText('let a = 1;');
  await waitUntil(() => hasHints(session));

  session.services.device.emitLowMemory();
  await advancePastDebounces();

  expect(hasHints(session)).toBe(false);
});
