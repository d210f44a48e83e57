import { isEqual, Mutex } from 'es-toolkit';

import { evictCrates } from '@/api/storage/evictCrates';
import type { System } from '@/api/System';
import { selectExcessEntries } from '@/lib/cargo/crateCacheEviction';

import type { BuildsStore } from '../builds/BuildsState';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { SettingsStore } from '../settings/settingsStore';
import { isSetupComplete, type SetupStore } from '../setup/setupStore';

const BYTES_PER_GIGABYTE = 1024 ** 3;

/** Applies the cache's limit at start, after each run, and when the user changes it. */
export function limitCrateCache({
  system,
  feedback,
  settings,
  setup,
  builds,
}: {
  system: System;
  feedback: FeedbackStore;
  settings: SettingsStore;
  setup: SetupStore;
  builds: BuildsStore;
}): void {
  const mutex = new Mutex();
  let lastState: { limitBytes: number; modifiedAtMs: number } | undefined;

  async function evictExcessCrates(): Promise<void> {
    // Measuring runs `du`, which is missing while an update replaces the toolchain.
    if (!isSetupComplete(setup.getState())) return;
    const fileInfo = await system.fileSystem.getFileInfo(system.directories.crateCache);
    if (fileInfo === null) return;
    const limitBytes = settings.getState().crateCacheLimitGb * BYTES_PER_GIGABYTE;
    const state = { limitBytes, modifiedAtMs: fileInfo.modifiedAtMs };
    // Measuring reads thousands of files, and most runs add no entry.
    if (isEqual(state, lastState)) return;
    await evictCrates(system, (entries) => selectExcessEntries(entries, limitBytes));
    lastState = state;
  }

  async function applyLimit(): Promise<void> {
    await mutex.acquire();
    try {
      await evictExcessCrates();
    } catch (error) {
      feedback.getState().reportError('Cannot free storage', error);
    } finally {
      mutex.release();
    }
  }

  void applyLimit();
  builds.getState().onRunEnd(() => void applyLimit());
  settings.subscribe((state, previousState) => {
    if (state.crateCacheLimitGb !== previousState.crateCacheLimitGb) void applyLimit();
  });
}
