import { checkFreeStorage } from '@/api/device/lowStorage';
import { formatBytes } from '@/lib/formatBytes';
import type { DeviceService } from '@/services/DeviceService';

import type { FeedbackStore } from '../feedback/feedbackStore';

/** Resolves to true when storage is sufficient, or when the user continues despite the warning. */
export async function confirmFreeStorage(
  device: DeviceService,
  feedback: FeedbackStore,
): Promise<boolean> {
  const { freeStorageBytes, isLow } = await checkFreeStorage(device);
  if (!isLow) return true;
  return feedback.getState().requestConfirmation({
    title: 'Storage is low',
    message: `Only ${formatBytes(freeStorageBytes)} is free, so this may fail. You can free space under Storage in Settings.`,
    confirmLabel: 'Continue anyway',
  });
}
