import { mapAtoms } from './regexSource';
import { startsWithWordCharacter } from './wordCharacters';

interface EncodedLine {
  text: string;
  /** Returns the offset in the original line, or undefined for one inside an encoded character. */
  decodeOffset: (encodedOffset: number) => number | undefined;
}

/** The form in which a regex and the lines that it searches are given to RE2. */
export interface SearchEncoding {
  encodeRegex: (source: string) => string;
  encodeLine: (lineText: string) => EncodedLine;
}

export const IDENTITY_ENCODING: SearchEncoding = {
  encodeRegex: (source) => source,
  encodeLine: (text) => ({ text, decodeOffset: (offset) => offset }),
};

/**
 * RE2's `\b` supports only ASCII, and RE2 has no lookahead with which to emulate it. So each
 * character is put between two ASCII markers of its own kind: `w` for a word character, and a space
 * for any other. A line break, which no line contains, follows the first marker, so that the regex
 * cannot match a marker as a character.
 */
export const WORD_BOUNDARY_ENCODING: SearchEncoding = {
  encodeRegex: (source) => mapAtoms(source, (atom) => `(?:.\\n${atom}.)`),
  encodeLine(lineText) {
    const offsets = new Map([[0, 0]]);
    let text = '';
    let offset = 0;
    for (const character of lineText) {
      const marker = startsWithWordCharacter(character) ? 'w' : ' ';
      text += `${marker}\n${character}${marker}`;
      offset += character.length;
      offsets.set(text.length, offset);
    }
    return { text, decodeOffset: (encodedOffset) => offsets.get(encodedOffset) };
  },
};
