import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import externalLinkLine from '@iconify-icons/ri/external-link-line';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useApp } from '@/hooks/useApp';
import { BOOKS } from '@/lib/learn/books';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function HelpSection(): ReactNode {
  const { reportError } = useApp().stores.feedback.getState();
  const openDoc = useOpenDoc();
  return (
    <Section title="Help">
      <Row
        title={BOOKS.guide.title}
        subtitle={BOOKS.guide.description}
        trailing={<Icon icon={arrowRightSLine} />}
        onPress={() => openDoc({ source: 'guide', path: '', position: '' })}
      />
      <Row
        title="Android settings"
        subtitle="Notifications and battery use, for long builds"
        trailing={<Icon icon={externalLinkLine} />}
        onPress={() => {
          openSettings().catch((error: unknown) =>
            reportError('Cannot open Android settings', error),
          );
        }}
      />
    </Section>
  );
}
