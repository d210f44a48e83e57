import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Signature } from '@/api/lsp/requests/signatureHelp';
import { useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import { splitSignature } from '@/lib/language/splitSignature';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;

/** The characters that those lines hold after word wrap, at a font scale of 1. */
const VISIBLE_LENGTH = 90;

/** The popup with its margins, at a font scale of 1. */
export const MAX_SIGNATURE_HEIGHT = 74;

export function SignaturePopup({ signature }: { signature: Signature }): ReactNode {
  const { label, activeParameter } = signature;
  const visibleLength = VISIBLE_LENGTH / useWindowDimensions().fontScale;
  const { prefix, parameter, suffix } = splitSignature(label, activeParameter, visibleLength);
  const closeSignature = useAppStore('signatureHelp', (state) => state.closeSignature);
  useBackHandler(true, closeSignature);
  return (
    <Card role="tooltip" pointerEvents="none" className="max-w-full self-start px-3 py-2 shadow-lg">
      <Text variant="mono" numberOfLines={MAX_LINE_COUNT} className="text-xs">
        {prefix}
        <Text variant="mono" tone="accent" className="font-mono-semibold text-xs">
          {parameter}
        </Text>
        {suffix}
      </Text>
    </Card>
  );
}
