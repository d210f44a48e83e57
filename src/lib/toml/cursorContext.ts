/** A closed or open string, a comment, a bare word, or any other character but a space. */
const TOKEN_PATTERN =
  /"""[^]*?(?:"""|$)|'''[^]*?(?:'''|$)|"(?:[^"\\\n]|\\.)*"?|'[^'\n]*'?|#.*|[\w-]+|[^ \t]/g;

export interface TomlCursorContext {
  /** The kind of syntax that the text before the cursor begins. */
  kind: 'header' | 'key' | 'string';
  /** For a key, its table. For a string, its key. Array indexes are left out. */
  path: string[];
  /** The text of that header, key or string before the cursor. */
  prefix: string;
  /** The strings before the cursor, by their dotted paths. */
  strings: Map<string, string[]>;
}

/** The current table, or an inline table or array that is still open. */
interface Scope {
  isArray: boolean;
  path: string[];
  keys: string[];
  isInValue: boolean;
}

function createScope(path: string[], isArray = false): Scope {
  return { isArray, path, keys: [], isInValue: isArray };
}

function isOpenString(token: string): boolean {
  return /^("([^"\\]|\\.)*|'[^']*)$/.test(token);
}

/**
 * Describes the end of `precedingText`, a TOML document up to the cursor. A parser cannot, since
 * that text is incomplete. Returns null where nothing can be completed.
 */
export function findCursorContext(precedingText: string): TomlCursorContext | null {
  const tokens: string[] = precedingText.match(TOKEN_PATTERN) ?? [];
  const lastToken = tokens.at(-1) ?? '';
  if (lastToken.startsWith('#')) return null;
  const isInWord = /^[\w-]/.test(lastToken) && precedingText.endsWith(lastToken);
  const isInString = isOpenString(lastToken);

  const strings = new Map<string, string[]>();
  const outerScopes: Scope[] = [];
  let scope = createScope([]);
  let isInHeader = false;
  for (const token of isInWord || isInString ? tokens.slice(0, -1) : tokens) {
    const path = [...scope.path, ...scope.keys];
    if (/^["'\w-]/.test(token)) {
      const text = token.replace(/^["']+|["']+$/g, '');
      const key = path.join('.');
      if (scope.isInValue) strings.set(key, [...(strings.get(key) ?? []), text]);
      else scope.keys.push(text);
    } else if (token === '=') {
      scope.isInValue = true;
    } else if (token === '[' && !scope.isInValue) {
      isInHeader = true;
      scope = createScope([]);
    } else if (token === '[' || token === '{') {
      outerScopes.push(scope);
      scope = createScope(path, token === '[');
    } else if (token === ']' && isInHeader) {
      isInHeader = false;
      scope = createScope(path);
    } else if (token === ']' || token === '}') {
      scope = outerScopes.pop() ?? scope;
    } else if ((token === ',' || token === '\n') && !scope.isArray) {
      isInHeader = false;
      scope = createScope(scope.path);
    }
  }

  const path = [...scope.path, ...scope.keys];
  const word = isInWord ? lastToken : '';
  if (isInString !== scope.isInValue) return null;
  if (isInString) return { kind: 'string', path, prefix: lastToken.slice(1), strings };
  return { kind: isInHeader ? 'header' : 'key', path, prefix: word, strings };
}
