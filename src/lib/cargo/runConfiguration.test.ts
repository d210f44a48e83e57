import {
  DEFAULT_RUN_CONFIGURATION,
  getBuildEnvironment,
  parseArguments,
  parseEnvironment,
  pickStorableFields,
  validRunConfigurationSchema,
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
  const { error } = validRunConfigurationSchema.safeParse({
    ...DEFAULT_RUN_CONFIGURATION,
    ...changes,
  });

  expect(error?.issues[0]?.message).toContain(expectedPhrase);
});

test('stores a text with an open quote as typed', () => {
  const configuration = { ...DEFAULT_RUN_CONFIGURATION, argumentsText: "I'm nobody" };

  expect(pickStorableFields(configuration)).toEqual(configuration);
});

test('stores the other fields beside an oversized text', () => {
  const { profile, argumentsText } = pickStorableFields({
    ...DEFAULT_RUN_CONFIGURATION,
    profile: 'release',
    argumentsText: 'x'.repeat(4_001),
  });

  expect([profile, argumentsText]).toEqual(['release', undefined]);
});

test.each([
  ['GREETING=hi PATH=/x', { GREETING: 'hi' }],
  ['GREETING="hi', {}],
])('gives the compiler its part of the variables %s', (environmentText, expectedEnv) => {
  expect(getBuildEnvironment({ ...DEFAULT_RUN_CONFIGURATION, environmentText })).toEqual(
    expectedEnv,
  );
});
