import keyLine from '@iconify-icons/ri/key-2-line';
import uploadLine from '@iconify-icons/ri/upload-2-line';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';

import { PromptDialog } from '../ui/PromptDialog';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { KeyBackupDialog } from './KeyBackupDialog';

export function ReleaseKeySection(): ReactNode {
  const { stores } = useApp();
  const { pickKeyBackup, restoreReleaseKey } = stores.packaging.getState();
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  const [pickedBackup, setPickedBackup] = useState<Uint8Array | null>(null);

  async function startRestore(): Promise<void> {
    try {
      setPickedBackup(await pickKeyBackup());
    } catch (error) {
      stores.feedback.getState().reportError('Cannot restore the key', error);
    }
  }

  return (
    <Section
      title="App signing"
      footer="The release key signs the apps that you package. Updating them needs the same key, and uninstalling Peacrab deletes it."
    >
      <Row title="Back up release key" icon={keyLine} onPress={() => setIsBackupOpen(true)} />
      <Row title="Restore release key" icon={uploadLine} onPress={() => void startRestore()} />
      {isBackupOpen && <KeyBackupDialog onClose={() => setIsBackupOpen(false)} />}
      {pickedBackup !== null && (
        <PromptDialog
          title="Restore release key"
          label="Password"
          confirmLabel="Restore"
          secureTextEntry
          onSubmit={(password) => restoreReleaseKey(pickedBackup, password)}
          onClose={() => setPickedBackup(null)}
        />
      )}
    </Section>
  );
}
