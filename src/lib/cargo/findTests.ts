import { compact } from 'es-toolkit';

import { highlightCode } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';

/** A test function, or an inline module that contains some. */
export interface TestItem {
  kind: 'function' | 'module';
  name: string;
  /** 0-based line of the `fn` or `mod` keyword. */
  line: number;
  /** The path from the file's own module, such as `tests::it_works`. */
  itemPath: string;
}

/**
 * `#[test]` or `#[path::test]`, `#[cfg(test)]`, a function name, an inline module's name and brace,
 * a brace, or a macro that can generate tests.
 */
const TOKEN_PATTERN =
  /(#\[\s*(?:\w+::)*test\s*[\](])|(#\[cfg\(test\)\])|\bfn\s+([^\s(<]+)|\bmod\s+([^\s{;]+)\s*\{|[{}]|(\w!\s*(?=[([{])|#\[(?:rstest|test_case)\b)/g;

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

/**
 * Finds the tests that are written out in `source`, and their modules. Macros are not expanded, so
 * a `#[cfg(test)]` module that calls one is taken to have tests.
 */
export function findTests(source: string): TestItem[] {
  if (!/test\s*[\]()]/.test(source)) return [];
  const code = removeCommentsAndStrings(source);
  const items: TestItem[] = [];
  /** One entry per open brace: its module, or null for any other block. */
  const scopes: (TestItem | null)[] = [];
  const itemsWithTests = new Set<TestItem>();
  const testOnlyModules = new Set<TestItem | null>();
  let hasTestAttribute = false;
  let hasCfgAttribute = false;
  let line = 0;
  let lineOffset = 0;

  function addItem(kind: TestItem['kind'], name: string): TestItem {
    const itemPath = [...compact(scopes).map((module) => module.name), name].join('::');
    const item = { kind, name, line, itemPath };
    items.push(item);
    return item;
  }

  /** An item inside another block, such as a macro definition, has no path with which to run it. */
  function markContainsTests(...functions: TestItem[]): void {
    if (scopes.includes(null)) return;
    for (const item of [...compact(scopes), ...functions]) itemsWithTests.add(item);
  }

  for (const match of code.matchAll(TOKEN_PATTERN)) {
    const [token, attribute, cfgAttribute, functionName, moduleName, macroCall] = match;
    line += code.slice(lineOffset, match.index).split('\n').length - 1;
    lineOffset = match.index;

    if (functionName !== undefined && hasTestAttribute) {
      markContainsTests(addItem('function', functionName));
    } else if (macroCall !== undefined && scopes.some((scope) => testOnlyModules.has(scope))) {
      markContainsTests();
    } else if (moduleName !== undefined) {
      const module = addItem('module', moduleName);
      if (hasCfgAttribute) testOnlyModules.add(module);
      scopes.push(module);
    } else if (token === '{') {
      scopes.push(null);
    } else if (token === '}') {
      scopes.pop();
    }
    hasTestAttribute = attribute !== undefined;
    hasCfgAttribute = cfgAttribute !== undefined;
  }
  return items.filter((item) => itemsWithTests.has(item));
}
