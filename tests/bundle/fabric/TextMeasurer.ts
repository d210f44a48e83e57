import { readFileSync } from 'node:fs';

import { memoize, pick, sum, sumBy } from 'es-toolkit';
import { create as parseFont, type Font, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';

import { PIXEL_RATIO } from './display';
import { isTextInput, type NativeProps, type NativeView, type Size } from './NativeView';

const DEFAULT_FONT_SIZE = 14;

/** Estimates, in ems, for text in a system font. */
const SYSTEM_FONT_ADVANCE = 0.6;
const SYSTEM_FONT_LINE_HEIGHT = 1.2;

const INHERITED_PROP_NAMES = [
  'allowFontScaling',
  'fontFamily',
  'fontSize',
  'letterSpacing',
  'lineHeight',
  'maxFontSizeMultiplier',
  'textTransform',
];

/** Layout rounds each edge to a pixel. */
const ROUNDING_TOLERANCE = 1;

/** A word of prose. An identifier, a path or an address may be longer than any line. */
const PROSE_WORD_PATTERN = /^\p{L}{2,12}\p{P}?$/u;

interface Glyph extends Size {
  character: string;
}

registerFormat(TTFFont);

const readFont = memoize((path: string) => parseFont(readFileSync(path)) as Font);
const roundUpToPixel = (length: number) => Math.ceil(length * PIXEL_RATIO) / PIXEL_RATIO;

/** Breaks after spaces, and inside a word that is wider than `maxWidth`. */
function breakLines(glyphs: Glyph[], maxWidth: number): Glyph[][] {
  const lines: Glyph[][] = [[]];
  let lineWidth = 0;
  for (const glyph of glyphs) {
    const line = lines.at(-1)!;
    const isOverflowing =
      line.length > 0 && glyph.character !== ' ' && lineWidth + glyph.width > maxWidth;
    if (line.at(-1)?.character === '\n' || isOverflowing) {
      const wordIndex = line.findLastIndex(({ character }) => /\s/.test(character)) + 1;
      const nextLine = wordIndex > 0 ? line.splice(wordIndex) : [];
      lines.push(nextLine);
      lineWidth = sumBy(nextLine, ({ width }) => width);
    }
    lines.at(-1)!.push(glyph);
    lineWidth += glyph.width;
  }
  return lines;
}

function splitWords(glyphs: Glyph[]): Glyph[][] {
  const words: Glyph[][] = [[]];
  for (const glyph of glyphs) {
    if (/\s/.test(glyph.character)) words.push([]);
    else words.at(-1)!.push(glyph);
  }
  return words;
}

export type TextMeasurer = ReturnType<typeof createTextMeasurer>;

/** Measures text by the advances in the app's font files, without kerning or ligatures. */
export function createTextMeasurer(fontScale: number) {
  const fonts = new Map<string | undefined, Font>();

  function measureGlyphs(text: string, style: NativeProps): Glyph[] {
    const font = fonts.get(style.fontFamily);
    const {
      fontSize = DEFAULT_FONT_SIZE,
      letterSpacing = 0,
      maxFontSizeMultiplier = Infinity,
    } = style;
    const scale = style.allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier);
    const fontLineHeight = font
      ? (font.ascent - font.descent) / font.unitsPerEm
      : SYSTEM_FONT_LINE_HEIGHT;
    const height = (style.lineHeight ?? fontLineHeight * fontSize) * scale;

    return Array.from(
      style.textTransform === 'uppercase' ? text.toUpperCase() : text,
      (character) => {
        const advance = font
          ? font.glyphForCodePoint(character.codePointAt(0)!).advanceWidth / font.unitsPerEm
          : SYSTEM_FONT_ADVANCE;
        const width = character === '\n' ? 0 : (advance * fontSize + letterSpacing) * scale;
        return { character, width, height };
      },
    );
  }

  function listGlyphs(view: NativeView, parentStyle: NativeProps = {}): Glyph[] {
    const { text = '', placeholder = ' ' } = view.props;
    const style = { ...parentStyle, ...pick(view.props, INHERITED_PROP_NAMES) };
    if (isTextInput(view)) return measureGlyphs(text || placeholder, style);
    return [
      ...measureGlyphs(text, style),
      ...view.children.flatMap((child) => listGlyphs(child, style)),
    ];
  }

  return {
    loadFont: (fontFamily: string, path: string) => void fonts.set(fontFamily, readFont(path)),
    /** Returns a word that is wider than the paragraph `view`, and so is split across lines. */
    findSplitWord: (view: NativeView): string | undefined => {
      if (view.props.numberOfLines === 1) return undefined;
      return splitWords(listGlyphs(view))
        .filter((word) => sumBy(word, ({ width }) => width) > view.frame.width + ROUNDING_TOLERANCE)
        .map((word) => word.map(({ character }) => character).join(''))
        .find((word) => PROSE_WORD_PATTERN.test(word));
    },
    /** Returns the size of the content of a paragraph or a text input. */
    measureText: (view: NativeView, maxWidth: number): Size => {
      const { numberOfLines = 0, multiline } = view.props;
      const isSingleLine = numberOfLines === 1 || (isTextInput(view) && multiline !== true);
      const lines = breakLines(listGlyphs(view), isSingleLine ? Infinity : maxWidth);
      const shownLines = numberOfLines > 0 ? lines.slice(0, numberOfLines) : lines;
      const lineWidths = shownLines.map((line) => sumBy(line, ({ width }) => width));
      const lineHeights = shownLines.map((line) =>
        Math.max(0, ...line.map(({ height }) => height)),
      );
      return {
        width: Math.min(maxWidth, roundUpToPixel(Math.max(...lineWidths))),
        height: roundUpToPixel(sum(lineHeights)),
      };
    },
  };
}
