import { maxBy, once, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { BOOK_IDS, type BookId } from '@/lib/learn/books';
import { type ReadingProgress, readingProgressSchema } from '@/lib/model/readingProgress';

import type { FeedbackStore } from '../feedback/feedbackStore';

interface PageVisit extends Pick<ReadingProgress, 'bookId' | 'path' | 'position' | 'pageTitle'> {
  /** Whether the end of the page has been on screen. */
  isFinished: boolean;
}

interface ReadingState {
  /** Empty until `loadProgress` resolves. */
  progressByBookId: Partial<Record<BookId, ReadingProgress>>;
  /** Reads the records once. Start-up does not wait for it. A failure shows a toast. */
  loadProgress: () => Promise<void>;
  /** Resolves when the visit is stored. A failure shows a toast. */
  recordVisit: (visit: PageVisit) => Promise<void>;
}

export type ReadingStore = StoreApi<ReadingState>;

/** Returns the progress of the book that was read last. */
export function selectLatestProgress(state: ReadingState): ReadingProgress | undefined {
  return maxBy(Object.values(state.progressByBookId), ({ readAtMs }) => readAtMs);
}

export function createReadingStore({
  system,
  feedback,
}: {
  system: Pick<System, 'keyValue'>;
  feedback: FeedbackStore;
}): ReadingStore {
  const records = createRecordCollection(system.keyValue, 'reading', readingProgressSchema);

  return createStore<ReadingState>()((set, get) => {
    const readRecords = once(async () => {
      const storedProgress = await Promise.all(BOOK_IDS.map(records.readRecord));
      const entries = storedProgress.flatMap((progress) =>
        progress ? [[progress.bookId, progress] as const] : [],
      );
      set({ progressByBookId: Object.fromEntries(entries) });
    });

    async function writeVisit({ isFinished, ...visit }: PageVisit): Promise<void> {
      await readRecords();
      const { progressByBookId } = get();
      const finishedPaths = progressByBookId[visit.bookId]?.finishedPaths ?? [];
      const progress = {
        ...visit,
        // The latest visit stays the latest when the clock is set back.
        readAtMs: Math.max(Date.now(), (selectLatestProgress(get())?.readAtMs ?? 0) + 1),
        finishedPaths: union(finishedPaths, isFinished ? [visit.path] : []),
      };
      set({ progressByBookId: { ...progressByBookId, [visit.bookId]: progress } });
      await records.writeRecord(visit.bookId, progress);
    }

    const { reportBackgroundError, reportError } = feedback.getState();
    return {
      progressByBookId: {},
      loadProgress: () =>
        readRecords().catch((error: unknown) => reportError('Cannot read your progress', error)),
      recordVisit: (visit) =>
        writeVisit(visit).catch((error: unknown) =>
          reportBackgroundError('Cannot save your progress', error),
        ),
    };
  });
}
