import { deburr } from 'es-toolkit';

import { findUniqueName } from '@/lib/uniqueName';

import { MAX_PROJECT_NAME_LENGTH } from './projectName';

/** Leaves room for a suffix up to `-999`. */
const MAX_STEM_LENGTH = MAX_PROJECT_NAME_LENGTH - 4;

/** The extension, after the version or branch that crates.io and GitHub add to the name. */
const ARCHIVE_SUFFIX_PATTERN = /(-(v?\d+\.\d+\.\d.*|main|master))?\.(zip|tar\.gz|tgz|crate)$/;

/** Converts the name of a repository, directory or archive to a valid, unused project name. */
export function suggestProjectName(sourceName: string, existingNames: readonly string[]): string {
  const stem = deburr(sourceName)
    .toLowerCase()
    .replace(ARCHIVE_SUFFIX_PATTERN, '')
    .replace(/[^a-z0-9_]+/g, '-')
    .replace(/^[^a-z]+|-$/g, '')
    .slice(0, MAX_STEM_LENGTH);
  return findUniqueName(stem || 'project', '', (name) => existingNames.includes(name));
}
