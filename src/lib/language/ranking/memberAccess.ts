/**
 * A chain of fields and method calls. It ends before nested arguments, and the next chain then
 * starts at their closing parenthesis. ripgrep reads this pattern too, so it has no lookaround.
 */
export const ACCESS_CHAIN_PATTERN =
  /(?:\w+(?:\([^().]*\))?|[)\]"])\??(?:\s*\.[a-z_]\w*(?:\([^().]*\))?\??)+/g;

const LINK_PATTERN = /^\w+|(?<=\.)\w+|^./g;

/** A placeholder for the member that is being completed. */
const PLACEHOLDER = '_';

/** Keyed by `member`, and by `receiver.member`, where the receiver is the previous name. */
export type AccessCounts = Map<string, number>;

function listLinks(chain: string): string[] {
  return chain.match(LINK_PATTERN) ?? [];
}

/** Adds the fields and methods that `source` uses to `counts`. */
export function countAccesses(source: string, counts: AccessCounts = new Map()): AccessCounts {
  for (const chain of source.match(ACCESS_CHAIN_PATTERN) ?? []) {
    let receiverName: string | undefined;
    for (const name of listLinks(chain)) {
      const keys = receiverName === undefined ? [] : [name, `${receiverName}.${name}`];
      for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
      receiverName = name;
    }
  }
  return counts;
}

/** Returns the name under which `countAccesses` would count the receiver of a final dot. */
export function findReceiverName(textBeforeMember: string): string {
  const chain = (textBeforeMember + PLACEHOLDER).match(ACCESS_CHAIN_PATTERN)?.at(-1) ?? '';
  return chain.endsWith(`.${PLACEHOLDER}`) ? (listLinks(chain).at(-2) ?? '') : '';
}
