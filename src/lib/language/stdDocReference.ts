/** Ends each value. Values are arbitrary Markdown, and std uses this character nowhere. */
const VALUE_TERMINATOR = '␞';

const REFERENCE_PATTERN =
  /`std-docs:([\w/-]+\.rs):(\d+)-(\d+)`(?:\s*```values\n([\s\S]*?)␞\n```)?/g;

export interface DocCommentLocation {
  /** Relative to the root of the standard library sources. */
  relativePath: string;
  startByte: number;
  endByte: number;
}

/**
 * A placeholder for a doc comment in the reduced standard library sources. The language server
 * passes it through as documentation, and the app reads the comment itself from the full sources.
 * It is written as code, which the server's Markdown rewriting leaves unchanged.
 */
interface StdDocReference extends DocCommentLocation {
  /** The whole reference, as it appears in the Markdown. */
  text: string;
  /** The values of the macro parameters that the comment uses. */
  values: string[];
}

export function formatStdDocReference({
  relativePath,
  startByte,
  endByte,
}: DocCommentLocation): string {
  return `\`std-docs:${relativePath}:${startByte}-${endByte}\``;
}

/** Returns a Rust attribute. The server fills in `parameters` when it expands the enclosing macro. */
export function formatReferenceTemplate(
  location: DocCommentLocation,
  parameters: readonly string[],
): string {
  const values = parameters.map((parameter) => `", ${parameter}, "${VALUE_TERMINATOR}`).join('');
  const lines = [formatStdDocReference(location), '```values', values, '```'];
  return `#[doc = concat!("${lines.join('\\n')}")]`;
}

export function findStdDocReferences(markdown: string): StdDocReference[] {
  return [...markdown.matchAll(REFERENCE_PATTERN)].map(
    ([text, relativePath = '', startByte, endByte, values]) => ({
      text,
      relativePath,
      startByte: Number(startByte),
      endByte: Number(endByte),
      values: values?.split(VALUE_TERMINATOR) ?? [],
    }),
  );
}
