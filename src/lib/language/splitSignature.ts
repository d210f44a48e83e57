import type { OffsetRange } from '@/lib/documents/positions';

interface SignatureParts {
  prefix: string;
  parameter: string;
  suffix: string;
}

/** The opening delimiters of struct fields, function parameters and generics. */
const LIST_OPENERS = [' { ', '(', '<'];

/** Keeps the item's name and the opener of its list, and elides the rest of `prefix`. */
function abbreviatePrefix(prefix: string): string {
  const opener = LIST_OPENERS.find((candidate) => prefix.includes(candidate));
  if (opener === undefined) return prefix;
  const name = prefix.slice(0, prefix.search(/[{(<]/)).trimEnd();
  return prefix.endsWith(opener) ? `${name}${opener}` : `${name}${opener}…, `;
}

/** Splits `label` at the parameter, with a short prefix if the parameter ends past `maxLength`. */
export function splitSignature(
  label: string,
  parameterRange: OffsetRange | null,
  maxLength: number,
): SignatureParts {
  const { from, to } = parameterRange ?? { from: 0, to: 0 };
  const prefix = label.slice(0, from);
  return {
    prefix: to > maxLength ? abbreviatePrefix(prefix) : prefix,
    parameter: label.slice(from, to),
    suffix: label.slice(to),
  };
}
