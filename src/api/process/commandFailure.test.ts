import { createCommandFailure } from './commandFailure';

test('names the program and its exit code after its output', () => {
  const command = { program: 'git', exitCode: 128, output: 'fatal: bad object HEAD\n' };

  expect(createCommandFailure('The clone failed:', command).message).toBe(
    'The clone failed:\nfatal: bad object HEAD\ngit exited with code 128.',
  );
});

test('names a program that was killed before it printed anything', () => {
  const command = { program: 'bsdtar', exitCode: 137, output: '' };

  expect(createCommandFailure('The archive could not be unpacked.', command).message).toBe(
    'The archive could not be unpacked.\nbsdtar exited with code 137.',
  );
});
