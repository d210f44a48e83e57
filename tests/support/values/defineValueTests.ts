import type { DebugVariable } from '@/lib/values/DebugVariable';
import { PAGE_SIZE } from '@/lib/values/valueScript';
import type { StandInServices } from '@dev/StandInServices';

import { detachCleanups, registerCleanup } from '../cleanup';
import { DIFFERING_CASES, MATCHING_CASES } from './valueCases';
import { CASES, findLineNumber, startValueProgram } from './valueProgram';

function getSummaries(variables: DebugVariable[]) {
  return Object.fromEntries(variables.map(({ name, summary }) => [name, summary]));
}

/** Reads the values of one program, which each group of tests runs on to its own line. */
export function defineValueTests(createServices: () => Promise<StandInServices>) {
  let program: Awaited<ReturnType<typeof startValueProgram>>;
  let endProgram: () => Promise<void>;
  let summaries: Record<string, string>;

  beforeAll(async () => {
    program = await startValueProgram(await createServices());
    endProgram = detachCleanups();
  });
  afterAll(() => endProgram());

  function pauseAtMarker(marker: string) {
    beforeAll(async () => {
      await program.runToMarker(marker);
      summaries = getSummaries(await program.readVariables());
    });
  }

  describe('types', () => {
    pauseAtMarker('types');
    const findIndex = (type: string) => CASES.findIndex(([caseType]) => caseType === type);

    test.each(MATCHING_CASES.map(([type]) => type))(
      "shows %s as the program's own Debug does",
      async (type) => {
        const debugLines = (await program.app.readText('debug.txt')).split('\n');

        expect(summaries[`v${findIndex(type)}`]).toBe(debugLines[findIndex(type)]!);
      },
    );

    test.each(DIFFERING_CASES)('shows %s', (type, _expression, expectedSummary) => {
      expect(summaries[`v${findIndex(type)}`]).toMatch(expectedSummary!);
    });

    test.each([
      ['a raw pointer in a field', '.raw'],
      ['raw pointers in a Vec', '.0[0]'],
    ])('a watch does not follow %s', async (type, accessor) => {
      const { summary } = await program.readWatch(`v${findIndex(type)}${accessor}`);

      expect(summary).toMatch(/^0x[0-9a-f]+$/);
    });
  });

  describe('before any move', () => {
    pauseAtMarker('before');

    test('shows what references point to', () => {
      expect(summaries).toMatchObject({ town: '"Oslo"', view: '"Oslo"', first: '1', list: '[7]' });
    });

    test('names the type of a reference as Rust does', async () => {
      expect((await program.readWatch('list')).type).toBe('&mut Vec<i32>');
    });

    test('shows only the newest variable of a name', async () => {
      const variables = await program.readVariables();

      expect(variables.filter(({ name }) => name === 'count')).toMatchObject([{ summary: '2' }]);
    });

    test('reads a frame with one command', async () => {
      const sendCommand = jest.spyOn(program.session, 'sendCommand');

      await program.readVariables();

      expect(sendCommand).toHaveBeenCalledTimes(1);
    });
  });

  describe('in a callee', () => {
    pauseAtMarker('callee');

    test("withholds the caller's variable that the call took", async () => {
      expect(getSummaries(await program.readVariables(1)).town).toBe('possibly moved');
    });
  });

  describe('after the moves', () => {
    pauseAtMarker('after');

    test.each([
      ['town', 'moved'],
      ['maybe', 'possibly moved'],
      ['late', 'not initialized'],
      ['view', 'borrow ended'],
      ['first', 'borrow ended'],
      ['pointer', '<raw pointer>'],
      ['numbers', '[1, 2]'],
      ['list', '[7]'],
    ])('shows %s as %s', (name, expectedSummary) => {
      expect(summaries[name]).toBe(expectedSummary);
    });

    test("hides the loop's iterator", () => {
      expect(Object.keys(summaries).slice(-2)).toEqual(['pointer', 'index']);
    });

    test('withholds a watch that uses a moved variable', async () => {
      expect(await program.readWatch('town.vec')).toMatchObject({
        summary: 'moved',
        children: null,
      });
    });

    test('shows only primitives while the analysis is pending', async () => {
      const { cargoScheduler } = program.app.system;
      const lease = await cargoScheduler.acquireLease({
        projectId: null,
        priority: 'user',
        cause: 'test',
      });
      registerCleanup(lease.release);
      const reader = await program.createReader();

      const variables = await reader.readVariables(await program.getFrame());

      const pending = 'checking ownership…';
      expect(getSummaries(variables)).toMatchObject({ town: pending, late: pending, count: '2' });
    });

    test('shows only primitives when the analysis fails', async () => {
      jest.spyOn(program.app.system.cargoScheduler, 'runTask').mockRejectedValueOnce(new Error());
      const reader = await program.createReader();
      const frame = await program.getFrame();
      await reader.states.analyzeLines(frame.path, [frame.lineNumber]);

      const variables = await reader.readVariables(frame);

      expect(getSummaries(variables)).toMatchObject({ town: 'ownership unknown', count: '2' });
    });
  });

  describe('in an async function', () => {
    pauseAtMarker('future');

    test('shows what it holds across an await', () => {
      expect(summaries).toEqual({ town: '"Oslo"', other: 'moved', numbers: '[1]' });
    });
  });

  describe('collections', () => {
    pauseAtMarker('collections');

    test('reads one page from the middle of a million elements', async () => {
      const { children } = await program.readWatch('squares');

      const page = await program.reader.readChildren(children!, 500_000);

      expect(page).toHaveLength(PAGE_SIZE);
      expect(page[0]).toMatchObject({ name: '500000', summary: '250000000000' });
    });

    test('names the entries of a map by their keys', async () => {
      const { children } = await program.readWatch('ages');

      const page = await program.reader.readChildren(children!, 0);

      expect(getSummaries(page)).toEqual({ '"Ada"': 'Point { x: 1, y: 2 }' });
    });

    test('marks a cycle', () => {
      expect(summaries.ring).toBe('RefCell { value: Node { next: Some(<cycle>) } }');
    });

    test('refuses a garbage length', () => {
      expect(summaries.garbage).toBe('<unreadable>');
    });

    test.each([
      ['row + 1', '2'],
      ['row == 1', 'true'],
      ['grid[row]', '[3, 4]'],
      ['grid[row][grid.len() - 1] * 2', '8'],
      ['grid[2]', 'The length is 2 but the index is 2.'],
      ['row = 5', "A watch can't change a value."],
      ['missing', "No symbol 'missing' in current context"],
    ])('watches %s', async (expression, expectedSummary) => {
      expect((await program.readWatch(expression)).summary).toBe(expectedSummary);
    });
  });

  describe('in a closure', () => {
    pauseAtMarker('closure');

    test('shows its parameter and its capture', () => {
      expect(summaries).toEqual({ name: '"Ada"', row: '1' });
    });
  });

  describe('in a match arm', () => {
    pauseAtMarker('arm');

    test('shows its binding', () => {
      expect(summaries.city).toBe('"Rome"');
    });
  });

  test("formats the values in a breakpoint's log message", async () => {
    const { session, path, events } = program;
    const lineNumber = findLineNumber('log');
    await session.setBreakpoints([{ id: 'log', path, lineNumber, logMessage: '{row} of {grid}' }]);

    await session.continueProgram();

    const { source, text } = events.find((event) => event.type === 'log')!;
    expect(await program.reader.formatLogMessage(source, text)).toBe('1 of [[1, 2], [3, 4]]');
  });
}
