import { createFakeKeyValueService } from '@dev/fake/fakeKeyValueService';
import storedRecord from '@tests/fixtures/stored-data/reading/v1.json';

import { createFeedbackStore } from '../feedback/feedbackStore';
import { createReadingStore, selectLatestProgress } from './readingStore';

const VISIT = {
  bookId: 'book',
  path: 'foreword',
  position: '3',
  pageTitle: 'Foreword',
  isFinished: false,
} as const;

async function createStoreWithRecord() {
  const keyValue = createFakeKeyValueService();
  await keyValue.setItem('reading/book', JSON.stringify(storedRecord));
  return createReadingStore({ system: { keyValue }, feedback: createFeedbackStore() });
}

test('reads a stored record whole', async () => {
  const reading = await createStoreWithRecord();

  await reading.getState().loadProgress();

  expect(reading.getState().progressByBookId).toEqual({ book: storedRecord.data });
});

test('a visit before the progress is loaded adds to the stored pages', async () => {
  const reading = await createStoreWithRecord();

  await reading.getState().recordVisit({ ...VISIT, path: 'appendix', isFinished: true });

  expect(reading.getState().progressByBookId.book?.finishedPaths).toEqual([
    'title-page',
    'foreword',
    'appendix',
  ]);
});

test('a finished page stays finished when it is opened again', async () => {
  const reading = await createStoreWithRecord();

  await reading.getState().recordVisit(VISIT);

  expect(reading.getState().progressByBookId.book?.finishedPaths).toContain('foreword');
});

test('the latest book is the one visited last, even after the clock is set back', async () => {
  const reading = await createStoreWithRecord();
  await reading.getState().loadProgress();
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);

  await reading.getState().recordVisit({ ...VISIT, bookId: 'reference' });

  expect(selectLatestProgress(reading.getState())?.bookId).toBe('reference');
});
