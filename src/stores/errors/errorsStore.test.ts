import { createFakeServices } from '@dev/fake/createFakeServices';
import storedReport from '@tests/fixtures/stored-data/error-report/v1.json';
import { createTestProject, startTestApp } from '@tests/support/testApp';

import { selectActiveFile } from '../openFiles/selectors';

jest.useFakeTimers();

async function createFixture() {
  const services = createFakeServices();
  const app = await startTestApp(services);

  /** Advances no time, so that only the error can cause a write. */
  async function throwError(message: string) {
    services.device.emitUncaughtError(new Error(message));
    await jest.advanceTimersByTimeAsync(0);
  }

  async function relaunchApp() {
    await app.dispose();
    const { stores } = await startTestApp(services);
    await jest.advanceTimersByTimeAsync(0);
    return stores;
  }

  return { services, app, throwError, relaunchApp, ...app.stores };
}

test('text typed just before an error survives the death of the app', async () => {
  const { app, openFiles, throwError, relaunchApp } = await createFixture();
  const { directory } = await createTestProject(app, 'hello', { 'notes.txt': '' });
  const fileId = await openFiles.getState().openFile(`${directory}/notes.txt`);
  openFiles.getState().dispatchTransaction(fileId!, { changes: { from: 0, insert: 'typed' } });

  await throwError('planted');

  const stores = await relaunchApp();
  expect(selectActiveFile(stores.openFiles.getState())?.content.toString()).toBe('typed');
});

test('the report survives the death of the app', async () => {
  const { throwError, relaunchApp } = await createFixture();

  await throwError('planted');

  const report = await (await relaunchApp()).errors.getState().readLastReport();
  expect(report?.text).toMatch(/^Peacrab .*Simulated phone.*Error: planted/s);
});

test('reads a report stored in format version 1', async () => {
  const { services, errors } = await createFixture();
  await services.keyValue.setItem('errorReports/last', JSON.stringify(storedReport));

  expect(await errors.getState().readLastReport()).toEqual(storedReport.data);
});

test('shows a report that cannot be stored', async () => {
  const { services, errors, throwError } = await createFixture();
  jest.spyOn(services.keyValue, 'setItem').mockRejectedValue(new Error('disk is full'));

  await throwError('planted');

  expect(errors.getState().visibleReport?.text).toContain('planted');
});

test('keeps the first error of a series', async () => {
  const { errors, throwError } = await createFixture();

  await throwError('first');
  await throwError('second');

  expect((await errors.getState().readLastReport())?.text).toContain('first');
});

test('an error that repeats does not cover the screen right after Continue', async () => {
  const { errors, throwError } = await createFixture();
  await throwError('planted');
  errors.getState().dismissReport();

  await throwError('planted');

  expect(errors.getState().visibleReport).toBeNull();
});

test('shows an error a minute after Continue', async () => {
  const { errors, throwError } = await createFixture();
  await throwError('first');
  errors.getState().dismissReport();
  await jest.advanceTimersByTimeAsync(60_000);

  await throwError('second');

  expect(errors.getState().visibleReport?.text).toContain('second');
});
