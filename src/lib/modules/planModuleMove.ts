import { uniq, uniqWith } from 'es-toolkit';

import type { FileOperation, RenameOperation } from '@/lib/documents/FileOperation';
import { getOffsetAtPosition, getPositionAtOffset } from '@/lib/documents/positions';
import {
  createEditOperations,
  type FileReplacement,
  type SourceFile,
} from '@/lib/documents/Replacement';
import { UserError } from '@/lib/errors';
import type { FileLocation } from '@/lib/model/position';
import { getBaseName, getParentDirectory, getRelativePath, isSameOrInside } from '@/lib/paths';

import {
  findCrateDirectory,
  getModuleName,
  getModuleSegments,
  getModuleStem,
  isCrateRoot,
  isValidModuleName,
  type OwnedDeclaration,
  type ProjectSources,
  readDeclarations,
  readExistingFiles,
} from './moduleFiles';
import { planDeclarations } from './planDeclarations';
import { rewriteReferences, rewriteSuperPaths } from './rewritePaths';

/** Resolves to every use of the name at `location`. */
type ReferenceFinder = (location: FileLocation) => Promise<FileLocation[]>;

interface ModuleMove {
  sources: ProjectSources;
  crateDirectory: string;
  moduleFile: SourceFile;
  oldStem: string;
  newStem: string;
  declarations: OwnedDeclaration[];
}

interface DeclarationChanges {
  creations: FileOperation[];
  replacements: FileReplacement[];
  /** The file to which the module's declaration moves. */
  newOwnerPath?: string;
}

function readModuleFiles(sources: ProjectSources, stem: string): Promise<SourceFile[]> {
  return readExistingFiles(sources, [`${stem}.rs`, `${stem}/mod.rs`]);
}

/** Resolves to null unless a declared module gets another name or another parent. */
async function describeMove(
  sources: ProjectSources,
  { path, newPath }: RenameOperation,
): Promise<ModuleMove | null> {
  const isModuleFile = (filePath: string): boolean =>
    filePath.endsWith('.rs') && !isCrateRoot(filePath);
  // Moving a `mod.rs` without its directory does not move the submodules.
  const movesFile = isModuleFile(path) && isModuleFile(newPath) && !path.endsWith('/mod.rs');
  if (!movesFile && !(await sources.isDirectory(path))) return null;

  const [oldStem, newStem] = [getModuleStem(path), getModuleStem(newPath)];
  if (isSameOrInside(oldStem, newStem) || isSameOrInside(newStem, oldStem)) return null;
  const crateDirectory = await findCrateDirectory(sources, oldStem);
  const [moduleFile] = await readModuleFiles(sources, oldStem);
  if (crateDirectory === null || moduleFile === undefined) return null;
  const declarations = (await readDeclarations(sources, oldStem)).filter(
    ({ hasOwnFile }) => hasOwnFile,
  );
  if (declarations.length === 0) return null;
  return { sources, crateDirectory, moduleFile, oldStem, newStem, declarations };
}

async function validateDestination({ sources, newStem }: ModuleMove): Promise<void> {
  const crateDirectory = await findCrateDirectory(sources, newStem);
  if (crateDirectory === null) return;
  const names = getRelativePath(crateDirectory, newStem).split('/');
  const invalidName = names.find((name) => !isValidModuleName(name));
  if (invalidName !== undefined) {
    throw new UserError(
      `“${invalidName}” cannot name a module. Use letters, digits and _, starting with a letter.`,
    );
  }
  const files = await readModuleFiles(sources, newStem);
  if (files.length > 0 || (await readDeclarations(sources, newStem)).length > 0) {
    throw new UserError(`A module named “${getBaseName(newStem)}” already exists.`);
  }
}

/** `net.rs` and `net/` are one module, and move together. */
async function planRenames(move: ModuleMove, rename: RenameOperation): Promise<RenameOperation[]> {
  const { sources, moduleFile, oldStem, newStem } = move;
  if (moduleFile.path !== `${oldStem}.rs` || !(await sources.isDirectory(oldStem))) return [rename];
  const newFilePath = rename.path === moduleFile.path ? rename.newPath : `${newStem}.rs`;
  return [
    { type: 'rename', path: oldStem, newPath: newStem },
    { type: 'rename', path: moduleFile.path, newPath: newFilePath },
  ];
}

function hasSameParent({ oldStem, newStem }: ModuleMove): boolean {
  return getParentDirectory(oldStem) === getParentDirectory(newStem);
}

async function planDeclarationChanges(move: ModuleMove): Promise<DeclarationChanges> {
  const { sources, crateDirectory, oldStem, newStem, declarations } = move;
  if (hasSameParent(move)) {
    const replacements = declarations.map(({ owner, name, nameOffset }) => ({
      ...owner,
      from: nameOffset,
      to: nameOffset + name.length,
      insert: getModuleName(newStem),
    }));
    return { creations: [], replacements };
  }

  const [outermostName = ''] = getRelativePath(crateDirectory, oldStem).split('/');
  const [rootDeclaration] = await readDeclarations(sources, `${crateDirectory}/${outermostName}`);
  const plan = await planDeclarations(sources, `${newStem}.rs`, {
    preferredRootPath: rootDeclaration?.owner.path,
    movedDeclaration: declarations[0],
  });
  const removals = declarations.map(({ owner, from, to }) => ({ ...owner, from, to, insert: '' }));
  return {
    creations: plan?.creations ?? [],
    replacements: [...removals, ...(plan?.replacements ?? [])],
    newOwnerPath: plan?.replacements.at(-1)?.path,
  };
}

/** A module that moves out of its crate has no valid path, unless the user adds a dependency. */
async function planPathChanges(
  move: ModuleMove,
  newOwnerPath: string | undefined,
  findReferences: ReferenceFinder,
): Promise<FileReplacement[]> {
  const { sources, crateDirectory, moduleFile, oldStem, newStem, declarations } = move;
  if ((await findCrateDirectory(sources, newStem)) !== crateDirectory) return [];
  const oldSegments = getModuleSegments(crateDirectory, oldStem);
  const newSegments = getModuleSegments(crateDirectory, newStem);

  const locations: FileLocation[] = [];
  for (const { owner, nameOffset } of declarations) {
    const position = getPositionAtOffset(owner.content, nameOffset);
    locations.push(...(await findReferences({ path: owner.path, ...position })));
  }
  const files = await readExistingFiles(sources, uniq(locations.map(({ path }) => path)));
  const referenceChanges = files.flatMap((file) => {
    const offsets = locations
      .filter(({ path }) => path === file.path)
      .map((location) => getOffsetAtPosition(file.content, location));
    const change = { oldSegments, newSegments, isNewOwner: file.path === newOwnerPath };
    const replacements = rewriteReferences(file.content.toString(), uniq(offsets), change);
    return replacements.map((replacement) => ({ ...file, ...replacement }));
  });
  if (hasSameParent(move)) return referenceChanges;
  const superChanges = rewriteSuperPaths(moduleFile.content.toString(), oldSegments);
  return [...referenceChanges, ...superChanges.map((change) => ({ ...moduleFile, ...change }))];
}

/** Keeps the first of two overlapping replacements. A declaration is also listed as a reference. */
function removeOverlaps(replacements: FileReplacement[]): FileReplacement[] {
  return uniqWith(
    replacements,
    (first, second) =>
      first.path === second.path && first.from < second.to && second.from < first.to,
  );
}

/**
 * Extends `rename` by the changes to `mod` lines and paths that keep the crate compiling. Resolves
 * to null when it needs none, and rejects with a `UserError` when no module can have the new path.
 */
export async function planModuleMove(
  sources: ProjectSources,
  rename: RenameOperation,
  findReferences: ReferenceFinder,
): Promise<FileOperation[] | null> {
  const move = await describeMove(sources, rename);
  if (move === null) return null;
  await validateDestination(move);
  const { creations, replacements, newOwnerPath } = await planDeclarationChanges(move);
  const pathChanges = await planPathChanges(move, newOwnerPath, findReferences);
  return [
    ...creations,
    ...createEditOperations(removeOverlaps([...replacements, ...pathChanges])),
    ...(await planRenames(move, rename)),
  ];
}
