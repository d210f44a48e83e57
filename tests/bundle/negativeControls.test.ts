import { without } from 'es-toolkit';

import type { NativeProps } from './fabric/NativeView';
import { listKotlinMembers } from './native/kotlinBindings';
import { launchApp } from './support/App';
import { listControlFaults } from './support/controlFaults';
import { compileBundle } from './support/exportedBundle';
import { preparePhoneForEachTest } from './support/preparedPhone';

const getPhone = preparePhoneForEachTest();

/** Injects `statement` where `index.ts` runs it before the first render. */
function launchWithStatement(statement: string) {
  const bundle = compileBundle((source) =>
    source.replace('function createAndroidServices() {', `$& ${statement};`),
  );
  return launchApp(getPhone(), { bundle });
}

test.each([
  ['Object.groupBy([], String)', 'Object.groupBy is not a function'],
  ['[].toSorted()', 'toSorted is not a function'],
  ['new Intl.Segmenter()', 'Intl.Segmenter is not a constructor'],
  ['Buffer.alloc(1)', 'Buffer is not defined'],
  ['console.error("planted")', 'planted'],
])('a step fails when the bundle runs %s', async (statement, expectedMessage) => {
  const app = await launchWithStatement(statement);

  await expect(app.findControl('New')).rejects.toThrow(expectedMessage);
});

test('a step fails when Kotlin lacks a function that the app calls', async () => {
  const kotlinMembers = without(listKotlinMembers(), 'PeacrabFiles.listDirectory');
  const app = await launchApp(getPhone(), { kotlinMembers });

  await expect(app.findControl('New')).rejects.toThrow(
    'does not define PeacrabFiles.listDirectory',
  );
});

test.each<[string, NativeProps]>([
  ['button "Import" is off screen', { left: 400 }],
  ['button "Import" is clipped', { left: 60 }],
  ['button "Import" is too small', { minHeight: 0, height: 40 }],
  [
    'button "Import" is smaller than its text',
    { height: 48, paddingTop: 40, justifyContent: 'flex-start' },
  ],
  ['"Import" is split across lines', { width: 76, flexGrow: 0 }],
  ['button "" has no label', { accessibilityLabel: '' }],
  ['button "Clone" is covered by button "Import"', { left: -100 }],
])('the screen check reports that %s', async (expectedFault, props) => {
  const app = await launchApp(getPhone());

  app.surface.overrideProps(await app.findControl('Import'), props);

  expect(listControlFaults(app)).toEqual([expect.stringContaining(expectedFault)]);
});
