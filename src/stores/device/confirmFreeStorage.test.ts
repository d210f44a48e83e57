import { createSimulatedDevice } from '@dev/simulatedDevice';
import { waitUntil } from '@tests/support/waitUntil';

import { createFeedbackStore } from '../feedback/feedbackStore';
import { confirmFreeStorage } from './confirmFreeStorage';

const MIB = 1024 * 1024;

function startConfirmation(freeStorageBytes: number) {
  const device = createSimulatedDevice();
  const feedback = createFeedbackStore();
  device.state.freeStorageBytes = freeStorageBytes;

  async function waitForDialog() {
    await waitUntil(() => feedback.getState().dialogs.length > 0);
    return feedback.getState().dialogs[0]!;
  }
  return { isConfirmed: confirmFreeStorage(device, feedback), waitForDialog };
}

test('asks nothing with 500 MB free', async () => {
  await expect(startConfirmation(500 * MIB).isConfirmed).resolves.toBe(true);
});

test('names the free storage below 500 MB', async () => {
  const dialog = await startConfirmation(499 * MIB).waitForDialog();

  expect(dialog.message).toContain('499 MB');
});

test.each([
  ['confirm', true],
  [null, false],
])('resolves the choice %s to %s', async (choice, expected) => {
  const { isConfirmed, waitForDialog } = startConfirmation(100 * MIB);

  (await waitForDialog()).submitChoice(choice);

  await expect(isConfirmed).resolves.toBe(expected);
});
