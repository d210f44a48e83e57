import { getStripArgs } from './getStripArgs';

test.each([
  ['no profile', ''],
  ['a profile that only optimizes', '[profile.dev]\nopt-level = 1'],
  ['no debug information', '[profile.dev]\ndebug = false'],
  ['a setting for dependencies only', '[profile.dev.package."*"]\ndebug = true'],
  ['a setting in the other profile', '[profile.release]\nstrip = false'],
])('strips a debug library whose manifest has %s', (_description, manifestText) => {
  expect(getStripArgs(manifestText, 'debug')).toEqual(['-Cstrip=symbols']);
});

test.each([
  ['debug', '[profile.dev]\nstrip = false'],
  ['debug', '[profile.dev]\r\ndebug = "line-tables-only" # For backtraces\r\n'],
  ['release', 'profile.release.strip = "debuginfo"'],
] as const)('leaves a %s library to the profile %j', (profile, manifestText) => {
  expect(getStripArgs(manifestText, profile)).toEqual([]);
});
