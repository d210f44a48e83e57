import { flatMapAsync, uniq } from 'es-toolkit';
import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import type { AppDirectories } from '@/lib/appDirectories';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { getParentDirectory, resolvePath } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from '../files/readOptionalText';

/** The files from which cargo auto-discovers targets. */
const TARGET_PATTERNS = [
  ...['build.rs', 'src/lib.rs', 'src/main.rs'],
  ...['src/bin', 'examples', 'tests', 'benches'].flatMap((path) => [
    `${path}/*.rs`,
    `${path}/*/main.rs`,
  ]),
];
const CONFIGURATION_NAMES = ['config.toml', 'config'];
const DOWNLOAD_DIRECTORIES = ['registry/cache', 'registry/index', 'git/db'];

const manifestSchema = z.object({
  workspace: z.object({ members: z.array(z.string()).optional() }).optional(),
});

export interface SignatureSystem {
  directories: AppDirectories;
  fileSystem: FileSystemService;
}

/** Lists a superset of the matches: a segment with a wildcard matches every name. */
async function expandSegments(
  fileSystem: FileSystemService,
  path: string,
  segments: readonly string[],
): Promise<string[]> {
  const wildcardIndex = segments.findIndex((segment) => /[*?[]/.test(segment));
  const literalSegments = wildcardIndex < 0 ? segments : segments.slice(0, wildcardIndex);
  const basePath = resolvePath(path, literalSegments.join('/'));
  const fileInfo = await fileSystem.getFileInfo(basePath);
  if (wildcardIndex < 0) return fileInfo === null ? [] : [basePath];
  if (fileInfo?.kind !== 'directory') return [];

  const remainingSegments = segments.slice(wildcardIndex + 1);
  return flatMapAsync(await fileSystem.listDirectory(basePath), async ({ name, kind }) => {
    const childPath = `${basePath}/${name}`;
    if (remainingSegments.length === 0) return [childPath];
    return kind === 'directory' ? expandSegments(fileSystem, childPath, remainingSegments) : [];
  });
}

function expandPatterns(
  fileSystem: FileSystemService,
  directory: string,
  patterns: readonly string[],
): Promise<string[]> {
  return flatMapAsync(patterns, (pattern) => {
    if (pattern.includes('**')) throw new Error(`Pattern is recursive: pattern=${pattern}`);
    return expandSegments(fileSystem, directory, pattern.split('/'));
  });
}

/** A pattern in `workspace.members` gains a member without a change to any known manifest. */
async function listMemberManifests(
  fileSystem: FileSystemService,
  directory: string,
): Promise<string[]> {
  const manifestText = (await readOptionalText(fileSystem, `${directory}/Cargo.toml`)) ?? '';
  const { workspace } = manifestSchema.parse(parseToml(manifestText));
  const patterns = (workspace?.members ?? []).map((member) => `${member}/Cargo.toml`);
  return expandPatterns(fileSystem, directory, patterns);
}

function describePackage(fileSystem: FileSystemService, directory: string): Promise<unknown> {
  return Promise.all([
    readOptionalText(fileSystem, `${directory}/Cargo.toml`),
    expandPatterns(fileSystem, directory, TARGET_PATTERNS),
  ]);
}

/**
 * Resolves to a string that changes with the files that determine the project's packages, targets
 * and downloads. `workspace` is the last result of `cargo metadata`, which lists the members.
 * Rejects when those files cannot be determined.
 */
export async function readWorkspaceSignature(
  { directories: { cargoHome }, fileSystem }: SignatureSystem,
  projectDirectory: string,
  workspace: CargoWorkspace | undefined,
): Promise<string> {
  const memberDirectories = (workspace?.packages ?? []).map(({ manifestPath }) =>
    getParentDirectory(manifestPath),
  );
  const descriptions = await Promise.all([
    ...uniq([projectDirectory, ...memberDirectories]).map((directory) =>
      describePackage(fileSystem, directory),
    ),
    listMemberManifests(fileSystem, projectDirectory),
    ...[`${projectDirectory}/.cargo`, cargoHome].flatMap((directory) =>
      CONFIGURATION_NAMES.map((name) => readOptionalText(fileSystem, `${directory}/${name}`)),
    ),
    fileSystem.getFileInfo(`${projectDirectory}/Cargo.lock`),
    ...DOWNLOAD_DIRECTORIES.map((path) => fileSystem.getFileInfo(`${cargoHome}/${path}`)),
  ]);
  return JSON.stringify(descriptions);
}
