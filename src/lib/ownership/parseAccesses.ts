import { type Access, type AccessKind, MirFormatError, type MirPlace } from './mir';

/** By the text that precedes the place. A fake borrow only keeps a match guard from changing it. */
const KINDS_BY_PREFIX: Record<string, AccessKind> = {
  'move ': 'move',
  'copy ': 'copy',
  '&': 'borrow',
  '&mut ': 'mutableBorrow',
  '&fake ': 'read',
  '&fake shallow ': 'read',
  '&raw const ': 'read',
  '&raw const (fake) ': 'read',
  '&raw mut ': 'read',
  'discriminant(': 'read',
  'PlaceMention(': 'read',
  'drop(': 'drop',
  'StorageLive(': 'storageLive',
  'StorageDead(': 'storageDead',
};

const PREFIX_ENTRIES = Object.entries(KINDS_BY_PREFIX);

/** These name a place, but neither use nor change its value. */
const ANNOTATION_PATTERN = /^(FakeRead|AscribeUserType|BackwardIncompatibleDropHint)\(/;

const POINTER_TYPE_PATTERN = /^(?:&(?:'\S+ )?(?:mut )?|\*(?:const|mut) )(.*)$/;
const BOX_TYPE_PATTERN = /^(?:(?:std|alloc)::boxed::)?Box<(.*)>$/;
const ARRAY_TYPE_PATTERN = /^\[(.*?)(?:; [^;\]]+)?\]$/;

interface ParsedPlace {
  mirPlace: MirPlace;
  startIndex: number;
  endIndex: number;
}

function findClosingParenthesis(code: string, startIndex: number): number {
  let depth = 0;
  for (let index = startIndex; index < code.length; index++) {
    if (code[index] === '(') depth++;
    if (code[index] === ')' && depth-- === 0) return index;
  }
  throw new MirFormatError(`Unclosed parenthesis in MIR: code=${code}`);
}

function projectPlace(mirPlace: MirPlace, projection: string, type = ''): MirPlace {
  return { ...mirPlace, projections: [...mirPlace.projections, projection], type };
}

function dereferencePlace(mirPlace: MirPlace): MirPlace {
  const boxedType = BOX_TYPE_PATTERN.exec(mirPlace.type)?.[1];
  if (boxedType !== undefined) return projectPlace(mirPlace, '*', boxedType);
  const targetType = POINTER_TYPE_PATTERN.exec(mirPlace.type)?.[1];
  return { ...projectPlace(mirPlace, '*', targetType), isIndirect: true };
}

/** Parses one of `BASE[…]`, `(*BASE)`, `(BASE as Variant)` and `(BASE.0: Type)` around `base`. */
function parseProjection(code: string, base: ParsedPlace): ParsedPlace | null {
  const { mirPlace, startIndex, endIndex } = base;
  const suffix = code.slice(endIndex);
  const subscript = /^\[[^\]]*\]/.exec(suffix)?.[0];
  if (subscript !== undefined) {
    const projection = subscript.startsWith('[_') ? '[]' : subscript;
    const element = projectPlace(mirPlace, projection, ARRAY_TYPE_PATTERN.exec(mirPlace.type)?.[1]);
    return { mirPlace: element, startIndex, endIndex: endIndex + subscript.length };
  }
  if (code.endsWith('(*', startIndex) && suffix.startsWith(')')) {
    return {
      mirPlace: dereferencePlace(mirPlace),
      startIndex: startIndex - 2,
      endIndex: endIndex + 1,
    };
  }
  if (!code.endsWith('(', startIndex) || !/^(\.\d+: | as )/.test(suffix)) return null;

  const closingIndex = findClosingParenthesis(code, endIndex);
  const [projection = '', ...typeParts] = code.slice(endIndex, closingIndex).trim().split(': ');
  return {
    mirPlace: projectPlace(mirPlace, projection, typeParts.join(': ')),
    startIndex: startIndex - 1,
    endIndex: closingIndex + 1,
  };
}

/** Parses each place in `code`, from its local outwards. */
export function parsePlaces(code: string, localTypes: ReadonlyMap<number, string>): ParsedPlace[] {
  const mirPlaces: ParsedPlace[] = [];
  for (const match of code.matchAll(/(?<![\w:/])_(\d+)\b/g)) {
    if (match.index < (mirPlaces.at(-1)?.endIndex ?? 0)) continue;
    const localIndex = Number(match[1]);
    const type = localTypes.get(localIndex);
    if (type === undefined) throw new MirFormatError(`Undeclared local in MIR: code=${code}`);
    let parsed: ParsedPlace = {
      mirPlace: { localIndex, projections: [], isIndirect: false, type },
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    };
    for (let outer = parseProjection(code, parsed); outer; outer = parseProjection(code, parsed)) {
      parsed = outer;
    }
    mirPlaces.push(parsed);
  }
  return mirPlaces;
}

/** Throws for a place whose use is unknown, since that use could move or borrow it. */
export function parseAccesses(code: string, localTypes: ReadonlyMap<number, string>): Access[] {
  if (ANNOTATION_PATTERN.test(code)) return [];
  const operands: Access[] = [];
  const destinations: Access[] = [];
  for (const { mirPlace, startIndex, endIndex } of parsePlaces(code, localTypes)) {
    const kind = PREFIX_ENTRIES.find(([prefix]) => code.endsWith(prefix, startIndex))?.[1];
    if (kind !== undefined) {
      operands.push({ kind, mirPlace });
    } else if (startIndex === 0 && code.startsWith(' = ', endIndex)) {
      destinations.push({ kind: 'assign', mirPlace });
    } else {
      throw new MirFormatError(`Unknown use of a local in MIR: code=${code}`);
    }
  }
  return [...operands, ...destinations];
}
