import {
  DEFAULT_RUN_CONFIGURATION,
  parseArguments,
  parseEnvironment,
  pickValidFields,
  runConfigurationSchema,
} from './runConfiguration';

test('splits arguments at spaces outside quotes, and expands nothing', () => {
  expect(parseArguments('frog "my poem.txt" $HOME *')).toEqual([
    'frog',
    'my poem.txt',
    '$HOME',
    '*',
  ]);
});

test('keeps spaces and equals signs in a variable’s value', () => {
  expect(parseEnvironment('A="one two" RUST_LOG=app=debug B=')).toEqual({
    A: 'one two',
    RUST_LOG: 'app=debug',
    B: '',
  });
});

test.each([
  [{ argumentsText: '"open' }, 'Close the quote'],
  [{ environmentText: 'IGNORE_CASE' }, 'Write “IGNORE_CASE” as NAME=value'],
  [{ argumentsText: 'x'.repeat(4_001) }, 'at most 4000 characters'],
])('rejects invalid text with a reason (%#)', (changes, expectedPhrase) => {
  const { error } = runConfigurationSchema.safeParse({ ...DEFAULT_RUN_CONFIGURATION, ...changes });

  expect(error?.issues[0]?.message).toContain(expectedPhrase);
});

test('keeps the valid fields beside an invalid one', () => {
  const { profile, argumentsText } = pickValidFields({
    ...DEFAULT_RUN_CONFIGURATION,
    profile: 'release',
    argumentsText: '"unclosed',
  });

  expect([profile, argumentsText]).toEqual(['release', undefined]);
});
