import { pickFileBytes } from '@/api/packaging/pickFileBytes';
import {
  encodeVerifiedKeyStore,
  generateSigningKey,
  type SigningKeys,
} from '@/api/packaging/SigningKeys';
import type { System } from '@/api/System';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { UserError } from '@/lib/errors';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ExportStore } from '../transfer/exportStore';

const FINGERPRINT_BYTE_COUNT = 4;

/** A key with its certificate takes about 3 KB. */
const MAX_BACKUP_BYTE_COUNT = 64 * 1024;

export interface ReleaseKeyActions {
  /** Offers to replace an unreadable key. Resolves to false when no release can be signed. */
  prepareReleaseKey: () => Promise<boolean>;
  /** Saves the key to device storage. Resolves to false when the user dismisses the picker. */
  backUpReleaseKey: (password: string) => Promise<boolean>;
  pickKeyBackup: () => Promise<Uint8Array | null>;
  /** Asks before it replaces a different key. Rejects with a `UserError` for a wrong password. */
  restoreReleaseKey: (backup: Uint8Array, password: string) => Promise<void>;
}

interface ReleaseKeyDependencies {
  system: System;
  feedback: FeedbackStore;
  exports: ExportStore;
  signingKeys: SigningKeys;
}

/** Naming the file after its key means that it can never replace the backup of another key. */
function getBackupFileName(certificateDigest: Uint8Array): string {
  const fingerprint = certificateDigest.subarray(0, FINGERPRINT_BYTE_COUNT);
  const hexDigits = Array.from(fingerprint, (byte) => byte.toString(16).padStart(2, '0'));
  return `peacrab-release-key-${hexDigits.join('')}.p12`;
}

export function createReleaseKeyActions(dependencies: ReleaseKeyDependencies): ReleaseKeyActions {
  const { system, feedback, signingKeys } = dependencies;

  function confirmReplacement(): Promise<boolean> {
    return feedback.getState().requestConfirmation({
      title: 'Replace the release key?',
      message:
        'This phone has a different release key. Unless you have a backup of it too, you can never update the apps that it signed.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function prepareReleaseKey(): Promise<boolean> {
    if (!(await signingKeys.isReleaseKeyUnreadable())) return true;
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: 'The release key can no longer be read',
      message:
        'Restore it in Settings if you have a backup. A new key cannot update the apps that you released.',
      confirmLabel: 'Create new key',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await signingKeys.storeReleaseKey(await generateSigningKey(system.packaging, 'release'));
    return true;
  }

  return {
    prepareReleaseKey: () =>
      prepareReleaseKey().catch((error: unknown) => {
        feedback.getState().reportError('Cannot prepare the release key', error);
        return false;
      }),
    async backUpReleaseKey(password) {
      const key = await signingKeys.getKey('release');
      const backup = await encodeVerifiedKeyStore(system.packaging, key, password);
      const fileName = getBackupFileName(await system.packaging.digestBytes(key.certificate));
      return runInStagingDirectory(system, async (directory) => {
        const path = `${directory}/${fileName}`;
        await system.fileSystem.writeFileAtomically(path, backup);
        return dependencies.exports.getState().saveFile(path, fileName);
      });
    },
    // Storage providers disagree on the MIME type of a .p12 file.
    pickKeyBackup: () => pickFileBytes(system, '*/*', MAX_BACKUP_BYTE_COUNT),
    async restoreReleaseKey(backup, password) {
      const key = await system.packaging.decodeKeyStore(backup, password);
      if (key === null)
        throw new UserError('The password is wrong, or the file is not a key backup.');
      if ((await signingKeys.conflictsWithReleaseKey(key)) && !(await confirmReplacement())) return;
      await signingKeys.storeReleaseKey(key);
      feedback.getState().showToast('Release key restored');
    },
  };
}
