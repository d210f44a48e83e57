import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { runCleanups } from '../support/cleanup';
import { DEMO_MANIFEST } from '../support/demoProject';
import { startGitServer } from '../support/git/gitServer';
import { commitAllFiles, runHostGit } from '../support/git/hostGit';
import { writeFiles } from '../support/hostFiles';
import { test } from './support/test';
import { tapControl, tapElement } from './support/touch';

/** The two texts are far enough apart to be two hunks. */
function formatSource(greeting: string, farewell: string) {
  const steps = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `    println!("Step ${number}");\n`);
  return `fn main() {\n    println!("${greeting}");\n${steps.join('')}    println!("${farewell}");\n}\n`;
}

test.afterEach(runCleanups);

test('a clone gets one hunk committed, and is updated through a conflict', async ({
  page,
  peacrab,
}) => {
  const directory = `${peacrab.dataDirectory}/workspace/demo`;
  await peacrab.prepareData();
  const server = await startGitServer(peacrab);
  const remoteDirectory = server.addRepository('demo', {
    '.gitignore': '/target\nCargo.lock\n',
    'Cargo.toml': DEMO_MANIFEST,
    'src/main.rs': formatSource('Hello', 'Bye'),
  });
  await peacrab.openApp();

  await test.step('clone', async () => {
    await tapControl(page, 'Clone');
    await page.getByLabel('Repository URL').fill(server.getUrl('demo').replace('https://', ''));
    await tapControl(page, 'Clone');
    await page.getByText('"Step 1"').waitFor();
  });
  writeFiles(directory, { 'src/main.rs': formatSource('Hello, phone', 'See you') });
  commitAllFiles(remoteDirectory, 'Greet the server', {
    'src/main.rs': formatSource('Hello, server', 'Bye'),
  });

  await test.step('commit the first hunk, and stash the second', async () => {
    await tapControl(page, 'Git', 'tab');
    await tapControl(page, 'Trust project');
    await tapElement(page.getByRole('dialog').getByRole('button', { name: 'Trust project' }));
    await tapControl(page, 'src/main.rs, modified');
    await tapControl(page, 'Include line 11', 'checkbox');
    await tapControl(page, 'Back');
    await page.getByLabel('Commit message').fill('Greet the phone');
    await tapControl(page, 'Commit 1 file');
    await page.getByLabel('Name', { exact: true }).fill('Ada');
    await page.getByLabel('Email').fill('ada@example.com');
    await tapControl(page, 'Commit');
    await page.getByText(/^1 ahead, 0 behind/).waitFor();
    await tapControl(page, 'Stash changes');
    await page.getByText('No uncommitted changes').waitFor();
  });

  await test.step('update, resolve and finish', async () => {
    await tapControl(page, 'Update');
    await tapControl(page, 'src/main.rs, conflicted');
    await page.getByText('Theirs: origin/main').waitFor();
    await tapControl(page, 'Edit');
    await expect(page.getByLabel(/^Error on line/)).toHaveAccessibleName('Error on line 2');
    await tapControl(page, 'Resolve');
    await tapControl(page, 'Keep both');
    await tapControl(page, 'Continue');
    await tapControl(page, 'Finish merge');
    await page.getByText(/^2 ahead, 0 behind/).waitFor();
  });

  const subjects = runHostGit(
    directory,
    'log',
    '--no-walk=unsorted',
    '--format=%s',
    'HEAD',
    'HEAD^1',
    'HEAD^2',
  );
  expect(subjects.split('\n')).toEqual([
    "Merge remote-tracking branch 'origin/main'",
    'Greet the phone',
    'Greet the server',
  ]);
  expect(readFileSync(`${directory}/src/main.rs`, 'utf8')).toBe(
    formatSource('Hello, phone");\n    println!("Hello, server', 'Bye'),
  );
  expect(runHostGit(directory, 'status', '--short')).toBe('');
  expect(runHostGit(directory, 'fsck', '--strict', '--no-dangling')).toBe('');
});
