import fc from 'fast-check';

import { createFileDiff } from '@tests/support/git/fileDiff';

import { applyHunks, removeHunk, splitLines } from './hunks';

const texts = fc.string({
  unit: fc.constantFrom('a', 'b', '\n', '\r\n', '\r', '\\', '-- '),
  size: 'medium',
});

test('all hunks together give the new text', () => {
  fc.assert(
    fc.property(texts, texts, (oldText, newText) => {
      const { hunks } = createFileDiff(oldText, newText);
      expect(applyHunks(splitLines(oldText), hunks).join('')).toBe(newText);
    }),
  );
});

test('removing one hunk leaves the others', () => {
  fc.assert(
    fc.property(texts, texts, (oldText, newText) => {
      const diff = createFileDiff(oldText, newText);
      for (const hunk of diff.hunks) {
        const otherHunks = diff.hunks.filter((other) => other !== hunk);
        expect(removeHunk(newText, diff, hunk)).toBe(
          applyHunks(splitLines(oldText), otherHunks).join(''),
        );
      }
    }),
  );
});

test('a hunk is not removed from text that does not match its diff', () => {
  const diff = createFileDiff('a\n', 'b\n');

  expect(removeHunk('c\nb\n', diff, diff.hunks[0]!)).toBeNull();
});

describe('a hunk id', () => {
  const getLastId = (newText: string) => createFileDiff('a\nb\nc\n', newText).hunks.at(-1)?.id;

  test('survives a change above the hunk', () => {
    expect(getLastId('new\na\nb\nx\nc\n')).toBe(getLastId('a\nb\nx\nc\n'));
  });

  test('differs for the same text at another line', () => {
    expect(getLastId('a\nx\nb\nc\n')).not.toBe(getLastId('a\nb\nx\nc\n'));
  });

  test('differs for other text at the same line', () => {
    expect(getLastId('a\nb\ny\nc\n')).not.toBe(getLastId('a\nb\nx\nc\n'));
  });
});
