import { UserError } from '@/lib/errors';
import { LICENSE_FILE_NAME } from '@/lib/practice/exercises';
import { decodeUtf8 } from '@/lib/utf8';

import type { System } from '../System';

/** Debian's copyright notices refer to this directory for the full text of long licenses. */
const COMMON_LICENSE_DIRECTORY = 'usr/share/common-licenses';

/** A package can have dozens of licenses. Its notice names them all. */
const MAX_SUMMARY_LICENSE_COUNT = 3;

type LicenseSystem = Pick<System, 'fileSystem' | 'toolchain'>;

interface LicenseNotice {
  name: string;
  summary: string;
  path: string;
}

function summarizeLicenses(licenses: readonly string[]): string {
  const summary = licenses.slice(0, MAX_SUMMARY_LICENSE_COUNT).join(', ');
  const omittedCount = licenses.length - MAX_SUMMARY_LICENSE_COUNT;
  return omittedCount > 0 ? `${summary} and ${omittedCount} more` : summary;
}

/** Lists the bundled packages' notices, then the license texts to which they refer. */
export async function listLicenseNotices({
  fileSystem,
  toolchain,
}: LicenseSystem): Promise<LicenseNotice[]> {
  const bundle = await toolchain.getBundle();
  if (bundle === null) return [];

  const packageNotices = bundle.manifest.packages.map((debianPackage) => ({
    name: debianPackage.name,
    summary: `${debianPackage.version} · ${summarizeLicenses(debianPackage.licenses)}`,
    path: `${bundle.rootDirectory}/${debianPackage.copyrightPath}`,
  }));
  const rustlingsNotice = {
    name: 'rustlings',
    summary: 'Exercises · MIT',
    path: `${await toolchain.prepareLearnContent('exercises')}/${LICENSE_FILE_NAME}`,
  };
  const licenseDirectory = `${bundle.rootDirectory}/${COMMON_LICENSE_DIRECTORY}`;
  const licenseNames = (await fileSystem.listDirectory(licenseDirectory)).map(({ name }) => name);
  const licenseTexts = licenseNames.sort().map((name) => ({
    name,
    summary: 'License text',
    path: `${licenseDirectory}/${name}`,
  }));
  return [...packageNotices, rustlingsNotice, ...licenseTexts];
}

export async function readLicenseParagraphs(
  system: LicenseSystem,
  name: string,
): Promise<string[]> {
  const notice = (await listLicenseNotices(system)).find((candidate) => candidate.name === name);
  if (notice === undefined) throw new UserError(`Peacrab does not include ${name}.`);
  return decodeUtf8(await system.fileSystem.readFile(notice.path)).split(/\n{2,}/);
}
