import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetAtPosition } from '@/lib/documents/positions';
import { hidePrivateFields, splitHover } from '@/lib/language/hoverText';
import { getSymbolLocation } from '@/lib/language/sourceFile';
import { isInsideDirectory } from '@/lib/paths';

import type { LanguageClient } from '../LanguageClient';
import { requestCallType } from './cursorType';
import { requestDocumentation } from './documentation';
import { requestLocations } from './navigation';

interface SymbolDocumentation {
  /** Rust code: the concrete type of a call, then the symbol's module and declaration. */
  declarations: string[];
  markdown: string;
}

export async function requestSymbolDocumentation(
  client: LanguageClient,
  file: OpenFile,
  workspaceDirectory: string,
  abortSignal: AbortSignal,
): Promise<SymbolDocumentation | null> {
  const location = getSymbolLocation(file);
  const word = file.editorState.wordAt(getOffsetAtPosition(file.content, location));
  const [hover, callType, definitions] = await Promise.all([
    requestDocumentation(client, location, abortSignal),
    word && requestCallType(client, file, word, abortSignal),
    requestLocations(client, 'definition', location, abortSignal),
  ]);
  if (hover === null) return null;
  const { codeBlocks, markdown } = splitHover(hover);
  const isUsersOwn = definitions.some(({ path }) => isInsideDirectory(path, workspaceDirectory));
  const declarations = isUsersOwn ? codeBlocks : codeBlocks.map(hidePrivateFields);
  return { declarations: callType === null ? declarations : [callType, ...declarations], markdown };
}
