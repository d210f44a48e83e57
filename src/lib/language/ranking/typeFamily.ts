const REFERENCE_PATTERN = /^(&('\w+ )?(mut )?)+/;

/** The family of every type that the table of frequencies does not name. */
export const OTHER_FAMILY = '*';

/** Types that have the same methods, and are used alike. */
const FAMILY_PATTERNS: [RegExp, string][] = [
  [/^[A-Z]$/, OTHER_FAMILY],
  [/^\[/, 'slice'],
  [/^[iu](8|16|32|64|128|size)$/, 'integer'],
  [/^f(32|64)$/, 'float'],
  [/^(impl |dyn )\w*Iterator\b/, 'Iterator'],
  [/^(Into)?(Iter|Keys|Values)(Mut)?\b/, 'Iterator'],
  [/^(Args|Bytes|Chars|CharIndices|Chunks|Drain|Lines|R?Split\w*|Windows)\b/, 'Iterator'],
  [/^(Chain|Cloned|Copied|Enumerate|Filter|FilterMap|FlatMap|Flatten|Map|Rev|Zip)</, 'Iterator'],
  [/^(Skip|SkipWhile|StepBy|Take|TakeWhile)</, 'Iterator'],
];

/** Reduces a type to the key under which its methods are counted: `&mut Vec<u8>` to `Vec`. */
export function getTypeFamily(typeText: string): string {
  const referent = typeText.replace(REFERENCE_PATTERN, '');
  const family = FAMILY_PATTERNS.find(([pattern]) => pattern.test(referent))?.[1];
  return family ?? /^(?!impl |dyn )\w+/.exec(referent)?.[0] ?? OTHER_FAMILY;
}
