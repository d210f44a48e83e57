import fc from 'fast-check';

import { hasMainFunction, wrapInMain } from './createProgram';

test.each([
  ['fn main() {}', true],
  ['#[tokio::main]\nasync fn main() {}', true],
  ['// fn main() {}', false],
  ['let text = "fn main() {}";', false],
  ['mod inner { fn main() {} }', false],
  ["let brace = '{';\nfn main() {}", true],
])('hasMainFunction(%j) is %s', (code, expected) => {
  expect(hasMainFunction(code)).toBe(expected);
});

test('keeps crate attributes and extern crates outside of main', () => {
  const code = '// Why\n#![deny(\n    warnings)]\n#[macro_use] extern crate log;\nlet a = 1;';

  expect(wrapInMain(code)).toBe(
    '#![allow(unused)]\n// Why\n#![deny(\n    warnings)]\n#[macro_use] extern crate log;\n\nfn main() {\n    let a = 1;\n}\n',
  );
});

test('returns the result of an example that ends in Ok(())', () => {
  expect(wrapInMain('Ok::<(), String>(())\n')).toContain('fn main() -> Result<');
});

test('does not indent the rest of a string', () => {
  expect(wrapInMain('let text = "a\nb";')).toContain('    let text = "a\nb";');
});

test('any statements gain a main, and keep their lines', () => {
  const statement = fc.constantFrom(
    'let a = "}";',
    '// {',
    'if a { b() }',
    '#![no_std]',
    '/* ( */',
    'extern crate a;',
  );
  fc.assert(
    fc.property(fc.array(statement), (statements) => {
      const program = wrapInMain(statements.join('\n'));
      const lines = program.split('\n').map((line) => line.trim());

      expect(hasMainFunction(program)).toBe(true);
      expect(lines.filter((line) => statements.some((other) => other === line))).toEqual(
        statements,
      );
    }),
  );
});
