/** An index into the 256-color palette, or a CSS color. */
export type AnsiColor = number | string;

export interface TextStyle {
  foreground?: AnsiColor;
  background?: AnsiColor;
  isBold?: boolean;
  isDim?: boolean;
  isUnderlined?: boolean;
}

const EXTENDED_FOREGROUND_CODE = 38;
const EXTENDED_BACKGROUND_CODE = 48;
const PALETTE_COLOR_MODE = 5;
const BASE_COLOR_COUNT = 8;

const STYLE_CHANGES_BY_CODE: Record<number, TextStyle> = {
  1: { isBold: true },
  2: { isDim: true },
  4: { isUnderlined: true },
  22: { isBold: false, isDim: false },
  24: { isUnderlined: false },
  39: { foreground: undefined },
  49: { background: undefined },
};

/** Removes `5;INDEX` or `2;RED;GREEN;BLUE` from the start of `codes`. */
function takeExtendedColor(codes: number[]): AnsiColor | undefined {
  if (codes.shift() === PALETTE_COLOR_MODE) return codes.shift();
  const [red = 0, green = 0, blue = 0] = codes.splice(0, 3);
  return `rgb(${red}, ${green}, ${blue})`;
}

function getStyleChange(code: number, remainingCodes: number[]): TextStyle | undefined {
  if (code >= 30 && code <= 37) return { foreground: code - 30 };
  if (code >= 40 && code <= 47) return { background: code - 40 };
  if (code >= 90 && code <= 97) return { foreground: code - 90 + BASE_COLOR_COUNT };
  if (code >= 100 && code <= 107) return { background: code - 100 + BASE_COLOR_COUNT };
  if (code === EXTENDED_FOREGROUND_CODE) return { foreground: takeExtendedColor(remainingCodes) };
  if (code === EXTENDED_BACKGROUND_CODE) return { background: takeExtendedColor(remainingCodes) };
  return STYLE_CHANGES_BY_CODE[code];
}

/** Applies the parameters of an SGR escape sequence, such as `1;31` in `ESC [ 1;31 m`. */
export function applySgrParameters(style: TextStyle, parameters: string): TextStyle {
  const codes = parameters.split(';').map(Number);
  let newStyle = style;
  for (let code = codes.shift(); code !== undefined; code = codes.shift()) {
    newStyle = code === 0 ? {} : { ...newStyle, ...getStyleChange(code, codes) };
  }
  return newStyle;
}
