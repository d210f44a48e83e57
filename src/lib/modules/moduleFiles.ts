import { compact } from 'es-toolkit';

import type { SourceFile } from '@/lib/documents/Replacement';
import type { SourceReader } from '@/lib/language/compilerFixes';
import { getBaseName, getParentDirectory, getRelativePath, isSameOrInside } from '@/lib/paths';

import { findDeclarations, type ModuleDeclaration } from './declarations';

/** The keywords of every edition, which name a module only after `r#`. */
const KEYWORDS = new Set(
  `abstract as async await become box break const continue do dyn else enum extern false final fn
  for gen if impl in let loop macro match mod move mut override priv pub ref return static struct
  trait true try type typeof unsafe unsized use virtual where while yield`.split(/\s+/),
);

/** rustc looks for a module's file only under an ASCII name. */
const MODULE_NAME_PATTERN = /^(?!(_|crate|self|Self|super)$)[A-Za-z_]\w*$/;

const CRATE_PER_FILE_PATTERN = /^(.*)\/(?:benches|examples|src\/bin|tests)$/;

export interface ProjectSources {
  projectDirectory: string;
  /** Reads unsaved text where there is any. */
  readSource: SourceReader;
  isDirectory: (path: string) => Promise<boolean>;
  /** Resolves to no names for a directory that does not exist. */
  listEntryNames: (directory: string) => Promise<string[]>;
}

export interface OwnedDeclaration extends ModuleDeclaration {
  owner: SourceFile;
}

export function isCrateRoot(path: string): boolean {
  return /\/(lib|main)\.rs$/.test(path);
}

/** Returns `src/net` for `src/net.rs` and `src/net/mod.rs`. The submodules are in that directory. */
export function getModuleStem(filePath: string): string {
  return filePath.replace(/(\/mod)?\.rs$/, '');
}

export function isValidModuleName(name: string): boolean {
  return MODULE_NAME_PATTERN.test(name);
}

function escapeKeyword(name: string): string {
  return KEYWORDS.has(name) ? `r#${name}` : name;
}

export function getModuleName(stem: string): string {
  return escapeKeyword(getBaseName(stem));
}

/** Returns the names that follow `crate::` in the module's path. */
export function getModuleSegments(crateDirectory: string, stem: string): string[] {
  return getRelativePath(crateDirectory, stem).split('/').map(escapeKeyword);
}

export async function readExistingFiles(
  { readSource }: ProjectSources,
  paths: string[],
): Promise<SourceFile[]> {
  const files = paths.map(async (path) => {
    const content = await readSource(path);
    return content && { path, content };
  });
  return compact(await Promise.all(files));
}

export async function isPackageDirectory(sources: ProjectSources, path: string): Promise<boolean> {
  return (await sources.readSource(`${path}/Cargo.toml`)) !== null;
}

/** True for a directory such as `tests`, in which cargo builds each file as a crate of its own. */
export async function hasCratePerFile(sources: ProjectSources, path: string): Promise<boolean> {
  const parentDirectory = CRATE_PER_FILE_PATTERN.exec(path)?.[1];
  return parentDirectory !== undefined && (await isPackageDirectory(sources, parentDirectory));
}

async function readCrateRoots(sources: ProjectSources, directory: string): Promise<SourceFile[]> {
  const names = (await hasCratePerFile(sources, directory))
    ? (await sources.listEntryNames(directory)).filter((name) => name.endsWith('.rs')).sort()
    : ['lib.rs', 'main.rs'];
  const paths = names.map((name) => `${directory}/${name}`);
  return readExistingFiles(sources, paths);
}

/** Resolves to the files in which a `mod` line would name the module at `stem`. */
export async function readOwners(sources: ProjectSources, stem: string): Promise<SourceFile[]> {
  const directory = getParentDirectory(stem);
  const roots = await readCrateRoots(sources, directory);
  if (roots.length > 0) return roots;
  return readExistingFiles(sources, [`${directory}/mod.rs`, `${directory}.rs`]);
}

export async function readDeclarations(
  sources: ProjectSources,
  stem: string,
): Promise<OwnedDeclaration[]> {
  return (await readOwners(sources, stem)).flatMap((owner) =>
    findDeclarations(owner.content.toString())
      .filter(({ name }) => name.replace('r#', '') === getBaseName(stem))
      .map((declaration) => ({ ...declaration, owner })),
  );
}

/** Resolves to the directory above `stem` that has a crate's root file, within its package. */
export async function findCrateDirectory(
  sources: ProjectSources,
  stem: string,
): Promise<string | null> {
  const directory = getParentDirectory(stem);
  if (!isSameOrInside(directory, sources.projectDirectory)) return null;
  if ((await readCrateRoots(sources, directory)).length > 0) return directory;
  const isOutermost =
    (await isPackageDirectory(sources, directory)) || (await hasCratePerFile(sources, directory));
  return isOutermost ? null : findCrateDirectory(sources, directory);
}
