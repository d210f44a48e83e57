import fc from 'fast-check';

const TEXT_UNITS = ['a', 'fn ', '\t', '{', 'é', '漢', '\n', '\n', '\r\n', '\r\n', '\r', '\uFEFF'];

/** Text with mixed line endings, lone CRs and BOMs. Each character is one UTF-16 code unit. */
export const rawTextArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_UNITS),
  maxLength: 30,
  size: 'max',
});
