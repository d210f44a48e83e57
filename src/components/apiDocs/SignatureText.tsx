import { type ReactNode, use, useId } from 'react';
import { Text as NativeText } from 'react-native';

import { acceptPress } from '@/hooks/tapGuard';
import type { Signature } from '@/lib/apiDocs/ApiPage';
import { highlightSignature } from '@/lib/apiDocs/highlightSignature';

import { HighlightedLine } from '../editor/HighlightedCode';
import { MarkdownContext } from '../markdown/MarkdownContext';
import { Text } from '../ui/Text';

/** Highlighted code that wraps, with its linked names underlined. */
export function SignatureText({ signature }: { signature: Signature }): ReactNode {
  const { getLinkHandler } = use(MarkdownContext);
  const controlId = useId();
  return (
    <Text variant="mono" className="text-[13px] leading-[22px]">
      {highlightSignature(signature).map(({ spans, address }, index) => {
        const followLink = address === undefined ? undefined : getLinkHandler?.(address);
        if (followLink === undefined) return <HighlightedLine key={index} spans={spans} />;
        return (
          <NativeText
            key={index}
            role="link"
            className="text-accent underline"
            onPress={(event) => {
              if (acceptPress(event, controlId)) followLink();
            }}
          >
            {spans.map(({ text }) => text).join('')}
          </NativeText>
        );
      })}
    </Text>
  );
}
