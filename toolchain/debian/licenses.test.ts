import { findLicenses } from './licenses';

test('lists each license of a machine-readable notice once', () => {
  const notice = `Format: https://www.debian.org/doc/packaging-manuals/copyright-format/1.0/

Files: *
License: MIT or Apache-2.0

Files: vendor/*
License: (Apache-2.0 OR mit) AND BSD-3-Clause
 License: text of the license
`;

  expect(findLicenses('rustc', notice)).toEqual(['MIT', 'Apache-2.0', 'BSD-3-Clause']);
});

test('knows the license of a listed prose notice', () => {
  expect(findLicenses('zip', 'This is the Debian prepackaged version of zip.')).toEqual([
    'Info-ZIP',
  ]);
});

test('refuses a prose notice that is not listed', () => {
  expect(() => findLicenses('new-library', 'All rights reserved.')).toThrow(
    'sourceName=new-library',
  );
});
