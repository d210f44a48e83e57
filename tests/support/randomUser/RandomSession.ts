import { format } from 'node:util';
import { runInThisContext } from 'node:vm';

import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '@/lib/emitter';
import type { AppRuntime } from '@/stores/startApp';

import { createBackendServices } from '../backend';
import { registerCleanup } from '../cleanup';
import { renderApp } from '../renderApp';
import { trackInitialContents } from './invariants';
import { createRandom, type Random } from './Random';

const RANDOM_FRACTION_COUNT = 2 ** 30;
const LAUNCH_DURATION_MS = 100;

type RenderedApp = Awaited<ReturnType<typeof renderApp<unknown>>> & {
  initialContents: ReturnType<typeof trackInitialContents>;
};

/** An app on fake timers, so that a seed decides the order of all its events. */
export interface RandomSession {
  random: Random;
  /** The descriptions of the steps so far. */
  steps: string[];
  getApp: () => RenderedApp;
  /** Runs `performStep` and renders its effects. Rejects with any error that the app has had. */
  runStep: (description: string, performStep: () => unknown) => Promise<void>;
  leaveApp: () => Promise<void>;
  relaunchApp: () => Promise<void>;
}

/** Lasts for the rest of the test file. It uses no spies, which would record millions of calls. */
function makeDeterministic(seed: number) {
  // React's scheduler keeps the `performance` object that the fake timers replace.
  jest.useRealTimers();
  performance.now = () => Date.now();
  jest.useFakeTimers({ now: Date.UTC(2026, 0), doNotFake: ['nextTick', 'queueMicrotask'] });
  const { pickInteger } = createRandom(seed);
  Math.random = () => pickInteger(RANDOM_FRACTION_COUNT) / RANDOM_FRACTION_COUNT;
}

/** Collects the errors that would not otherwise reach the test. */
function collectUncaughtErrors(): unknown[] {
  const errors: unknown[] = [];
  const addError = (error: unknown) => errors.push(error);
  jest
    .spyOn(console, 'error')
    .mockImplementation((...args) => addError(new Error(format(...args))));
  // The `process` of a test is a copy, which receives no events.
  const realProcess = runInThisContext('process') as NodeJS.Process;
  realProcess.on('unhandledRejection', addError);
  registerCleanup(() => realProcess.off('unhandledRejection', addError));
  return errors;
}

/** The app shows a failed command as a toast, also when the cause is a defect. */
function collectReportedDefects({ stores }: AppRuntime, errors: unknown[]) {
  const { reportError } = stores.feedback.getState();
  stores.feedback.setState({
    reportError(summary, error) {
      const isProgrammingError = error instanceof Error && /^(Type|Range|)Error$/.test(error.name);
      if (isProgrammingError && !('code' in error)) errors.push(error);
      reportError(summary, error);
    },
  });
}

export async function startRandomSession(
  seed: number,
  prepareApp: (app: AppRuntime) => Promise<unknown>,
): Promise<RandomSession> {
  makeDeterministic(seed);
  const appStateChanged = createEmitter<AppStateStatus>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateChanged.subscribe(listener) }));

  const services = await createBackendServices();
  const errors = collectUncaughtErrors();
  const steps: string[] = [];

  async function runStep(description: string, performStep: () => unknown) {
    steps.push(description);
    await act(async () => {
      await performStep();
    });
    if (errors.length > 0) throw errors[0];
  }

  async function launchApp(prepareLaunch?: typeof prepareApp): Promise<RenderedApp> {
    const newApp = await renderApp({
      services,
      async prepareApp(runtime) {
        // Tracking starts first, since `prepareLaunch` can add undo steps by reloading a file.
        const initialContents = trackInitialContents(runtime.stores.openFiles);
        await prepareLaunch?.(runtime);
        return initialContents;
      },
    });
    collectReportedDefects(newApp, errors);
    await runStep('launch the app', () => jest.advanceTimersByTimeAsync(LAUNCH_DURATION_MS));
    return { ...newApp, initialContents: newApp.fixture };
  }

  let app = await launchApp(prepareApp);
  return {
    random: createRandom(seed),
    steps,
    getApp: () => app,
    runStep,
    leaveApp: () =>
      runStep('leave the app', async () => {
        appStateChanged.emitEvent('background');
        await jest.advanceTimersByTimeAsync(0);
      }),
    async relaunchApp() {
      await app.killApp();
      app = await launchApp();
    },
  };
}
