import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { Signature } from '@/api/lsp/requests/signatureHelp';
import { useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import { splitSignature } from '@/lib/language/splitSignature';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;
const LINE_HEIGHT = 16;
const PADDING_AND_BORDER_HEIGHT = 18;

/** The characters that a line holds after word wrap, at a font scale of 1. */
const LINE_LENGTH = 30;

export function getSignatureHeights(fontScale: number): CardHeights {
  const getHeight = (lineCount: number): number =>
    lineCount * LINE_HEIGHT * fontScale + PADDING_AND_BORDER_HEIGHT;
  return { minHeight: getHeight(1), preferredHeight: getHeight(MAX_LINE_COUNT) };
}

interface SignaturePopupProps {
  signature: Signature;
  isCompact: boolean;
  style: ViewStyle;
}

export function SignaturePopup({ signature, isCompact, style }: SignaturePopupProps): ReactNode {
  const { label, activeParameter } = signature;
  const lineCount = isCompact ? 1 : MAX_LINE_COUNT;
  const visibleLength = (lineCount * LINE_LENGTH) / useWindowDimensions().fontScale;
  const { prefix, parameter, suffix } = splitSignature(label, activeParameter, visibleLength);
  const closeSignature = useAppStore('signatureHelp', (state) => state.closeSignature);
  useBackHandler(true, closeSignature);
  return (
    <View pointerEvents="none" style={style}>
      <Card role="tooltip" className="max-w-full self-start px-3 py-2 shadow-lg">
        <Text variant="mono" numberOfLines={lineCount} className="text-xs">
          {prefix}
          <Text variant="mono" tone="accent" className="font-mono-semibold text-xs">
            {parameter}
          </Text>
          {suffix}
        </Text>
      </Card>
    </View>
  );
}
