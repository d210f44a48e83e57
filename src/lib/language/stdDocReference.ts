/**
 * Stands for a doc comment in the reduced standard library sources. The language server passes it
 * through as documentation, and the app reads the comment itself from the full sources.
 */
export interface StdDocReference {
  /** Relative to the root of the sources. */
  relativePath: string;
  startByte: number;
  endByte: number;
}

const REFERENCE_PATTERN = /`std-docs:([\w/-]+\.rs):(\d+)-(\d+)`/g;

/** The reference is inline code, which the server's Markdown rewriting leaves unchanged. */
export function formatStdDocReference(reference: StdDocReference): string {
  return `\`std-docs:${reference.relativePath}:${reference.startByte}-${reference.endByte}\``;
}

export function findStdDocReferences(markdown: string): StdDocReference[] {
  return [...markdown.matchAll(REFERENCE_PATTERN)].map(([, relativePath = '', start, end]) => ({
    relativePath,
    startByte: Number(start),
    endByte: Number(end),
  }));
}
