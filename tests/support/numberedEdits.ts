import { range } from 'es-toolkit';

/** Edits only append numbered lines, so a text identifies its file and how many edits it holds. */
export function createText(fileIndex: number, editCount: number) {
  return `file ${fileIndex}${range(editCount)
    .map((editIndex) => `\nedit ${editIndex}`)
    .join('')}`;
}

export const countEdits = (text: string) => text.split('\n').length - 1;
