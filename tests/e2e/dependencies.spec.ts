import { expect } from '@playwright/test';

import { runCleanups } from '@tests/support/cleanup';
import { startLoopbackRegistry } from '@tests/support/loopbackRegistry';
import { createTestProject } from '@tests/support/testApp';

import { test } from './support/test';
import { tapControl } from './support/touch';

test.afterEach(runCleanups);

test('an unresolved crate is added from its error, with a feature', async ({ page, peacrab }) => {
  const { readText } = await peacrab.prepareData(async (app) => {
    await startLoopbackRegistry(app.system);
    return createTestProject(app, 'hello', {
      'src/main.rs': 'use greeting::prepare_greeting;\n\nfn main() {\n    prepare_greeting();\n}\n',
    });
  });
  await peacrab.openApp('/editor');

  await tapControl(page, 'Next error');
  await tapControl(page, 'Add crate greeting');
  await tapControl(page, 'loud', 'checkbox');
  await tapControl(page, 'Add');

  await expect(page.getByRole('button', { name: 'Remove greeting' })).toBeVisible();
  expect(await readText('Cargo.toml')).toContain('features = ["loud"]');
});
