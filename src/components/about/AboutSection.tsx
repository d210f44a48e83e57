import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { APP_VERSION } from '@/lib/appVersion';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function AboutSection(): ReactNode {
  return (
    <Section title="About">
      <Row
        title="About Peacrab"
        subtitle={`Version ${APP_VERSION}, tools and licenses`}
        trailing={<Icon icon={arrowRightSLine} />}
        onPress={() => router.navigate('/about')}
      />
    </Section>
  );
}
