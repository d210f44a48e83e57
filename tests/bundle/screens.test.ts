import { readdirSync } from 'node:fs';

import { SCREENS } from './screenTable';
import { launchApp } from './support/App';
import { expectUsableControls } from './support/controlFaults';
import { createPhone, getProjectPath } from './support/Phone';
import { preparePhoneForEachTest, writeMainSource } from './support/preparedPhone';

/** Layouts, and the redirect for an unknown address. */
const ROUTE_WITHOUT_SCREEN_PATTERN = /_layout$|^\+not-found$/;

const getPhone = preparePhoneForEachTest();

test('every route has an entry in the screen table', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => path.replace('.tsx', ''))
    .filter((route) => !ROUTE_WITHOUT_SCREEN_PATTERN.test(route));

  expect(new Set(SCREENS.flatMap(({ route }) => route ?? []))).toEqual(new Set(routes));
});

describe.each([1, 2])('at font scale %d', (fontScale) => {
  test.each(SCREENS)('the controls of $name are usable', async (screen) => {
    const { mainSource, prepareProject, steps } = screen;
    prepareProject?.(getProjectPath(getPhone(), 'hello'));
    if (mainSource !== undefined) await writeMainSource(getPhone(), mainSource);
    const app = await launchApp(getPhone(), { fontScale });

    for (const runStep of steps) await runStep(app);

    await expectUsableControls(app);
  });

  test('the controls of Setup are usable', async () => {
    const phone = { ...(await createPhone()), totalMemoryBytes: 2 * 1024 ** 3 };
    const app = await launchApp(phone, { fontScale });

    await app.findText('Continue anyway');

    await expectUsableControls(app);
  });
});
