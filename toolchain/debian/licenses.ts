import { uniqBy } from 'es-toolkit';

/** By source package, for those whose copyright notice is prose instead of Debian's format. */
const PROSE_NOTICE_LICENSES: Record<string, string[]> = {
  binutils: ['GPL-3+'],
  'gcc-14': ['GPL-3+', 'GPL-3+ with GCC Runtime Library exception'],
  'gcc-defaults': ['GPL-2+'],
  gnutls28: ['LGPL-2.1+'],
  krb5: ['MIT'],
  'libtasn1-6': ['LGPL-2.1+'],
  libxcrypt: ['LGPL-2.1+'],
  mpclib3: ['LGPL-3+'],
  mpfr4: ['LGPL-3+'],
  'python3-defaults': ['PSF-2.0'],
  'python3.13': ['PSF-2.0'],
  rtmpdump: ['LGPL-2.1+'],
  unzip: ['Info-ZIP'],
  zip: ['Info-ZIP'],
};

function parseLicenseFields(notice: string): string[] {
  const expressions = [...notice.matchAll(/^License: *(\S.*)$/gm)].map(([, value = '']) => value);
  const names = expressions
    .flatMap((expression) => expression.replace(/[(),]/g, '').split(/ (?:and|or) /i))
    .map((name) => name.trim());
  return uniqBy(names, (name) => name.toLowerCase());
}

/** Returns the licenses in the copyright `notice` of a package built from `sourceName`. */
export function findLicenses(sourceName: string, notice: string): string[] {
  const isMachineReadable = /^Format:/m.test(notice);
  const licenses = isMachineReadable
    ? parseLicenseFields(notice)
    : PROSE_NOTICE_LICENSES[sourceName];
  if (!licenses?.length) {
    throw new Error(
      `Copyright notice names no license: sourceName=${sourceName}. Add it to PROSE_NOTICE_LICENSES.`,
    );
  }
  return licenses;
}
