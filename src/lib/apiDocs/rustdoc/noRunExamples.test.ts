import { createNoRunPredicate } from './noRunExamples';

test.each([
  ['a doc comment', '    /// ```no_run\n    /// erase();\n    /// ```'],
  ['a comment with hidden lines', '//! ```rust,no_run\n//! # use a::erase;\n//! erase();\n//! ```'],
  ['a file with CRLF', '/// ```no_run\r\n/// #\r\n/// erase();\r\n/// ```'],
  ['a README', '~~~rust no_run\nerase();\n~~~'],
  [
    'a conditional fence',
    '#[cfg_attr(unix, doc = "```no_run")]\n#[cfg_attr(windows, doc = "```ignore")]\n/// erase();\n/// ```',
  ],
])('finds the marker in %s', (_name, sourceText) => {
  expect(createNoRunPredicate(sourceText)('erase();')).toBe(true);
});

test('does not mark the example after a marked one', () => {
  const isNoRun = createNoRunPredicate('```no_run\nerase();\n```\n\n```\ncount();\n```');

  expect(isNoRun('count();')).toBe(false);
});
