import { createDocument } from '@/lib/documents/textFormat';
import type { ProjectSources } from '@/lib/modules/moduleFiles';
import { getBaseName, getParentDirectory } from '@/lib/paths';

/** A package at `/demo` with a manifest and `files`, by relative path. */
export function createMemorySources(files: Record<string, string>): ProjectSources {
  const contentsByPath = new Map(
    Object.entries({ 'Cargo.toml': '', ...files }).map(([path, text]) => [
      `/demo/${path}`,
      createDocument(text),
    ]),
  );
  return {
    projectDirectory: '/demo',
    readSource: (path) => Promise.resolve(contentsByPath.get(path) ?? null),
    isDirectory: (directory) =>
      Promise.resolve([...contentsByPath.keys()].some((path) => path.startsWith(`${directory}/`))),
    listEntryNames: (directory) =>
      Promise.resolve(
        [...contentsByPath.keys()]
          .filter((path) => getParentDirectory(path) === directory)
          .map((path) => getBaseName(path)),
      ),
  };
}
