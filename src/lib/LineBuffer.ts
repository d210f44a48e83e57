/** Far above cargo's longest JSON line. It bounds the memory of a line that never ends. */
const MAX_BUFFERED_LENGTH = 4 * 1024 * 1024;

export interface LineBuffer {
  appendText: (text: string) => void;
  /** Removes and returns the next line with its LF or CR, or null when none is complete. */
  takeLine: () => string | null;
  takeRemainder: () => string;
}

export function createLineBuffer(): LineBuffer {
  let bufferedText = '';

  function takeText(length: number): string {
    const text = bufferedText.slice(0, length);
    bufferedText = bufferedText.slice(length);
    return text;
  }

  return {
    appendText(text) {
      bufferedText += text;
    },
    takeLine() {
      const terminatorIndex = bufferedText.search(/[\r\n]/);
      if (terminatorIndex !== -1) return takeText(terminatorIndex + 1);
      return bufferedText.length > MAX_BUFFERED_LENGTH ? takeText(bufferedText.length) : null;
    },
    takeRemainder: () => takeText(bufferedText.length),
  };
}
