import { sortBy } from 'es-toolkit';
import fuzzysort from 'fuzzysort';

import type { Command } from '@/lib/commands/Command';
import type { ProjectSymbol } from '@/lib/language/symbols';
import type { TextPosition } from '@/lib/model/position';
import { parseLineReference } from '@/lib/search/parseLineReference';
import type { PathRanker } from '@/lib/search/pathRanker';

import type { PaletteQuery } from './paletteQuery';

/**
 * The number of files at the top of the mixed list, kept small so that commands and symbols are
 * near.
 */
const LEADING_FILE_COUNT = 5;
const LEADING_COMMAND_COUNT = 3;

/**
 * On fuzzysort's scale of 0 to 1. It keeps a file name query from matching a command by
 * coincidence.
 */
const MIN_MIXED_COMMAND_SCORE = 0.6;

/** A path with the line and column of a compiler message. */
const PATH_WITH_POSITION_PATTERN = /^(.+?):([\d:]*)$/;

export type PaletteItem =
  | { type: 'file'; path: string; matchedIndexes: readonly number[]; position?: TextPosition }
  | { type: 'command'; command: Command; matchedIndexes: readonly number[] }
  | { type: 'symbol'; symbol: ProjectSymbol; matchedIndexes: readonly number[] }
  | { type: 'line'; position: TextPosition };

export type PaletteRow = PaletteItem | { type: 'heading'; title: string };

export interface PaletteSources {
  /** All paths are relative to the project's directory. */
  rankPaths: PathRanker;
  recentPaths: readonly string[];
  commands: readonly Command[];
  recentCommandIds: readonly string[];
  symbols: readonly ProjectSymbol[];
  /** Of the active file, or 0 without one. */
  lineCount: number;
}

function createGroup(title: string, items: readonly PaletteItem[]): PaletteRow[] {
  return items.length === 0 ? [] : [{ type: 'heading', title }, ...items];
}

function createCommandItem(command: Command): PaletteItem {
  return { type: 'command', command, matchedIndexes: [] };
}

function createFileItem(path: string): PaletteItem {
  return { type: 'file', path, matchedIndexes: [] };
}

function listRecentCommands({ commands, recentCommandIds }: PaletteSources): PaletteItem[] {
  return recentCommandIds
    .flatMap((commandId) => commands.filter(({ id }) => id === commandId))
    .map(createCommandItem);
}

function findFiles({ rankPaths }: PaletteSources, term: string): PaletteItem[] {
  const [, pathTerm = term, lineReference = ''] = PATH_WITH_POSITION_PATTERN.exec(term) ?? [];
  const position = parseLineReference(lineReference) ?? undefined;
  return rankPaths(pathTerm).map((rankedPath) => ({ type: 'file', ...rankedPath, position }));
}

function findCommands({ commands }: PaletteSources, term: string, threshold = 0): PaletteItem[] {
  return fuzzysort
    .go(term, commands, { key: 'label', threshold, limit: commands.length })
    .map((result) => ({ type: 'command', command: result.obj, matchedIndexes: result.indexes }));
}

function findSymbols({ symbols }: PaletteSources, term: string): PaletteItem[] {
  return fuzzysort
    .go(term, symbols, { key: 'name', threshold: 0, limit: symbols.length })
    .map((result) => ({ type: 'symbol', symbol: result.obj, matchedIndexes: result.indexes }));
}

function findLine({ lineCount }: PaletteSources, term: string): PaletteItem[] {
  const position = parseLineReference(term);
  return position !== null && position.line < lineCount ? [{ type: 'line', position }] : [];
}

function listAllCommands(sources: PaletteSources): PaletteRow[] {
  const otherCommands = sources.commands.filter(({ id }) => !sources.recentCommandIds.includes(id));
  return [
    ...createGroup('Recent', listRecentCommands(sources)),
    ...createGroup('Commands', sortBy(otherCommands, ['label']).map(createCommandItem)),
  ];
}

function listInitialRows(sources: PaletteSources): PaletteRow[] {
  const { rankPaths, recentPaths } = sources;
  const otherPaths = rankPaths('')
    .map(({ path }) => path)
    .filter((path) => !recentPaths.includes(path));
  return [
    ...createGroup('Recent', [...recentPaths.map(createFileItem), ...listRecentCommands(sources)]),
    ...createGroup('Files', otherPaths.map(createFileItem)),
  ];
}

function findRowsInAllSources(sources: PaletteSources, term: string): PaletteRow[] {
  const files = findFiles(sources, term);
  const commands = findCommands(sources, term, MIN_MIXED_COMMAND_SCORE);
  // Symbols load last, so they are placed where they do not shift the first rows.
  return [
    ...findLine(sources, term),
    ...createGroup('Files', files.slice(0, LEADING_FILE_COUNT)),
    ...createGroup('Commands', commands.slice(0, LEADING_COMMAND_COUNT)),
    ...createGroup('Symbols', findSymbols(sources, term)),
    ...createGroup('More files', files.slice(LEADING_FILE_COUNT)),
  ];
}

export function listPaletteRows(sources: PaletteSources, query: PaletteQuery): PaletteRow[] {
  const { mode, term } = query;
  switch (mode) {
    case 'all':
      return term === '' ? listInitialRows(sources) : findRowsInAllSources(sources, term);
    case 'commands':
      return term === '' ? listAllCommands(sources) : findCommands(sources, term);
    case 'symbols':
      return findSymbols(sources, term);
    case 'line':
      return findLine(sources, term);
  }
}
