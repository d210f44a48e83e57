import type { TextMatch } from './lineMatcher';

/** An escape, or a group as `$1`, `$name`, `${10}` or `${name}`. */
const SEQUENCE_PATTERN = /\\[nt\\]|\$(?:\$|\d|[a-z_]\w*|\{\w+\})/gi;

const ESCAPED_CHARACTERS: Record<string, string> = {
  $$: '$',
  '\\n': '\n',
  '\\t': '\t',
  '\\\\': '\\',
};

/**
 * Expands `template` for a regex match. Unlike in ripgrep, a reference to no group stays as it is,
 * because in Rust `$name` is more likely a macro's variable.
 */
export function expandReplacement(template: string, { groups }: TextMatch): string {
  if (groups === null) return template;
  return template.replace(
    SEQUENCE_PATTERN,
    (sequence) =>
      ESCAPED_CHARACTERS[sequence] ?? groups.get(sequence.replace(/[${}]/g, '')) ?? sequence,
  );
}
