import { createId } from '@/lib/createId';
import { formatBytes } from '@/lib/formatBytes';
import type { TaskContext } from '@/lib/model/cancellableTask';
import type { DocumentService } from '@/services/DocumentService';

/** Connects the copy that `startCopy` begins to the progress and cancellation of `context`. */
export async function runCopy<Result>(
  documents: DocumentService,
  { abortSignal, onProgress }: TaskContext,
  startCopy: (copyId: string) => Promise<Result>,
): Promise<Result> {
  onProgress({ label: 'Copying', fraction: null });
  if (abortSignal.aborted) throw new Error('Copy was cancelled before it started');
  const copyId = createId();
  const cancelCopy = (): void => documents.cancelCopy(copyId);
  const unsubscribe = documents.onCopyProgress(copyId, (byteCount) => {
    onProgress({ label: `Copying, ${formatBytes(byteCount)} so far`, fraction: null });
  });
  abortSignal.addEventListener('abort', cancelCopy);
  try {
    return await startCopy(copyId);
  } finally {
    abortSignal.removeEventListener('abort', cancelCopy);
    unsubscribe();
  }
}
