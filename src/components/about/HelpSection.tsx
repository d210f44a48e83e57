import externalLinkLine from '@iconify-icons/ri/external-link-line';
import { openSettings, openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const LINKS = [
  {
    title: 'The Rust Book',
    subtitle: 'Opens in your browser',
    openLink: () => openURL('https://doc.rust-lang.org/book/'),
  },
  {
    title: 'Android settings',
    subtitle: 'Notifications and battery use, for long builds',
    openLink: () => openSettings(),
  },
];

export function HelpSection(): ReactNode {
  const { reportError } = useApp().stores.feedback.getState();
  return (
    <Section title="Help">
      {LINKS.map(({ title, subtitle, openLink }) => (
        <Row
          key={title}
          title={title}
          subtitle={subtitle}
          trailing={<Icon icon={externalLinkLine} />}
          onPress={() => {
            openLink().catch((error: unknown) => reportError(`Cannot open ${title}`, error));
          }}
        />
      ))}
    </Section>
  );
}
