import { range } from 'es-toolkit';
import * as clipboard from 'expo-clipboard';
import fc from 'fast-check';
import { Dimensions } from 'react-native';

import { assertValidViews, undoAllAndCompareText } from '@tests/support/randomUser/invariants';
import { type RandomSession, startRandomSession } from '@tests/support/randomUser/RandomSession';
import { getName, listReachableViews } from '@tests/support/randomUser/reachableViews';
import {
  openScreen,
  SCREEN_ENTRIES,
  type ScreenEntry,
} from '@tests/support/randomUser/screenEntries';
import { listControlActions, listUserActions } from '@tests/support/randomUser/userActions';
import { createTestProject } from '@tests/support/testApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

/** Each session starts on a new project, which keeps a failing sequence short enough to read. */
const SESSION_COUNT = 7;
const STEPS_PER_SESSION = 500;
const STEPS_PER_SCREEN = 80;

/** After this many steps away from its screen, a session goes back to it. */
const MAX_AWAY_STEP_COUNT = 6;

/** From within one server response to longer than the auto-save delay. */
const PAUSE_DURATIONS_MS = [0, 0, 0, 0, 30, 150, 450, 450, 450, 3_500];

const FILES = {
  'src/main.rs': `mod counters;
use counters::add;
fn main() {
    let total: i32 = "é🦀";
    if total > add(1, 2) {
        counters::add(total, 3);
    }
    println!("{}", add(total, total)); // A comment that is long enough to wrap.
}
`,
  'src/counters.rs': 'pub fn add(left: i32, right: i32) -> i32 {\r\n\tleft + right\r\n}\r\n',
  'README.md': '# Hello\n\nSee [main](src/main.rs).\n',
};

const firstSeed = fc.readConfigureGlobal().seed! * SESSION_COUNT;

// React captures a stack for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

function startSession(seed: number, entry?: ScreenEntry) {
  let clipboardText = '';
  jest.mocked(clipboard.getStringAsync).mockImplementation(() => Promise.resolve(clipboardText));
  jest.mocked(clipboard.setStringAsync).mockImplementation((text) => {
    clipboardText = text;
    return Promise.resolve(true);
  });
  const size = seed % 4 === 0 ? { width: 1280, height: 800 } : { width: 360, height: 640 };
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  return startRandomSession(seed, async (app) => {
    const autoSaveDelaySec = seed % 2 === 0 ? 0 : 3;
    await app.stores.settings.getState().updateSettings({ autoSaveDelaySec });
    const testProject = await createTestProject(app, 'hello', { ...FILES, ...entry?.files });
    await entry?.prepareProject?.(app, testProject);
  });
}

/** Resolves to the number of its steps: a typed word has one for each key. */
async function performRandomAction(session: RandomSession, listActions = listUserActions) {
  const views = listReachableViews();
  const { length: oldStepCount } = session.steps;
  await session.random.pickWeightedItem(listActions(views)).performAction(session, views);
  assertValidViews(session);
  return session.steps.length - oldStepCount;
}

async function waitRandomDuration(session: RandomSession) {
  const pauseMs = session.random.pickItem(PAUSE_DURATIONS_MS);
  if (pauseMs === 0) return;
  await session.runStep(`wait ${pauseMs} ms`, () => jest.advanceTimersByTimeAsync(pauseMs));
  assertValidViews(session);
}

async function editRandomly(session: RandomSession) {
  let stepCount = 0;
  while (stepCount < STEPS_PER_SESSION) {
    stepCount += await performRandomAction(session);
    await waitRandomDuration(session);
  }
}

async function exploreScreen(session: RandomSession, entry: ScreenEntry) {
  await openScreen(session, entry);
  expect(listReachableViews().map(getName)).toContainEqual(expect.stringMatching(entry.viewName));
  let awayStepCount = 0;
  for (let stepCount = 0; stepCount < STEPS_PER_SCREEN; stepCount++) {
    await performRandomAction(session, stepCount % 4 === 0 ? listUserActions : listControlActions);
    await waitRandomDuration(session);
    const isShown = listReachableViews().some((view) => entry.viewName.test(getName(view)));
    awayStepCount = isShown ? 0 : awayStepCount + 1;
    if (awayStepCount % MAX_AWAY_STEP_COUNT === 0 && !isShown) await openScreen(session, entry);
  }
}

async function expectValidSession(seed: number, entry?: ScreenEntry) {
  const session = await startSession(seed, entry);
  try {
    await (entry ? exploreScreen(session, entry) : editRandomly(session));
    await undoAllAndCompareText(session);
  } catch (cause) {
    throw new Error(`Failed after these steps: seed=${seed}\n${session.steps.join('\n')}`, {
      cause,
    });
  }
}

describe('random actions throw nothing, keep the selection valid and lose no text', () => {
  test.each(range(firstSeed, firstSeed + SESSION_COUNT))('in the Editor: seed %i', async (seed) => {
    await expectValidSession(seed);
  });

  test.each(SCREEN_ENTRIES)('in $name', async (entry) => {
    await expectValidSession(firstSeed + SCREEN_ENTRIES.indexOf(entry), entry);
  });
});
