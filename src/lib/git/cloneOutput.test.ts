import { parseCloneProgress } from './cloneOutput';

test('reads the latest complete progress line', () => {
  const stderr =
    'Receiving objects:   1% (4/306)\rReceiving objects:  50% (153/306)\rReceiving objects:  5';

  expect(parseCloneProgress(stderr)).toEqual({ label: 'Downloading', fraction: 0.5 });
});

test('has no progress before the first percentage', () => {
  expect(parseCloneProgress("Cloning into 'project'...\n")).toBeNull();
});
