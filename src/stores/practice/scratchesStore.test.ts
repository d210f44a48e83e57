import { readFileSync } from 'node:fs';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { createTestExample, startPractice } from '@tests/support/practice';
import { respondToDialog } from '@tests/support/testApp';

const DIRECTORY = '/data/workspace/scratch';
const MANIFEST_PATH = `${DIRECTORY}/Cargo.toml`;
const FIRST_EXAMPLE = createTestExample('println!("first");', 'rust,edition2021');
const SECOND_EXAMPLE = createTestExample('println!("second");');

async function editFirstExample() {
  const session = await startPractice(createFakeServices());
  await session.editExample(FIRST_EXAMPLE);
  session.setText('// edited');
  return { ...session, fileSystem: session.services.fileSystem };
}

test('Run starts the example that was opened last', async () => {
  const session = await editFirstExample();

  await session.editExample(SECOND_EXAMPLE);

  expect((await session.runCommand('run')).text).toContain('second');
});

test('edits are there after another example and a relaunch', async () => {
  const oldSession = await editFirstExample();
  await oldSession.editExample(SECOND_EXAMPLE);
  await oldSession.dispose();

  const session = await startPractice(oldSession.services);
  await session.editExample(FIRST_EXAMPLE);

  expect(session.getText()).toBe('// edited');
});

test('all scratches share one project, also when they are opened at once', async () => {
  const session = await startPractice(createFakeServices());

  await Promise.all([FIRST_EXAMPLE, SECOND_EXAMPLE].map(session.editExample));

  expect(session.listProjectNames()).toEqual(['scratch']);
});

test('an added dependency belongs to its scratch alone', async () => {
  const { editExample, fileSystem } = await editFirstExample();
  fileSystem.writeText(
    MANIFEST_PATH,
    `${fileSystem.readText(MANIFEST_PATH)}\n[dependencies.itoa]\nversion = "1"\n`,
  );

  await editExample(SECOND_EXAMPLE);
  expect(fileSystem.readText(MANIFEST_PATH)).not.toContain('itoa');

  await editExample(FIRST_EXAMPLE);
  expect(fileSystem.readText(MANIFEST_PATH)).toContain('itoa');
});

test('reads the scratches of format version 1', async () => {
  const { editExample, fileSystem, stores } = await editFirstExample();
  const text = readFileSync('tests/fixtures/stored-data/v2/peacrab-scratches.json', 'utf8');
  fileSystem.writeText(`${DIRECTORY}/peacrab-scratches.json`, text);

  await editExample(createTestExample('fn main() {}'));

  expect(stores.scratches.getState().currentScratch).toMatchObject({
    name: 'dice',
    edition: '2021',
    dependencies: { rand: '0.8.5' },
  });
});

test('Reset restores the example', async () => {
  const session = await editFirstExample();

  await Promise.all([
    session.stores.scratches.getState().resetScratch(),
    respondToDialog(session, 'confirm'),
  ]);

  expect(session.getText()).toBe(FIRST_EXAMPLE.source);
});

test('a project made from a scratch has its edits, modules and edition', async () => {
  const { fileSystem, stores } = await editFirstExample();
  fileSystem.writeText(`${DIRECTORY}/src/ch01-00-getting-started/shapes/mod.rs`, '// module');

  await stores.scratches.getState().saveAsProject('mine');

  expect(fileSystem.readText('/data/workspace/mine/src/main.rs')).toBe('// edited');
  expect(fileSystem.readText('/data/workspace/mine/src/shapes/mod.rs')).toBe('// module');
  expect(fileSystem.readText('/data/workspace/mine/Cargo.toml')).toContain('edition = "2021"');
});
