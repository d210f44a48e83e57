import { Text } from '@codemirror/state';

import type { CreateOperation } from '@/lib/documents/FileOperation';
import type { FileReplacement, SourceFile } from '@/lib/documents/Replacement';
import { getBaseName, getParentDirectory, getRelativePath } from '@/lib/paths';

import { findLastDeclaration, insertDeclaration, type ModuleDeclaration } from './declarations';
import {
  findCrateDirectory,
  getModuleName,
  getModuleStem,
  hasCratePerFile,
  isCrateRoot,
  isPackageDirectory,
  isValidModuleName,
  type ProjectSources,
  readDeclarations,
  readOwners,
} from './moduleFiles';

/** The changes that make the file at `modulePath` part of its crate. */
export interface DeclarationPlan {
  modulePath: string;
  /** A file for each parent directory that is not yet a module. */
  creations: CreateOperation[];
  /** The new `mod` lines, the outermost first. */
  replacements: [FileReplacement, ...FileReplacement[]];
}

interface DeclarationOptions {
  /** Chooses between a `lib.rs` and a `main.rs` beside it. */
  preferredRootPath: string | undefined;
  /** The old declaration of a module that moves. */
  movedDeclaration?: ModuleDeclaration;
}

function chooseVisibility(
  owner: SourceFile,
  isRoot: boolean,
  { movedDeclaration }: DeclarationOptions,
): string {
  if (movedDeclaration === undefined) {
    return findLastDeclaration(owner.content.toString())?.visibility ?? (isRoot ? '' : 'pub ');
  }
  if (movedDeclaration.visibility.trim() === 'pub') return 'pub ';
  // The code that used the module must still be able to access it.
  return isRoot ? '' : 'pub(crate) ';
}

/**
 * In `tests` and similar directories, a module is in a directory with a `mod.rs`. Any other file
 * there is a separate crate, or test data.
 */
async function canBeModule(
  sources: ProjectSources,
  crateDirectory: string,
  path: string,
): Promise<boolean> {
  if (!(await hasCratePerFile(sources, crateDirectory))) return true;
  const [outermostName = ''] = getRelativePath(crateDirectory, path).split('/');
  const outermostPath = `${crateDirectory}/${outermostName}/mod.rs`;
  return path === outermostPath || (await sources.readSource(outermostPath)) !== null;
}

/** Resolves to null when the file cannot be a module, or when no declaration is missing. */
export async function planDeclarations(
  sources: ProjectSources,
  modulePath: string,
  options: DeclarationOptions,
): Promise<DeclarationPlan | null> {
  if (!modulePath.endsWith('.rs') || isCrateRoot(modulePath)) return null;
  const moduleStem = getModuleStem(modulePath);
  const crateDirectory = await findCrateDirectory(sources, moduleStem);
  if (crateDirectory === null) return null;
  if (!(await canBeModule(sources, crateDirectory, modulePath))) return null;

  const creations: CreateOperation[] = [];
  const replacements: FileReplacement[] = [];
  for (let stem = moduleStem; stem !== crateDirectory; stem = getParentDirectory(stem)) {
    const declarations = await readDeclarations(sources, stem);
    const isNameInUse = declarations.some(({ hasOwnFile }) => !hasOwnFile);
    if (isNameInUse || !isValidModuleName(getBaseName(stem))) return null;
    if (declarations.length > 0) continue;

    const owners = await readOwners(sources, stem);
    const newOwner = { path: `${getParentDirectory(stem)}.rs`, content: Text.empty };
    const preferredOwner = owners.find(({ path }) => path === options.preferredRootPath);
    const owner = preferredOwner ?? owners[0] ?? newOwner;
    if (owner === newOwner) creations.push({ type: 'create', path: owner.path });

    const prefix = stem === moduleStem ? (options.movedDeclaration?.prefix ?? '') : '';
    const visibility = chooseVisibility(
      owner,
      getParentDirectory(stem) === crateDirectory,
      options,
    );
    const statement = `${prefix}${visibility}mod ${getModuleName(stem)};`;
    replacements.unshift({ ...owner, ...insertDeclaration(owner.content.toString(), statement) });
  }
  const [outermost, ...innerReplacements] = replacements;
  return outermost
    ? { modulePath, creations, replacements: [outermost, ...innerReplacements] }
    : null;
}

/** Plans a module for a file that is to be created. One beside `Cargo.toml` goes into `src/`. */
export async function planNewModule(
  sources: ProjectSources,
  path: string,
  preferredRootPath: string | undefined,
): Promise<DeclarationPlan | null> {
  const directory = getParentDirectory(path);
  const isInManifestDirectory = await isPackageDirectory(sources, directory);
  if (isInManifestDirectory && getBaseName(path) === 'build.rs') return null;
  const modulePath = isInManifestDirectory ? `${directory}/src/${getBaseName(path)}` : path;
  return planDeclarations(sources, modulePath, { preferredRootPath });
}
