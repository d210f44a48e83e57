import gitCommitLine from '@iconify-icons/ri/git-commit-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import type { FileChange } from '@/lib/git/status';
import { selectDraft } from '@/stores/git/gitActionsStore';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { IdentityDialog } from './IdentityDialog';

interface CommitCardProps {
  projectId: string;
  changes: readonly FileChange[];
}

export function CommitCard({ projectId, changes }: CommitCardProps): ReactNode {
  const { stores, hardwareKeyboard } = useApp();
  const { commitFiles, updateDraft } = stores.gitActions.getState();
  const { message, excludedPaths } = useAppStore('gitActions', (state) =>
    selectDraft(state, projectId),
  );
  const [step, setStep] = useState<'editing' | 'committing' | 'identity'>('editing');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const chosenPaths = changes.map(({ path }) => path).filter((path) => !excludedPaths.has(path));
  const canCommit = chosenPaths.length > 0 && message.trim() !== '';
  const isFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);

  async function submitCommit(): Promise<void> {
    setStep('committing');
    setErrorMessage(null);
    try {
      const result = await commitFiles(chosenPaths, message);
      setStep(result === 'needsIdentity' ? 'identity' : 'editing');
    } catch (error) {
      setErrorMessage(describeError(error));
      setStep('editing');
    }
  }

  useEffect(() => {
    if (isFocused && hardwareKeyboard.isConnected()) inputRef.current?.focus();
  }, [isFocused, hardwareKeyboard]);
  useCommands([
    {
      id: 'commit',
      label: 'Commit',
      icon: gitCommitLine,
      shortcuts: ['Ctrl+Enter'],
      isEnabled: isFocused && canCommit && step === 'editing',
      runCommand: submitCommit,
    },
  ]);

  return (
    <Card className="gap-3 p-3">
      <TextField
        ref={inputRef}
        label="Commit message"
        placeholder="What changed, and why"
        value={message}
        multiline
        autoCapitalize="sentences"
        autoCorrect
        className="max-h-40 min-h-20 bg-background"
        onChangeText={(text) => updateDraft(projectId, { message: text })}
      />
      {errorMessage !== null && (
        <Notice tone="error" title="Cannot commit" message={errorMessage} />
      )}
      <Button
        label={`Commit ${formatCount(chosenPaths.length, 'file')}`}
        isDisabled={!canCommit}
        isBusy={step === 'committing'}
        onPress={() => void submitCommit()}
      />
      {step === 'identity' && (
        <IdentityDialog onSaved={() => void submitCommit()} onCancel={() => setStep('editing')} />
      )}
    </Card>
  );
}
