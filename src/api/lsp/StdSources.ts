import { parseDocComment } from '@/lib/language/docComment';
import { findStdDocReferences } from '@/lib/language/stdDocReference';
import { decodeUtf8 } from '@/lib/utf8';

import type { System } from '../System';
import type { AnalysisScope } from './AnalysisScope';

/**
 * The two copies of the standard library's sources. The server usually reads a reduced copy that
 * preserves all source positions, and the editor always opens the full one.
 */
export interface StdSources {
  serverDirectory: string;
  getServerPath: (userPath: string) => string;
  getUserPath: (serverPath: string) => string;
  /** Replaces each reference to a doc comment in the server's Markdown with that comment. */
  expandDocumentation: (markdown: string) => Promise<string>;
}

function replaceDirectory(path: string, oldDirectory: string, newDirectory: string): string {
  return path.startsWith(`${oldDirectory}/`)
    ? newDirectory + path.slice(oldDirectory.length)
    : path;
}

export async function createStdSources(system: System, scope: AnalysisScope): Promise<StdSources> {
  const { stdSourceDirectory } = await system.toolchain.getLayout();
  const fullDirectory = `${stdSourceDirectory}/full`;
  const serverDirectory = `${stdSourceDirectory}/${scope.stdView}`;

  return {
    serverDirectory,
    getServerPath: (path) => replaceDirectory(path, fullDirectory, serverDirectory),
    getUserPath: (path) => replaceDirectory(path, serverDirectory, fullDirectory),
    async expandDocumentation(markdown) {
      let expandedMarkdown = markdown;
      for (const reference of findStdDocReferences(markdown)) {
        const { relativePath, startByte, endByte, values } = reference;
        const source = await system.fileSystem.readFile(`${fullDirectory}/${relativePath}`);
        const text = parseDocComment(decodeUtf8(source.subarray(startByte, endByte)), values);
        expandedMarkdown = expandedMarkdown.replace(reference.text, () => text);
      }
      return expandedMarkdown;
    },
  };
}
