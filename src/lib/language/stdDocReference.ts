export interface DocCommentLocation {
  /** Relative to the root of the standard library sources. */
  relativePath: string;
  startByte: number;
  endByte: number;
}

/**
 * Stands for a doc comment in the reduced standard library sources. The language server passes it
 * through as documentation, and the app reads the comment itself from the full sources.
 */
export interface StdDocReference extends DocCommentLocation {
  /** The values of the macro parameters that the comment uses, by name. */
  bindings: Record<string, string>;
}

const REFERENCE_PATTERN = /`std-docs:([\w/-]+\.rs):(\d+)-(\d+)((?:;\w+=[^;=`]*)*)`/g;

/** The reference is inline code, which the server's Markdown rewriting leaves unchanged. */
export function formatStdDocReference(reference: StdDocReference): string {
  const { relativePath, startByte, endByte, bindings } = reference;
  const assignments = Object.entries(bindings).map(([name, value]) => `;${name}=${value}`);
  return `\`std-docs:${relativePath}:${startByte}-${endByte}${assignments.join('')}\``;
}

function parseBindings(assignments: string): Record<string, string> {
  const matches = [...assignments.matchAll(/;(\w+)=([^;]*)/g)];
  return Object.fromEntries(matches.map(([, name = '', value = '']) => [name, value]));
}

export function findStdDocReferences(markdown: string): StdDocReference[] {
  return [...markdown.matchAll(REFERENCE_PATTERN)].map(
    ([, relativePath = '', startByte, endByte, assignments = '']) => ({
      relativePath,
      startByte: Number(startByte),
      endByte: Number(endByte),
      bindings: parseBindings(assignments),
    }),
  );
}
