import type { TokenKind } from '@/lib/editor/syntax/Language';
import type { SyntaxColors } from '@/theme/Theme';

/** Returns undefined for plain text, which then needs no text element of its own. */
export function getTokenColor(kind: TokenKind | null, syntax: SyntaxColors): string | undefined {
  return kind === null || kind === 'variable' ? undefined : syntax[kind];
}
