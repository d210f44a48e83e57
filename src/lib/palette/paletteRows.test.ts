import { noop } from 'es-toolkit';

import { createPathRanker } from '@/lib/search/pathRanker';

import { parsePaletteQuery } from './paletteQuery';
import { listPaletteRows, type PaletteRow, type PaletteSources } from './paletteRows';

const SOURCES: PaletteSources = {
  rankPaths: createPathRanker(['Cargo.toml', 'src/format.rs']),
  recentPaths: ['src/format.rs'],
  commands: ['Save', 'Format', 'Delete line'].map((label) => ({
    id: label,
    label,
    icon: { body: '' },
    runCommand: noop,
  })),
  recentCommandIds: ['Save', 'Unregistered'],
  symbols: [{ name: 'format_row', kind: 'function', location: { path: '/a', line: 0, column: 0 } }],
  lineCount: 20,
};

function describeRow(row: PaletteRow): string {
  switch (row.type) {
    case 'heading':
      return `[${row.title}]`;
    case 'file':
      return row.position ? `${row.path} line=${row.position.line}` : row.path;
    case 'command':
      return row.command.label;
    case 'symbol':
      return row.symbol.name;
    case 'line':
      return `line=${row.position.line} column=${row.position.column}`;
  }
}

test.each([
  ['recent items come first', '', ['[Recent]', 'src/format.rs', 'Save', '[Files]', 'Cargo.toml']],
  [
    'a word finds files, commands and symbols',
    'format',
    ['[Files]', 'src/format.rs', '[Commands]', 'Format', '[Symbols]', 'format_row'],
  ],
  ['scattered letters find no command without the prefix', 'ltn', []],
  ['scattered letters find a command with the prefix', '>ltn', ['Delete line']],
  ['> lists every command', '>', ['[Recent]', 'Save', '[Commands]', 'Delete line', 'Format']],
  ['# lists only symbols', '#format', ['format_row']],
  ['a number is a line', '12', ['line=11 column=0']],
  [': takes a column', ':12:5', ['line=11 column=4']],
  ['a line past the end is not offered', ':21', []],
  ['a path takes a line', 'format.rs:7:2', ['[Files]', 'src/format.rs line=6']],
])('%s', (_description, text, expectedRows) => {
  expect(listPaletteRows(SOURCES, parsePaletteQuery(text)).map(describeRow)).toEqual(expectedRows);
});
