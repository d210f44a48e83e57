import { compact } from 'es-toolkit';

import { convertDiagnostic, parseCargoMessage } from '@/lib/cargo/cargoMessage';
import { parseCompilerDiagnostic } from '@/lib/language/compilerDiagnostics';
import { type CompilerReport, listExcerpts } from '@/lib/model/compilerReport';
import { getHunkRows } from '@/lib/report/hunkRows';
import { listLabels } from '@/lib/report/reportLabels';
import { LEARNER_ERROR_FILES, LEARNER_ERROR_SOURCES } from '@tests/support/problems/learnerErrors';
import { createProblemsSession } from '@tests/support/problems/problemsSession';
import { createTestHostServices } from '@tests/support/testServices';

const CODE_LINE_PATTERN = /^ *\d+ [|+~-][ |/]*(.*)/;
/** The gutter, the carets and the level before a label or a note. */
const DECORATION_PATTERN = /^[ |_^+=.-]*((note|help): )?/;

let messageLines: string[];

beforeAll(async () => {
  const session = await createProblemsSession(await createTestHostServices(), LEARNER_ERROR_FILES);
  const args = ['check', '--tests', '--keep-going', '--offline', '--message-format=json'];
  messageLines = (await session.runCargo(args)).stdout.split('\n');
});

function parseError(code: string) {
  const line = messageLines.find((candidate) => candidate.includes(`error[${code}]`))!;
  const cargoMessage = parseCargoMessage(line);
  if (cargoMessage?.reason !== 'compiler-message') throw new Error(`No error: code=${code}`);
  return {
    diagnostic: cargoMessage.message,
    renderedLines: cargoMessage.message.rendered!.split('\n').slice(1),
    report: parseCompilerDiagnostic(line, '/demo')!.report!,
  };
}

function listCodeLines(report: CompilerReport) {
  const hunks = report.notes.flatMap((note) => note.suggestions).flatMap((item) => item.hunks);
  return [...listExcerpts(report), ...hunks.flatMap(getHunkRows)].map(({ text }) => text.trim());
}

describe.each(Object.keys(LEARNER_ERROR_SOURCES))('the report of %s', (code) => {
  test('has every label and note that rustc prints', () => {
    const { renderedLines, report } = parseError(code);
    const expectedTexts = renderedLines
      .filter((line) => !CODE_LINE_PATTERN.test(line) && !/^ *(-->|:::) /.test(line))
      .map((line) => line.replace(DECORATION_PATTERN, ''));

    const texts = [
      ...listLabels(listExcerpts(report)).map(({ text }) => text),
      ...report.notes.flatMap(({ message }) => message.split(/\n */)).map((line) => line.trim()),
    ];

    expect(texts).toEqual(expect.arrayContaining(compact(expectedTexts)));
  });

  test('has every line of a suggested change that rustc prints', () => {
    const { renderedLines, report } = parseError(code);
    const helpSections = renderedLines.join('\n').split(/^(?=help: |note: )/m);
    const expectedLines = helpSections
      .filter((section) => section.startsWith('help: '))
      .flatMap((section) => section.split('\n'))
      .map((line) => CODE_LINE_PATTERN.exec(line)?.[1]);

    expect(listCodeLines(report)).toEqual(expect.arrayContaining(compact(expectedLines)));
  });

  test('is the same in Run Output as in Problems', () => {
    const { diagnostic, report } = parseError(code);

    expect(convertDiagnostic(diagnostic)).toMatchObject({ message: { report } });
  });
});
