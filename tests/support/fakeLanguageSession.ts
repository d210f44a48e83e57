import { noop } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';

import { registerCleanup } from './cleanup';
import { createLanguageSession } from './languageSession';

/** Longer than any debounce delay in the language stores. */
const SETTLING_TIME_MS = 2_000;

export const advancePastDebounces = () => jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

/** A language session on the fake, under Jest's fake timers. */
export async function createFakeLanguageSession(files: Record<string, string> = {}) {
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  const services = createFakeServices();
  const session = await createLanguageSession(services, files);
  const { spawnRecords } = services.process;
  const listServers = () => spawnRecords.filter(({ program }) => program === 'rust-analyzer');

  return {
    ...session,
    services,
    listServers,
    listChecks: () => spawnRecords.filter(({ args }) => args[0] === 'check'),
    getServerState: session.stores.languageServer.getState,
    startServer: async () => {
      session.showEditor();
      await advancePastDebounces();
    },
    crashServer: async (crashCount = 1) => {
      for (let crashIndex = 0; crashIndex < crashCount; crashIndex++) {
        services.process.signal(listServers().at(-1)!.pid, 'KILL');
        await advancePastDebounces();
      }
    },
    /** Starts a build that compiles until the returned function is called. */
    startBuild: async () => {
      let finishJob = noop;
      const runJob = () => new Promise<void>((resolve) => (finishJob = resolve));
      await session.stores.builds
        .getState()
        .startBuild(session.project, { command: 'test', runJob });
      await jest.advanceTimersByTimeAsync(0);
      registerCleanup(finishJob);
      return async () => {
        finishJob();
        await advancePastDebounces();
      };
    },
  };
}
