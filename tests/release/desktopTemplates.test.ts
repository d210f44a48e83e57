import { readFile, writeFile } from 'node:fs/promises';

import { isEqual } from 'es-toolkit';

import type { TemplateName } from '@/lib/gui/templates';

import { detachCleanups } from '../support/cleanup';
import {
  buildDesktopTemplate,
  type DesktopApp,
  openDesktopTemplate,
} from '../support/desktop/desktopTemplate';
import { DISPLAY_HEIGHT } from '../support/desktop/virtualDisplay';
import { TEMPLATE_BUILD_TIMEOUT_MS } from '../support/packaging/guiProject';
import { TEMPLATE_NAMES } from '../support/packaging/templateNames';
import { waitUntil } from '../support/waitUntil';

const STATUS_BAR_HEIGHT = 60;
const KEYBOARD_HEIGHT = 280;

const POINTS = {
  canvas: { blueButton: [184, 40] },
  egui: { billField: [180, 220], tipButton: [190, 305], nameField: [180, 392] },
  iced: { titleField: [100, 97], firstCheckbox: [30, 183] },
  slint: { homeName: [80, 160], awayScore: [280, 400] },
} as const;

interface Scenario {
  /** Leaves no text field focused, so that a restarted app looks the same. */
  sendInput: (app: DesktopApp) => Promise<void>;
  expectedState: object;
}

async function waitForState(app: DesktopApp, expectedState: object) {
  const matcher = expect.objectContaining(expectedState) as jest.AsymmetricMatcher;
  await waitUntil(async () => matcher.asymmetricMatch(await app.readState()));
}

async function typeWithCorrection(app: DesktopApp, text: string) {
  await app.typeText(`${text}x`);
  await app.pressKeys('BackSpace', 'Return');
}

const SCENARIOS: Record<TemplateName, Scenario> = {
  canvas: {
    async sendInput(app) {
      await app.tapPoint(POINTS.canvas.blueButton);
      await app.dragPointer([50, 200], [300, 500]);
    },
    expectedState: {
      strokes: [
        {
          color: 0x2e86de,
          points: [
            { x: 50, y: 200 },
            { x: 50, y: 200 },
            { x: 300, y: 500 },
          ],
        },
      ],
    },
  },
  egui: {
    // egui takes all the events of a frame together, so each step waits for the one before.
    async sendInput(app) {
      await app.tapPoint(POINTS.egui.billField);
      await app.typeText('84.50');
      await waitForState(app, { bill_text: '84.50' });
      await app.tapPoint(POINTS.egui.tipButton);
      await waitForState(app, { tip_percent: 15 });
      await app.tapPoint(POINTS.egui.nameField);
      await app.typeText('Ada L.x');
      await waitForState(app, { new_friend_name: 'Ada L.x' });
      await app.pressKeys('BackSpace', 'Return');
    },
    expectedState: { bill_text: '84.50', tip_percent: 15, friend_names: ['Ada L.'] },
  },
  iced: {
    async sendInput(app) {
      await app.tapPoint(POINTS.iced.titleField);
      await typeWithCorrection(app, 'Ship it!');
      await app.tapPoint(POINTS.iced.firstCheckbox);
    },
    expectedState: { items: [{ title: 'Ship it!', is_done: true }] },
  },
  slint: {
    async sendInput(app) {
      await app.tapPoint(POINTS.slint.homeName);
      await typeWithCorrection(app, 'FC Crab');
      await app.tapPoint(POINTS.slint.awayScore);
    },
    expectedState: { home_name: 'FC Crab', home_score: 0, away_score: 1 },
  },
  wgpu: {
    sendInput: (app) => app.dragPointer([100, 300], [300, 200]),
    expectedState: { constant: [expect.closeTo(-0.7), expect.closeTo(0.12)] },
  },
};

describe.each(TEMPLATE_NAMES)('the desktop build of %s', (templateName) => {
  const { sendInput, expectedState } = SCENARIOS[templateName];
  let runCleanups: () => Promise<void>;

  beforeAll(async () => {
    await buildDesktopTemplate(templateName);
    runCleanups = detachCleanups();
  }, TEMPLATE_BUILD_TIMEOUT_MS);

  afterAll(() => runCleanups());

  async function openUsedApp() {
    const app = await openDesktopTemplate(templateName);
    await sendInput(app);
    await waitForState(app, expectedState);
    return app;
  }

  test('saves the result of its input', async () => {
    const app = await openUsedApp();

    expect(await app.readState()).toMatchObject(expectedState);
  });

  test('shows the same after a restart as after its input', async () => {
    const usedApp = await openUsedApp();
    await usedApp.movePointer([0, 0]);
    const restartedApp = await openDesktopTemplate(templateName);
    const initialPixels = await restartedApp.readPixels();

    await writeFile(restartedApp.statePath, await readFile(usedApp.statePath));
    await restartedApp.restartProcess();

    await waitUntil(async () =>
      isEqual(await usedApp.readPixels(), await restartedApp.readPixels()),
    );
    expect(isEqual(await restartedApp.readPixels(), initialPixels)).toBe(false);
  });

  test('starts despite a damaged state, which it keeps', async () => {
    const app = await openDesktopTemplate(templateName);
    await writeFile(app.statePath, '{"cut');

    await app.restartProcess();

    expect(await readFile(app.statePath.replace(/json$/, 'bak'), 'utf8')).toBe('{"cut');
  });

  test('moves its content clear of the status bar and the keyboard', async () => {
    const app = await openUsedApp();
    const keyboardTop = DISPLAY_HEIGHT - KEYBOARD_HEIGHT;
    expect(await app.isBlank(0, STATUS_BAR_HEIGHT)).toBe(false);

    app.setInsets(STATUS_BAR_HEIGHT, KEYBOARD_HEIGHT);

    await waitUntil(() => app.isBlank(0, STATUS_BAR_HEIGHT));
    await waitUntil(() => app.isBlank(keyboardTop, DISPLAY_HEIGHT));
    expect(await app.isBlank(STATUS_BAR_HEIGHT, keyboardTop)).toBe(false);
  });

  test('exits on Back', async () => {
    const app = await openDesktopTemplate(templateName);

    await app.pressKeys('XF86Back');

    await waitUntil(() => app.getExitCode() !== null);
    expect(app.getExitCode()).toBe(0);
  });
});
