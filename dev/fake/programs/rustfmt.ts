import type { FakeProgram } from '../FakeProgram';

const INDENT = '    ';

const SYNTAX_ERROR_OUTPUT = 'error: this file contains an unclosed delimiter\n --> <stdin>:1:1\n';

const LITERAL_OR_COMMENT_PATTERN = /"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])'|\/\/.*/g;

function getDepthChange(line: string): number {
  const code = line.replace(LITERAL_OR_COMMENT_PATTERN, '');
  return (code.match(/[{([]/g)?.length ?? 0) - (code.match(/[})\]]/g)?.length ?? 0);
}

/** Indents stdin by bracket depth, and treats unbalanced brackets as a syntax error. */
export const runFakeRustfmt: FakeProgram = async ({ stdinText, writeStdout, writeStderr }) => {
  let depth = 0;
  let output = '';
  for (const rawLine of (await stdinText).trimEnd().split('\n')) {
    const line = rawLine.trim();
    const lineDepth = Math.max(/^[})\]]/.test(line) ? depth - 1 : depth, 0);
    output += line === '' ? '\n' : `${INDENT.repeat(lineDepth)}${line}\n`;
    depth += getDepthChange(line);
  }
  if (depth !== 0) {
    writeStderr(SYNTAX_ERROR_OUTPUT);
    return 1;
  }
  writeStdout(output);
  return 0;
};
