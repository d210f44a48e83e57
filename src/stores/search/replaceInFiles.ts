import type { Text } from '@codemirror/state';

import { readTextFile } from '@/api/files/textFiles';
import type { ProjectSearchResult } from '@/api/ripgrep/searchProject';
import type { System } from '@/api/System';
import { type EditOperation, StaleTextError } from '@/lib/documents/FileOperation';
import { UserError } from '@/lib/errors';
import {
  createLineReplacer,
  type LineReplacer,
  UNSUPPORTED_PATTERN_MESSAGE,
} from '@/lib/search/lineReplacer';
import type { LineResult } from '@/lib/search/ripgrepOutput';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectFileByPath } from '../openFiles/selectors';

interface ReplaceRequest extends Pick<ProjectSearchResult, 'query' | 'files'> {
  projectDirectory: string;
  replacement: string;
}

function createOperation(
  path: string,
  content: Text,
  lines: readonly LineResult[],
  replaceLine: LineReplacer,
): EditOperation {
  const edits = lines.flatMap((lineResult) => {
    const { line, text } = lineResult;
    if (line >= content.lines || content.line(line + 1).text !== text)
      throw new StaleTextError(path);
    const changes = replaceLine(lineResult);
    if (changes === null) throw new UserError(UNSUPPORTED_PATTERN_MESSAGE);
    return changes.map(({ from, to, insert }) => ({
      range: { startLine: line, startCol: from, endLine: line, endCol: to },
      newText: insert,
    }));
  });
  return { type: 'edit', path, expectedContent: content, edits };
}

/** Replaces exactly the matches in `files` as one undo step, or rejects and changes nothing. */
export async function replaceInFiles(
  { system, openFiles }: { system: System; openFiles: OpenFilesStore },
  { projectDirectory, query, files, replacement }: ReplaceRequest,
): Promise<void> {
  const replaceLine = createLineReplacer(query, replacement);
  const operations: EditOperation[] = [];
  for (const file of files) {
    const path = `${projectDirectory}/${file.path}`;
    const { content } =
      selectFileByPath(openFiles.getState(), path) ?? (await readTextFile(system.fileSystem, path));
    operations.push(createOperation(path, content, file.lines, replaceLine));
  }
  await openFiles.getState().applyWorkspaceEdit(`Replace ${query.text}`, operations);
}
