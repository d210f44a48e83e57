import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhoneCheck, PhoneCheckResult } from '@/api/device/phoneCheck/PhoneCheck';
import { AUTOMATIC_CHECKS } from '@/api/device/phoneCheck/phoneChecks';
import { runPhoneCheck } from '@/api/device/phoneCheck/runPhoneCheck';
import { SCREEN_OFF_CHECK } from '@/api/device/phoneCheck/screenOffCheck';
import type { System } from '@/api/System';

import type { FeedbackStore } from '../feedback/feedbackStore';

/** A run does nothing while another is active, and never rejects. */
interface PhoneCheckState {
  results: ReadonlyMap<PhoneCheck, PhoneCheckResult>;
  /** The checks of the active run that have not finished. The first is the current one. */
  pendingChecks: readonly PhoneCheck[];
  /** The cargo command that has to finish before the run starts. */
  waitCause: string | null;
  runAutomaticChecks: () => Promise<void>;
  runScreenOffCheck: () => Promise<void>;
  stopChecks: () => void;
  dispose: () => void;
}

export type PhoneCheckStore = StoreApi<PhoneCheckState>;

interface PhoneCheckDependencies {
  system: System;
  feedback: FeedbackStore;
}

export function createPhoneCheckStore({
  system,
  feedback,
}: PhoneCheckDependencies): PhoneCheckStore {
  let abortController = new AbortController();
  const stopChecks = (): void => abortController.abort();

  return createStore<PhoneCheckState>()((set, get) => {
    async function runPendingChecks(abortSignal: AbortSignal): Promise<void> {
      for (const check of get().pendingChecks) {
        const result = await runPhoneCheck(system, check, abortSignal);
        if (abortSignal.aborted) return;
        const { results, pendingChecks } = get();
        set({
          results: new Map(results).set(check, result),
          pendingChecks: pendingChecks.slice(1),
        });
      }
    }

    async function runUnderCargoLease(abortSignal: AbortSignal): Promise<void> {
      const lease = await system.cargoScheduler.acquireLease({
        projectId: null,
        priority: 'user',
        cause: 'Check this phone',
        abortSignal,
        onWait: (waitCause) => set({ waitCause }),
      });
      set({ waitCause: null });
      await runPendingChecks(abortSignal).finally(lease.release);
    }

    async function startRun(
      checks: readonly PhoneCheck[],
      executeRun: (abortSignal: AbortSignal) => Promise<void>,
    ): Promise<void> {
      if (get().pendingChecks.length > 0) return;
      abortController = new AbortController();
      const { signal } = abortController;
      const otherResults = [...get().results].filter(([check]) => !checks.includes(check));
      set({ results: new Map(otherResults), pendingChecks: checks });
      try {
        const task = { label: 'Checking this phone', onStopRequest: stopChecks };
        await system.foregroundTasks.runTask(task, () => executeRun(signal));
      } catch (error) {
        if (!signal.aborted) feedback.getState().reportError('Cannot check this phone', error);
      } finally {
        set({ pendingChecks: [], waitCause: null });
      }
    }

    return {
      results: new Map(),
      pendingChecks: [],
      waitCause: null,
      runAutomaticChecks: () => startRun(AUTOMATIC_CHECKS, runUnderCargoLease),
      runScreenOffCheck: () => startRun([SCREEN_OFF_CHECK], runPendingChecks),
      stopChecks,
      dispose: stopChecks,
    };
  });
}
