import gitCommitLine from '@iconify-icons/ri/git-commit-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useCommitDraft } from '@/hooks/git/useCommitDraft';
import { useApp } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import type { GitStatus } from '@/lib/git/status';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { IdentityDialog } from './IdentityDialog';

interface CommitCardProps {
  projectId: string;
  status: GitStatus;
}

function getSubmitLabel(fileCount: number, isAmending: boolean): string {
  if (!isAmending) return `Commit ${formatCount(fileCount, 'file')}`;
  return fileCount === 0 ? 'Amend message' : `Amend with ${formatCount(fileCount, 'file')}`;
}

export function CommitCard({ projectId, status }: CommitCardProps): ReactNode {
  const { stores, hardwareKeyboard } = useApp();
  const { commitFiles } = stores.gitActions.getState();
  const { paths, selections, amendedHash, message, setMessage, cancelAmendment } = useCommitDraft(
    projectId,
    status,
  );
  const [step, setStep] = useState<'editing' | 'committing' | 'identity'>('editing');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isAmending = amendedHash !== undefined;
  const isVisible = isAmending || status.changes.length > 0;
  const canCommit = (isAmending || paths.length > 0) && message.trim() !== '';
  const isFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const wasAmending = useRef(isAmending);

  async function submitCommit(): Promise<void> {
    setStep('committing');
    setErrorMessage(null);
    try {
      const result = await commitFiles(paths, message, { selections, amendedHash });
      setStep(result === 'needsIdentity' ? 'identity' : 'editing');
    } catch (error) {
      setErrorMessage(describeError(error));
      setStep('editing');
    }
  }

  useEffect(() => {
    if (isFocused && hardwareKeyboard.isConnected()) inputRef.current?.focus();
  }, [isFocused, isVisible, hardwareKeyboard]);
  useEffect(() => {
    // Amend is started from History, below this card. Focusing the field scrolls it into view.
    if (isAmending && !wasAmending.current) inputRef.current?.focus();
    wasAmending.current = isAmending;
  }, [isAmending]);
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
  if (!isVisible) return null;

  return (
    <Card className="gap-3 p-3">
      {isAmending && (
        <Notice tone="info" message="This replaces your last commit.">
          <Button
            label="Cancel"
            accessibilityLabel="Cancel amend"
            variant="ghost"
            size="medium"
            onPress={cancelAmendment}
          />
        </Notice>
      )}
      <TextField
        ref={inputRef}
        label="Commit message"
        placeholder="What changed, and why"
        value={message}
        multiline
        autoCapitalize="sentences"
        autoCorrect
        className="max-h-40 min-h-20 bg-background"
        onChangeText={setMessage}
      />
      {errorMessage !== null && (
        <Notice tone="error" title="Cannot commit" message={errorMessage} />
      )}
      <Button
        label={getSubmitLabel(paths.length, isAmending)}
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
