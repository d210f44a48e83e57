import { formatStdDocReference } from '@/lib/language/stdDocReference';

/** Two or more consecutive lines of `///` comments, or of `//!` comments. */
const DOC_COMMENT_PATTERN = /^ *(\/\/[/!])(?!\/).*(?:\n *\1(?!\/).*)+/gm;

/** A comment with half of a code block continues in a `#[doc = ...]` attribute. */
function isSelfContained(comment: string, precedingText: string): boolean {
  const fenceCount = comment.match(/^ *\/\/[/!] *```/gm)?.length ?? 0;
  return fenceCount % 2 === 0 && !precedingText.endsWith(']\n');
}

/** The server completes `vec![]` with square brackets because the macro's examples use them. */
function showsMacroBrackets(comment: string, source: string): boolean {
  const invocations = [...comment.matchAll(/(\w+)! ?[[{]/g)];
  return invocations.some(([, name = '']) => source.includes(`macro_rules! ${name} `));
}

/** Replaces doc comments with references to them. All code keeps its line and column. */
export function reduceSource(source: string, relativePath: string): string {
  return source.replace(DOC_COMMENT_PATTERN, (comment, marker: string, index: number) => {
    const precedingText = source.slice(0, index);
    if (!isSelfContained(comment, precedingText) || showsMacroBrackets(comment, source)) {
      return comment;
    }
    const startByte = Buffer.byteLength(precedingText);
    const endByte = startByte + Buffer.byteLength(comment);
    const lineBreaks = comment.replace(/[^\n]/g, '');
    return `${lineBreaks}${marker} ${formatStdDocReference({ relativePath, startByte, endByte })}`;
  });
}
