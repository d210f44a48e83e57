import { expect } from '@playwright/test';

import { commitAllFiles, runHostGit } from '../support/git/hostGit';
import { createTestProject } from '../support/testApp';
import { test } from './support/test';
import { getCenter, tapControl } from './support/touch';

const OLD_SOURCE = `fn main() {
    let width = 30;
    let height = 50;
    println!("Area: {}", width * height);
}
`;
const FIXED_SOURCE = OLD_SOURCE.replace('30', '40');
const DEBUG_SOURCE = FIXED_SOURCE.replace('    println', '    dbg!(width);\n    println');

test('a fix is committed without its debug line and without .env', async ({ page, peacrab }) => {
  const { directory } = await peacrab.prepareData(async (app) => {
    const project = await createTestProject(app, 'hello', {
      '.gitignore': '/target\n/Cargo.lock\n',
      'src/main.rs': OLD_SOURCE,
    });
    await app.stores.gitActions.getState().saveIdentity({ name: 'Ada', email: 'ada@example.com' });
    commitAllFiles(project.directory, 'Print the area');
    await project.writeText('src/main.rs', DEBUG_SOURCE);
    await project.writeText('.env', 'KEY=1\n');
    return project;
  });
  await peacrab.openApp('/editor');

  await test.step('read the old text in the gutter', async () => {
    const { x, y } = await getCenter(page.getByLabel('Changed line'));
    await page.touchscreen.tap(x, y);
    await expect(page.getByTestId('old-text')).toContainText('let width = 30;');
  });

  await test.step('leave out a file and a hunk', async () => {
    await tapControl(page, 'Git', 'tab');
    await tapControl(page, 'Include .env', 'checkbox');
    await tapControl(page, 'src/main.rs, modified');
    await tapControl(page, 'Include line 4', 'checkbox');
    await tapControl(page, 'Back');
  });

  await page.getByLabel('Commit message').fill('Widen the rectangle');
  await tapControl(page, 'Commit 1 file');

  await page.getByText('0 of 2 files selected').waitFor();
  expect(runHostGit(directory, 'show', 'HEAD:src/main.rs')).toBe(FIXED_SOURCE.trimEnd());
  expect(runHostGit(directory, 'status', '--short')).toBe(' M src/main.rs\n?? .env');
});
