import { type Element, isTag } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import type { TableCell, TableToken } from '@/lib/markdown/tokens';

import { convertInlines, type HrefResolver } from './convertInlines';

const ALIGNMENTS = ['left', 'center', 'right'] as const;

/** The first row is the header. */
export function convertTable(table: Element, resolveHref: HrefResolver): TableToken {
  const [headerCells = [], ...rows] = DomUtils.getElementsByTagName('tr', table).map((row) =>
    row.children.filter(isTag),
  );
  const convertCell = (cell: Element): TableCell => ({
    tokens: convertInlines(cell.children, resolveHref),
  });
  return {
    type: 'table',
    align: headerCells.map(
      ({ attribs }) => ALIGNMENTS.find((name) => attribs.style?.includes(name)) ?? null,
    ),
    header: headerCells.map(convertCell),
    rows: rows.map((cells) => cells.map(convertCell)),
  };
}
