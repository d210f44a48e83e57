import type { ReactNode } from 'react';

import type { Signature } from '@/api/lsp/requests/signatureHelp';
import { useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function SignaturePopup({ signature }: { signature: Signature }): ReactNode {
  const { label, activeParameter } = signature;
  const { from, to } = activeParameter ?? { from: 0, to: 0 };
  const closeSignature = useAppStore('signatureHelp', (state) => state.closeSignature);
  useBackHandler(true, closeSignature);
  return (
    <Card role="tooltip" pointerEvents="none" className="max-w-full self-start px-3 py-2 shadow-lg">
      <Text variant="mono" className="text-xs">
        {label.slice(0, from)}
        <Text variant="mono" tone="accent" className="font-mono-semibold text-xs underline">
          {label.slice(from, to)}
        </Text>
        {label.slice(to)}
      </Text>
    </Card>
  );
}
