import { memoize } from 'es-toolkit';

import {
  type Access,
  type Loan,
  type MirBody,
  MirFormatError,
  type MirSpan,
  type MirVariable,
  type Statement,
} from './mir';
import { parseAccesses, parsePlaces } from './parseAccesses';

const TITLE_PATTERN = /^\/\/ MIR for `(.+)` 0 nll$/m;
const SIGNATURE_PATTERN = /^fn .*$/m;
const REGION_PATTERN = /^\| ('\?\d+) \| U\d+ \| \{(.*)\}$/gm;
const CONSTRAINT_PATTERN =
  /^\| ('\?\d+): ('\?\d+) due to (\w+).* at Single\((bb\d+)\[(\d+)\]\) .*\(#(\d+)\)+$/gm;
const LOAN_PATTERN = /^\| bw\d+: issued at (bb\d+)\[(\d+)\] in ('\?\d+)$/gm;
const LOCAL_PATTERN = /^ +let (?:mut )?_(\d+): (.*?); +\/\/ /gm;
const VARIABLE_PATTERN = /^ +debug (\S+) => (.*?); +\/\/ in scope \d+ at (.*)$/gm;
const BLOCK_HEADER_PATTERN = /^ {4}(bb\d+)(?: \(cleanup\))?: \{$/;
const STATEMENT_PATTERN = /^ {8}(\S.*); +\/\/ scope \d+ at (.*)$/;
const LITERAL_PATTERN = /const b?(?:"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)+')/g;
const LEAF_TERMINATOR_PATTERN = /^(return|resume|unreachable|coroutine_drop|abort|terminate)\b/;

interface BasicBlock {
  firstIndex: number;
  lines: string[];
}

type BlocksByName = ReadonlyMap<string, BasicBlock>;

/** Returns null for `no-location`. */
function parseSpan(text: string): MirSpan | null {
  const match = /^(.+):(\d+):(\d+): (\d+):(\d+)$/.exec(text);
  if (text === 'no-location') return null;
  if (match === null) throw new MirFormatError(`Unknown span in MIR: text=${text}`);
  return {
    fileName: match[1] ?? '',
    startLine: Number(match[2]),
    startColumn: Number(match[3]),
    endLine: Number(match[4]),
    endColumn: Number(match[5]),
  };
}

function splitBlocks(dump: string): BlocksByName {
  const blocks = new Map<string, BasicBlock>();
  let openBlock: BasicBlock | null = null;
  let statementCount = 0;
  for (const line of dump.split('\n')) {
    const name = BLOCK_HEADER_PATTERN.exec(line)?.[1];
    if (name !== undefined) {
      openBlock = { firstIndex: statementCount, lines: [] };
      blocks.set(name, openBlock);
    } else if (line === '    }') {
      openBlock = null;
    } else if (line === '}' && openBlock === null && blocks.get('bb0')?.firstIndex === 0) {
      return blocks;
    } else if (openBlock !== null && !/^\s*(\/\/|$)/.test(line)) {
      openBlock.lines.push(line);
      statementCount++;
    }
  }
  throw new MirFormatError(`MIR body is incomplete: blockCount=${blocks.size}`);
}

function getStatementIndex(blocks: BlocksByName, blockName = '', offset = '0'): number {
  const block = blocks.get(blockName);
  if (block === undefined || Number(offset) >= block.lines.length) {
    throw new MirFormatError(`Unknown location in MIR: block=${blockName}, offset=${offset}`);
  }
  return block.firstIndex + Number(offset);
}

function parseSuccessors(terminator: string, blocks: BlocksByName): number[] {
  if (LEAF_TERMINATOR_PATTERN.test(terminator)) return [];
  const targets = / -> (\[[^[\]]*\]|bb\d+|unwind \S+)$/.exec(terminator)?.[1];
  if (targets === undefined) throw new MirFormatError(`Unknown terminator: code=${terminator}`);
  // A call that never returns has only an unwind edge, which is printed without its label.
  if (!targets.startsWith('[') && !terminator.startsWith('goto ')) return [];
  return Array.from(targets.matchAll(/(?<!(?:unwind|drop): )bb\d+/g), ([blockName]) =>
    getStatementIndex(blocks, blockName),
  );
}

function parseStatements(blocks: BlocksByName, localTypes: Map<number, string>): Statement[] {
  const getSpan = memoize(parseSpan);
  return [...blocks.values()].flatMap(({ firstIndex, lines }) =>
    lines.map((line, offset) => {
      const [, rawCode, spanText = ''] = STATEMENT_PATTERN.exec(line) ?? [];
      if (rawCode === undefined) throw new MirFormatError(`Unknown MIR statement: line=${line}`);
      const code = rawCode.replace(LITERAL_PATTERN, 'const');
      const isTerminator = offset === lines.length - 1;
      return {
        code,
        span: getSpan(spanText),
        accesses: parseAccesses(code, localTypes),
        successorIndexes: isTerminator ? parseSuccessors(code, blocks) : [firstIndex + offset + 1],
      };
    }),
  );
}

function parseVariables(dump: string, localTypes: Map<number, string>): MirVariable[] {
  return Array.from(dump.matchAll(VARIABLE_PATTERN), ([line, name = '', code = '', span = '']) => {
    const mirPlace = parsePlaces(code, localTypes)[0]?.mirPlace;
    if (mirPlace === undefined) throw new MirFormatError(`Unknown MIR variable: line=${line}`);
    return { name: name.replace(/^r#/, ''), mirPlace, span: parseSpan(span) };
  });
}

function parseLoans(dump: string, blocks: BlocksByName): Map<number, Loan> {
  const valuesByRegion = new Map(
    Array.from(dump.matchAll(REGION_PATTERN), ([, region, value]) => [region, value]),
  );
  const loans = new Map<number, Loan>();
  for (const [line, blockName, offset, region = ''] of dump.matchAll(LOAN_PATTERN)) {
    const points = (valuesByRegion.get(region) ?? '').matchAll(/(bb\d+)\[(\d+)(?:\.\.=(\d+))?\]/g);
    const liveRanges = Array.from(points, ([, name, first, last = first]): [number, number] => [
      getStatementIndex(blocks, name, first),
      getStatementIndex(blocks, name, last),
    ]);
    if (liveRanges.length === 0) throw new MirFormatError(`Loan has no region: line=${line}`);
    loans.set(getStatementIndex(blocks, blockName, offset), { region, liveRanges });
  }
  return loans;
}

function parseConstraints(
  dump: string,
  blocks: BlocksByName,
): Pick<MirBody, 'edgesByRegion' | 'expansionIdsByStatementIndex'> {
  const edgesByRegion: MirBody['edgesByRegion'] = new Map();
  const expansionIdsByStatementIndex = new Map<number, string>();
  for (const match of dump.matchAll(CONSTRAINT_PATTERN)) {
    const [, region = '', shorterRegion = '', category, blockName, offset, expansionId = ''] =
      match;
    const index = getStatementIndex(blocks, blockName, offset);
    const edges = edgesByRegion.get(region) ?? [];
    edges.push({ shorterRegion, assignmentIndex: category === 'Assignment' ? index : null });
    edgesByRegion.set(region, edges);
    expansionIdsByStatementIndex.set(index, expansionId);
  }
  return { edgesByRegion, expansionIdsByStatementIndex };
}

/** Each borrow has a loan, except that rustc tracks none through a shared reference. */
function checkLoans({ statements, loansByStatementIndex }: MirBody): void {
  const isBorrow = ({ kind }: Access): boolean => kind === 'borrow' || kind === 'mutableBorrow';
  for (const [index, { code, accesses }] of statements.entries()) {
    const borrow = accesses.find(isBorrow);
    if (borrow?.mirPlace.isIndirect || code.includes('&fake ')) continue;
    if (loansByStatementIndex.has(index) !== (borrow !== undefined)) {
      throw new MirFormatError(`MIR statement does not match the loans: code=${code}`);
    }
  }
}

/**
 * Parses a file that `-Zdump-mir=nll -Zmir-include-spans=on` writes. The format is unstable, so
 * anything unknown or inconsistent throws a `MirFormatError`.
 */
export function parseMirDump(dump: string): MirBody {
  const name = TITLE_PATTERN.exec(dump)?.[1];
  const signature = SIGNATURE_PATTERN.exec(dump)?.[0];
  if (name === undefined || signature === undefined) {
    throw new MirFormatError(`MIR dump has no title or signature: start=${dump.slice(0, 80)}`);
  }
  const parameters = [...signature.matchAll(/\b_(\d+): (.*?)(?=, _\d+: |\) -> )/g)];
  const localTypes = new Map(
    [...parameters, ...dump.matchAll(LOCAL_PATTERN)].map(([, index, type = '']) => [
      Number(index),
      type,
    ]),
  );
  const blocks = splitBlocks(dump);
  const body = {
    name,
    parameterCount: parameters.length,
    variables: parseVariables(dump, localTypes),
    statements: parseStatements(blocks, localTypes),
    loansByStatementIndex: parseLoans(dump, blocks),
    ...parseConstraints(dump, blocks),
  };
  checkLoans(body);
  return body;
}
