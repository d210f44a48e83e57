import { SCREENS } from './screenTable';
import { launchApp } from './support/App';
import { expectUsableControls } from './support/controlFaults';
import { createPhone, getProjectPath } from './support/Phone';
import { preparePhoneForEachTest, writeMainSource } from './support/preparedPhone';

/** Each font scale has its own test file, so that Jest runs them in parallel. */
export function defineScreenTests(fontScale: number) {
  const getPhone = preparePhoneForEachTest();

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
}
