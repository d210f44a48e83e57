import { without } from 'es-toolkit';

import type { TracedFunction } from '@/lib/trace/listFunctions';
import { listStepVariables, listVariableHistory } from '@/lib/trace/stepVariables';
import { MAX_STEP_COUNT } from '@/lib/trace/TraceRecording';
import type { StandInServices } from '@dev/StandInServices';

import { detachCleanups } from '../cleanup';
import {
  createProblemsSession,
  disableLanguageServer,
  type ProblemsSession,
} from '../problems/problemsSession';
import { waitUntil } from '../waitUntil';

const SOURCE = `fn double(number: i32) -> i32 {
    number * 2
}

fn main() {
    let names = vec![String::from("a"), String::from("é")];
    let mut total = 1;
    for name in names {
        // A comment is no step.
        total = double(total);
        println!("{name} {total}");
    }
    eprintln!("done");
}`;

/** Trace from the store down to gdb, in one project that the tests share. */
export function defineTraceTests(createServices: () => Promise<StandInServices>) {
  let session: ProblemsSession;
  let endSession: () => Promise<void>;

  beforeAll(async () => {
    session = await createProblemsSession(disableLanguageServer(await createServices()));
    endSession = detachCleanups();
  });
  afterAll(() => endSession());

  async function traceSource(source: string, functionName?: string) {
    const { stores, project, directory } = session;
    await session.setText(source);
    const tracedFunction: TracedFunction | undefined =
      functionName === undefined
        ? undefined
        : { path: `${directory}/src/main.rs`, name: functionName };
    const runId = (await stores.runTargets
      .getState()
      .startCommand(project, { kind: 'trace', tracedFunction }))!;
    const getRunState = () => stores.builds.getState().runs[runId]!.state;
    const getTrace = () => stores.trace.getState().trace!;
    await waitUntil(() => !['queued', 'running'].includes(getRunState()));
    await waitUntil(() =>
      Object.values(getTrace().analysesByPath).every(({ isPending }) => !isPending),
    );
    return { ...getTrace(), ...getTrace().recording!, runState: getRunState() };
  }

  test('records a variable that only holds a constant after the lines above it', async () => {
    const { steps } = await traceSource('fn main() {\n    println!("a");\n    let _count = 7;\n}');

    expect(steps.map(({ lineNumber }) => lineNumber)).toEqual([2, 3, 4]);
  });

  describe('a whole program', () => {
    let trace: Awaited<ReturnType<typeof traceSource>>;
    beforeAll(async () => {
      trace = await traceSource(SOURCE);
    });
    const findLastStepIndex = (line: number) =>
      trace.steps.findLastIndex(({ lineNumber }) => lineNumber === line);

    test('records each line in the order in which it ran', () => {
      const lineNumbers = trace.steps.map(({ lineNumber }) => lineNumber);

      // Whether the loop's closing brace is a step depends on the compiler.
      expect(without(lineNumbers, 12).join(' ')).toBe('6 7 8 10 2 3 11 8 10 2 3 11 8 13 14');
    });

    test('marks what the previous line changed, and withholds what is moved', () => {
      expect(listStepVariables(trace, findLastStepIndex(11))).toMatchObject([
        { name: 'names', summary: 'moved', isChanged: false },
        { name: 'total', summary: '4', isChanged: true },
        { name: 'name', summary: '"é"', isChanged: false },
      ]);
    });

    test('withholds at the head of a loop what the loop has consumed', () => {
      expect(listStepVariables(trace, findLastStepIndex(8))[0]).toMatchObject({
        name: 'names',
        state: 'maybeMoved',
      });
    });

    test.each([
      [11, 'a 2\n'],
      [14, 'a 2\né 4\ndone\n'],
    ])('knows the output before line %d', (lineNumber, expectedOutput) => {
      const { outputLength } = trace.steps[findLastStepIndex(lineNumber)]!;

      expect(trace.output.slice(0, outputLength)).toBe(expectedOutput);
    });

    test.each([
      [10, 'iterations', ['1', '2']],
      [13, 'changes', ['1', '2', '4']],
    ])('lists a variable at line %d by its %s', (lineNumber, kind, expectedSummaries) => {
      const stepIndex = findLastStepIndex(lineNumber);
      const total = listStepVariables(trace, stepIndex).find(({ name }) => name === 'total')!;

      const history = listVariableHistory(trace, trace.steps[stepIndex]!, total);

      expect(history).toMatchObject({
        kind,
        entries: expectedSummaries.map((summary) => ({ summary })),
      });
    });

    test('marks the line of the selected step until the code is edited', () => {
      const { trace: traceStore, executionPoint } = session.stores;
      traceStore.getState().selectStep(findLastStepIndex(13));
      expect(executionPoint.getState().point?.line).toBe(13);

      session.typeText(' ');

      expect(executionPoint.getState().point).toBeNull();
    });
  });

  test('records only the chosen function', async () => {
    const { steps } = await traceSource(SOURCE, 'double');

    expect(steps.map(({ lineNumber }) => lineNumber)).toEqual([2, 3, 2, 3]);
  });

  test("records a while loop's condition each time", async () => {
    const { steps } = await traceSource('fn main() {\nlet mut n = 0;\nwhile n < 2 {\nn += 1; }\n}');

    expect(steps.map(({ lineNumber }) => lineNumber)).toEqual([2, 3, 4, 3, 4, 3, 5]);
  });

  test('opens on the line that panicked', async () => {
    const trace = await traceSource(
      'fn main() {\nlet list = vec![1];\nlet last = list[1];\nprintln!("{last}");\n}',
    );

    expect(trace).toMatchObject({ endReason: 'panic', runState: 'failed' });
    expect(trace.steps[trace.stepIndex]?.lineNumber).toBe(3);
  });

  test('ends the recording at the step limit, and lets the program finish', async () => {
    const trace = await traceSource(
      'fn main() {\nfor _ in 0..1_000_000 {\nstd::hint::black_box(());\n}\n}',
    );

    expect([trace.endReason, trace.stepCount, trace.runState]).toEqual([
      'limit',
      MAX_STEP_COUNT,
      'succeeded',
    ]);
  });
}
