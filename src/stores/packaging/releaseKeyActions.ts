import { pickFileBytes } from '@/api/packaging/pickFileBytes';
import type { SigningKeys } from '@/api/packaging/SigningKeys';
import type { System } from '@/api/System';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { UserError } from '@/lib/errors';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ExportStore } from '../transfer/exportStore';

const BACKUP_FILE_NAME = 'peacrab-release-key.p12';

/** A key with its certificate takes about 3 KB. */
const MAX_BACKUP_BYTE_COUNT = 64 * 1024;

export interface ReleaseKeyActions {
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

  return {
    async backUpReleaseKey(password) {
      const { privateKey, certificate } = await signingKeys.getKey('release');
      const backup = await system.packaging.encodeKeyStore(privateKey, certificate, password);
      return runInStagingDirectory(system, async (directory) => {
        const path = `${directory}/${BACKUP_FILE_NAME}`;
        await system.fileSystem.writeFileAtomically(path, backup);
        return dependencies.exports.getState().saveFile(path, BACKUP_FILE_NAME);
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
