import { highlightCode } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';

/** A test function, or an inline module that contains some. */
export interface TestItem {
  kind: 'function' | 'module';
  name: string;
  /** 0-based line of the `fn` or `mod` keyword. */
  line: number;
  /** The item's tests, as paths from the file's own module, such as `tests::it_works`. */
  testPaths: string[];
}

/** `#[test]` or `#[path::test]`, a function name, an inline module's name and brace, or a brace. */
const TOKEN_PATTERN =
  /(#\[\s*(?:\w+::)*test\s*[\](])|\bfn\s+([^\s(<]+)|\bmod\s+([^\s{;]+)\s*\{|[{}]/g;

/** Keeps the line breaks, so that line numbers still apply. */
function removeCommentsAndStrings(source: string): string {
  return highlightCode(source, rustLanguage)
    .map((spans) =>
      spans
        .map(({ kind, text }) => (kind === 'comment' || kind === 'string' ? ' ' : text))
        .join(''),
    )
    .join('\n');
}

/** Finds the tests that are written out in `source`. Macros are not expanded. */
export function findTests(source: string): TestItem[] {
  if (!/test\s*[\](]/.test(source)) return [];
  const code = removeCommentsAndStrings(source);
  const items: TestItem[] = [];
  /** One entry per open brace: its module, or null for any other block. */
  const scopes: (TestItem | null)[] = [];
  let hasTestAttribute = false;
  let line = 0;
  let lineOffset = 0;

  function addFunction(name: string): void {
    const modules = scopes.filter((scope) => scope !== null);
    // A function inside another block, such as a macro definition, has no path to run it by.
    if (modules.length < scopes.length) return;
    const testPath = [...modules.map((module) => module.name), name].join('::');
    items.push({ kind: 'function', name, line, testPaths: [testPath] });
    for (const module of modules) module.testPaths.push(testPath);
  }

  for (const match of code.matchAll(TOKEN_PATTERN)) {
    const [token, attribute, functionName, moduleName] = match;
    line += code.slice(lineOffset, match.index).split('\n').length - 1;
    lineOffset = match.index;

    if (functionName !== undefined && hasTestAttribute) {
      addFunction(functionName);
    } else if (moduleName !== undefined) {
      const module: TestItem = { kind: 'module', name: moduleName, line, testPaths: [] };
      items.push(module);
      scopes.push(module);
    } else if (token === '{') {
      scopes.push(null);
    } else if (token === '}') {
      scopes.pop();
    }
    hasTestAttribute = attribute !== undefined;
  }
  return items.filter((item) => item.testPaths.length > 0);
}
