import * as lsp from 'vscode-languageserver-protocol';

import {
  findPrimitiveMemberAddress,
  findSymbolAddress,
  type SymbolUrls,
} from '@/lib/apiDocs/symbolAddress';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetAtPosition, getPositionAtOffset } from '@/lib/documents/positions';
import { hidePrivateFields, splitHover } from '@/lib/language/hoverText';
import { getSymbolLocation } from '@/lib/language/sourceFile';
import type { DocAddress } from '@/lib/learn/DocAddress';
import { isInsideDirectory } from '@/lib/paths';

import type { LanguageClient } from '../LanguageClient';
import { requestCallType } from './cursorType';
import { requestDocumentation } from './documentation';
import { requestReceiverType } from './expressionType';
import { requestLocations } from './navigation';

const EXTERNAL_DOCS_REQUEST = new lsp.RequestType<
  lsp.TextDocumentPositionParams,
  SymbolUrls | null,
  unknown
>('experimental/externalDocs');

interface SymbolDocumentation {
  /** Rust code: the concrete type of a call, then the symbol's module and declaration. */
  declarations: string[];
  markdown: string;
  /** The symbol's page of API documentation. */
  pageAddress: DocAddress | null;
}

/** Resolves to the type before the `::` or `.` that ends at `nameOffset`. */
async function requestOwnerType(
  client: LanguageClient,
  { path, content }: OpenFile,
  nameOffset: number,
): Promise<string> {
  const textBefore = content.sliceString(content.lineAt(nameOffset).from, nameOffset);
  if (!/\S\.$/.test(textBefore)) return /(\w+)::$/.exec(textBefore)?.[1] ?? '';
  const position = getPositionAtOffset(content, nameOffset - 2);
  return (await requestReceiverType(client, { path, ...position })) ?? '';
}

export async function requestSymbolDocumentation(
  client: LanguageClient,
  file: OpenFile,
  workspaceDirectory: string,
  abortSignal: AbortSignal,
): Promise<SymbolDocumentation | null> {
  const location = getSymbolLocation(file);
  const word = file.editorState.wordAt(getOffsetAtPosition(file.content, location));
  const [hover, callType, definitions, urls, ownerType] = await Promise.all([
    requestDocumentation(client, location, abortSignal),
    word && requestCallType(client, file, word, abortSignal),
    requestLocations(client, 'definition', location, abortSignal),
    client.sendUserRequest(EXTERNAL_DOCS_REQUEST, client.encodeLocation(location), abortSignal),
    word ? requestOwnerType(client, file, word.from) : '',
  ]);
  if (hover === null) return null;
  const { codeBlocks, markdown } = splitHover(hover);
  const isUsersOwn = definitions.some(({ path }) => isInsideDirectory(path, workspaceDirectory));
  const declarations = isUsersOwn ? codeBlocks : codeBlocks.map(hidePrivateFields);
  return {
    declarations: callType === null ? declarations : [callType, ...declarations],
    markdown,
    pageAddress:
      findSymbolAddress(urls) ?? findPrimitiveMemberAddress(codeBlocks.join('\n'), ownerType),
  };
}
