import { noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { APP_VERSION } from '@/lib/appVersion';
import { formatErrorChain } from '@/lib/errorReport';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';

const RECORD_ID = 'last';

/**
 * After Continue, errors are not shown for this long, so that the user can save despite a recurring
 * error.
 */
const SUPPRESSION_PERIOD_MS = 60_000;

const errorReportSchema = z.object({ occurredAt: z.iso.datetime(), text: z.string() });

export type ErrorReport = z.infer<typeof errorReportSchema>;

/** The errors that no code handled. Reports stay on the phone unless the user copies them. */
interface ErrorsState {
  /** The report that covers the screen until the user continues. */
  visibleReport: ErrorReport | null;
  /** Writes the unsaved text, then the report. It resolves even when neither can be written. */
  recordError: (error: unknown) => Promise<ErrorReport>;
  /** The latest report, also from an earlier run of the app. */
  readLastReport: () => Promise<ErrorReport | null>;
  dismissReport: () => void;
  dispose: () => void;
}

export type ErrorsStore = StoreApi<ErrorsState>;

interface ErrorsDependencies {
  system: System;
  openFiles: OpenFilesStore;
}

export function createErrorsStore({ system, openFiles }: ErrorsDependencies): ErrorsStore {
  const records = createRecordCollection(system.keyValue, 'errorReports', errorReportSchema);
  /**
   * Infinite from an error until Continue, because later errors are usually caused by the first.
   */
  let suppressedUntilMs = 0;

  async function recordError(error: unknown): Promise<ErrorReport> {
    await openFiles.getState().flushSession().catch(noop);
    const occurredAt = new Date().toISOString();
    const header = [`Peacrab ${APP_VERSION}`, await system.device.getDescription(), occurredAt];
    const report = { occurredAt, text: [...header, '', formatErrorChain(error)].join('\n') };
    await records.writeRecord(RECORD_ID, report).catch(noop);
    return report;
  }

  return createStore<ErrorsState>()((set) => {
    async function handleUncaughtError(error: unknown): Promise<void> {
      if (Date.now() < suppressedUntilMs) return;
      suppressedUntilMs = Infinity;
      set({ visibleReport: await recordError(error) });
    }

    return {
      visibleReport: null,
      recordError,
      readLastReport: () => records.readRecord(RECORD_ID),
      dismissReport() {
        suppressedUntilMs = Date.now() + SUPPRESSION_PERIOD_MS;
        set({ visibleReport: null });
      },
      dispose: system.device.onUncaughtError((error) => void handleUncaughtError(error)),
    };
  });
}
