import { Text } from '@codemirror/state';
import { z } from 'zod';

import type { System } from '@/api/System';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { getSpanRange, spanSchema } from '@/lib/cargo/rustcSpan';
import { explainOwnership } from '@/lib/ownership/explainOwnership';
import { createFlowGraph } from '@/lib/ownership/FlowGraph';
import { parseMirDump } from '@/lib/ownership/parseMirDump';
import { createSourceCode, findNameAt } from '@/lib/ownership/SourceCode';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

const PRELUDE = `struct Trip { start: String, end: String }
fn make() -> String { String::new() }
fn take(_: String) {}
fn look(text: &str) -> usize { text.len() }
fn grow(text: &mut String) { text.push('!') }
fn head(text: &str) -> &str { &text[..1] }
async fn pause() {}`;

const DUMP_ARGS = ['-Zdump-mir=run & nll', '-Zdump-mir-dir=.', '-Zmir-include-spans=on'];

const errorSchema = z.object({
  message: z.string(),
  code: z.object({ code: z.string() }).nullable(),
  spans: z.array(spanSchema),
});

/** Checks each of `modules` as a module of one crate, in one rustc call. */
export async function compileModules(system: System, modules: string[], args: string[] = []) {
  const { fileSystem, processRunner } = system;
  const lines = PRELUDE.split('\n');
  const firstLineNumbers = modules.map((code, index) => {
    const firstLineNumber = lines.push(`mod case_${index} { use super::*;`) + 1;
    lines.push(...code.split('\n'), '}');
    return firstLineNumber;
  });

  return runInStagingDirectory(system, async (cwd) => {
    await fileSystem.writeFileAtomically(`${cwd}/lib.rs`, encodeUtf8(lines.join('\n')));
    const { stderr } = await processRunner.runCommand({
      program: 'rustc',
      args: [
        ...['lib.rs', '--crate-type=lib', '--edition=2024', '--emit=metadata', '-Awarnings'],
        ...['--error-format=json', '--json=diagnostic-short', ...args],
      ],
      cwd,
      env: { RUSTC_BOOTSTRAP: '1' },
    });
    const errors = stderr
      .split('\n')
      .filter((line) => line !== '')
      .map((line) => errorSchema.parse(JSON.parse(line)))
      .flatMap(({ message, code, spans }) =>
        spans
          .filter((span) => span.is_primary)
          .map((span) => ({ message, code: code?.code, range: getSpanRange(span) })),
      );
    const dumps: string[] = [];
    for (const { name } of await fileSystem.listDirectory(cwd)) {
      if (name.endsWith('.mir'))
        dumps.push(decodeUtf8(await fileSystem.readFile(`${cwd}/${name}`)));
    }
    const source = createSourceCode(cwd, `${cwd}/lib.rs`, Text.of(lines));
    return { source, firstLineNumbers, errors, dumps };
  });
}

/** Resolves to the report on the variable at `$0` of each case, by the case's name. */
export async function analyzeCases(system: System, cases: Record<string, string>) {
  const markedTexts = Object.values(cases).map((text) => text.trim());
  const modules = markedTexts.map((text) => text.replace('$0', ''));
  const { source, firstLineNumbers, errors, dumps } = await compileModules(
    system,
    modules,
    DUMP_ARGS,
  );
  const allGraphs = dumps.map((dump) => createFlowGraph(parseMirDump(dump), source));

  return new Map(
    Object.keys(cases).map((name, index) => {
      const firstLineNumber = firstLineNumbers[index]!;
      const lines = modules[index]!.split('\n');
      const offset = source.content.line(firstLineNumber).from + markedTexts[index]!.indexOf('$0');
      const graphs = allGraphs.filter(({ body }) => body.name.startsWith(`case_${index}::`));
      const report = explainOwnership(graphs, findNameAt(source.content, offset)!, errors);
      if (report === null) throw new Error(`No variable at the marker: case=${name}`);
      const errorCodes = errors
        .filter(({ range }) => lines[range.startLine + 1 - firstLineNumber] !== undefined)
        .map(({ code }) => code);
      const events = report.events.map((event) => ({
        ...event,
        lineIndex: source.content.lineAt(event.range.from).number - firstLineNumber,
        // As if the case were a file of its own.
        sentence: event.sentence.replace(/(?<=line )\d+/g, (lineNumber) =>
          String(Number(lineNumber) - firstLineNumber + 1),
        ),
      }));
      const states = lines.map((_, lineIndex) =>
        report.statesByLineNumber.get(firstLineNumber + lineIndex),
      );
      const variableName = report.name;
      return [name, { variableName, lines, firstLineNumber, graphs, errorCodes, events, states }];
    }),
  );
}

export type AnalyzedCases = Awaited<ReturnType<typeof analyzeCases>>;
