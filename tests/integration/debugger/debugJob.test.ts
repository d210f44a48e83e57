import { AREA_SOURCE, createDebugFixture } from '@tests/support/debugFixture';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { ECHO_SOURCE } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';
import { waitUntil } from '@tests/support/waitUntil';

const LOOP_SOURCE = `fn main() {
    let numbers: Vec<u32> = (1..=1000).collect();
    let mut total = 0;
    for number in &numbers {
        // No code.
        total += number;
    }
    println!("{total}");
}
`;

const NAMES_SOURCE = `fn main() {
    let names = vec!["Ada", "Bo", "Cy"];
    for (index, name) in names.iter().enumerate() {
        println!("{index} {name}");
    }
    drop(names);
    println!("done");
}
`;

async function createProject(files: Record<string, string>) {
  return createDebugFixture(await createTestHostServices(), files);
}

test('debugging a stripped release target compiles only the project, and shows its values', async () => {
  const fixture = await createProject({
    'Cargo.toml': `[package]
name = "hello"
edition = "2021"
[dependencies]
helper.path = "helper"
[workspace]
exclude = ["helper"]
[profile.release]
strip = true`,
    'helper/Cargo.toml': '[package]\nname = "helper"\nedition = "2021"',
    'helper/src/lib.rs': '',
    'src/main.rs': AREA_SOURCE,
  });
  const { stores, project } = fixture;
  await stores.runTargets.getState().updateConfiguration(project.id, { profile: 'release' });
  await fixture.runToEnd();

  const runId = await fixture.pauseAtLine(4);

  expect(fixture.listValueLabels()).toEqual(['width = 3', 'height = 4']);
  await fixture.stopRun(runId);
  const { text } = await fixture.waitForRunEnd(runId);
  expect(text.match(/Compiling \w+/g)).toEqual(['Compiling hello']);
});

test('a breakpoint on a variable that only holds a constant stops after the lines above it', async () => {
  const fixture = await createProject({
    'src/main.rs': `fn main() {
    let total = u32::pow(2, 3);
    let _count = 7;
    println!("{total}");
}`,
  });

  await fixture.pauseAtLine(3);

  expect(fixture.listValueLabels()).toEqual(['total = 8']);
});

test('a path dependency has its variables', async () => {
  const { stores, directory, startDebugging, getPause } = await createProject({
    'Cargo.toml': formatManifest('hello', '[dependencies]\nhelper.path = "helper"'),
    'helper/Cargo.toml': formatManifest('helper'),
    'helper/src/lib.rs': `pub ${AREA_SOURCE}`,
    'src/main.rs': 'fn main() {\n    helper::main();\n}\n',
  });
  const fileId = (await stores.openFiles.getState().openFile(`${directory}/helper/src/lib.rs`))!;
  stores.breakpoints.getState().setBreakpoint({ fileId, line: 4 }, {});

  await startDebugging();
  await waitUntil(() => getPause() !== null);

  expect(getPause()!.variables).toHaveLength(2);
});

test('a debugged program reads input and prints as in Run', async () => {
  const fixture = await createProject({ 'src/main.rs': ECHO_SOURCE });
  const runId = await fixture.startDebugging();

  (await fixture.waitForInput(runId)).sendLine('42');

  expect((await fixture.waitForRunEnd(runId)).text).toContain('You guessed: 42.');
});

test('a breakpoint on a line without code shows where it moved', async () => {
  const fixture = await createProject({ 'src/main.rs': LOOP_SOURCE });
  fixture.setBreakpoint(5);

  await fixture.startDebugging();
  await fixture.waitForLine(6);

  expect(fixture.listMarkers().filter(({ kind }) => kind !== 'execution')).toEqual([
    { kind: 'inactiveBreakpoint', line: 5 },
    { kind: 'breakpoint', line: 6 },
  ]);
});

test.each(['name == "Bo"', 'names[index] != "Ada"', 'index == names.len() - 2'])(
  'the condition %s stops in the second iteration',
  async (condition) => {
    const fixture = await createProject({ 'src/main.rs': NAMES_SOURCE });
    fixture.setBreakpoint(4, { condition });

    await fixture.startDebugging();
    await fixture.waitForLine(4);

    expect(fixture.listValueLabels()).toContain('index = 1');
  },
);

test('a log message reads an element of a vector', async () => {
  const fixture = await createProject({ 'src/main.rs': NAMES_SOURCE });
  fixture.setBreakpoint(4, { logMessage: 'next is {names[index]}' });

  const runId = await fixture.startDebugging();

  expect((await fixture.waitForRunEnd(runId)).text).toContain('next is "Bo"');
});

test('a log message withholds a moved value', async () => {
  const fixture = await createProject({ 'src/main.rs': NAMES_SOURCE });
  fixture.setBreakpoint(7, { logMessage: 'names are {names}' });

  const runId = await fixture.startDebugging();

  expect((await fixture.waitForRunEnd(runId)).text).toContain('names are <moved>');
});

test('a failed build ends a session that has a log message', async () => {
  const fixture = await createProject({ 'src/main.rs': `${NAMES_SOURCE}use missing;` });
  fixture.setBreakpoint(4, { logMessage: '{names}' });

  const runId = await fixture.startDebugging();

  expect((await fixture.waitForRunEnd(runId)).text).toContain('could not compile');
});

test('a long vector expands one page at a time', async () => {
  const { pauseAtLine, getPause, getActive, listValueLabels } = await createProject({
    'src/main.rs': LOOP_SOURCE,
  });
  const findRemainingCount = () =>
    getPause()!.variables.find((node) => node.kind === 'nextPage')?.remainingCount;
  await pauseAtLine(6);
  await waitUntil(() => listValueLabels().some((label) => label.startsWith('numbers')));
  const { key } = getPause()!.variables[0]!;
  getActive().inspector.toggleNode(key);
  await waitUntil(() => findRemainingCount() !== undefined);
  const pageSize = 1000 - findRemainingCount()!;

  getActive().inspector.addPage(key);
  await waitUntil(() => findRemainingCount() !== 1000 - pageSize);

  expect(findRemainingCount()).toBe(1000 - 2 * pageSize);
});

test('a test in a module beside lib.rs and main.rs stops at its panic', async () => {
  const { startDebugging, directory, getPause } = await createProject({
    'src/lib.rs': '',
    'src/main.rs': 'mod shapes;\nfn main() {}\n',
    'src/shapes.rs': '#[test]\nfn fails() {\n    panic!("no area");\n}\n',
  });
  const filePath = `${directory}/src/shapes.rs`;

  await startDebugging({ kind: 'function', filePath, itemPath: 'fails' });
  await waitUntil(() => getPause() !== null);

  expect(getPause()).toMatchObject({
    stopEvent: { message: 'no area' },
    frame: { source: { path: filePath, lineNumber: 3 } },
  });
});
