import {
  advancePastDebounces,
  createFakeLanguageSession,
} from '@tests/support/fakeLanguageSession';

test.each([
  ['[$0]', 'dev-d', '[dev-dependencies]'],
  ['[package]\n$0', 'edi', '[package]\nedition = ""'],
  ['[package]\nedition = "$0"', '2', '[package]\nedition = "2024"'],
  ['[dependencies]\n$0', 'serde_j', '[dependencies]\nserde_json'],
  ['[dependencies]\nserde = "$0"', '1', '[dependencies]\nserde = "1.0.0"'],
  ['[dependencies.serde]\n$0', 'def', '[dependencies.serde]\ndefault-features = false'],
  [
    '[dependencies]\na = { features = ["$0"] }',
    'd',
    '[dependencies]\na = { features = ["derive"] }',
  ],
])('in %j, the first completion of “%s” gives %j', async (markedText, typedText, expectedText) => {
  const session = await createFakeLanguageSession();
  await session.setText(markedText, 'Cargo.toml');

  session.typeText(typedText);
  await advancePastDebounces();
  const { completions, acceptCompletion } = session.stores.completion.getState();
  await acceptCompletion(completions[0]!);

  expect(session.getActiveFile().content.toString()).toBe(expectedText);
});

test('accepting a key lists its values', async () => {
  const session = await createFakeLanguageSession();
  const { completion } = session.stores;
  await session.setText('[dependencies]\na = { $0 }', 'Cargo.toml');
  session.typeText('fea');
  await advancePastDebounces();

  await completion.getState().acceptCompletion(completion.getState().completions[0]!);
  await advancePastDebounces();

  expect(completion.getState().completions.map(({ label }) => label)).toContain('derive');
});
