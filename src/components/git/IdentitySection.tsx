import userLine from '@iconify-icons/ri/user-line';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { readIdentity } from '@/api/git/identity';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { IdentityDialog } from './IdentityDialog';

/** The Git section of Settings. */
export function IdentitySection(): ReactNode {
  const { system } = useApp();
  const identity = useAsyncValue(useCallback(() => readIdentity(system), [system]));
  const [isEditing, setIsEditing] = useState(false);
  // The first commit and the terminal change it too.
  useFocusEffect(identity.reloadValue);

  function describeIdentity(): string {
    if (identity.status === 'loading') return 'Reading';
    if (identity.status === 'failed') return describeError(identity.error);
    const { name, email } = identity.value;
    return name === '' ? 'Not set' : `${name} <${email}>`;
  }

  return (
    <Section title="Git">
      <Row
        icon={userLine}
        title="Commit author"
        subtitle={describeIdentity()}
        onPress={identity.status === 'failed' ? identity.reloadValue : () => setIsEditing(true)}
      />
      {isEditing && identity.status === 'loaded' && (
        <IdentityDialog
          submitLabel="Save"
          identity={identity.value}
          onSaved={() => {
            setIsEditing(false);
            identity.reloadValue();
          }}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
