import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { IdentityDialog } from './IdentityDialog';

/** Asks for the name and email that a merge commit needs, and then repeats the action. */
export function MergeIdentityDialog({ projectId }: { projectId: string }): ReactNode {
  const request = useAppStore('merges', (state) => state.identityRequest);
  const clearIdentityRequest = useAppStore('merges', (state) => state.clearIdentityRequest);
  if (request?.projectId !== projectId) return null;
  return (
    <IdentityDialog
      submitLabel="Continue"
      onSaved={() => {
        clearIdentityRequest();
        void request.retryAction();
      }}
      onCancel={clearIdentityRequest}
    />
  );
}
