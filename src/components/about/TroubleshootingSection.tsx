import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function TroubleshootingSection(): ReactNode {
  return (
    <Section title="Troubleshooting">
      <Row
        title="Check this phone"
        subtitle="Finds why a build, terminal or download fails"
        trailing={<Icon icon={arrowRightSLine} />}
        onPress={() => router.navigate('/check-phone')}
      />
      <Row
        title="Last error"
        trailing={<Icon icon={arrowRightSLine} />}
        onPress={() => router.navigate('/last-error')}
      />
    </Section>
  );
}
