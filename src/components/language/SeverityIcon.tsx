import alertLine from '@iconify-icons/ri/alert-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import informationLine from '@iconify-icons/ri/information-line';
import type { ReactNode } from 'react';

import type { Severity } from '@/lib/model/diagnostic';

import { Icon, type IconData } from '../ui/Icon';
import type { Tone } from '../ui/Text';

const APPEARANCES: Record<Severity, { icon: IconData; tone: Tone }> = {
  error: { icon: closeCircleLine, tone: 'error' },
  warning: { icon: alertLine, tone: 'warning' },
  info: { icon: informationLine, tone: 'info' },
  hint: { icon: informationLine, tone: 'info' },
};

export function SeverityIcon({ severity }: { severity: Severity }): ReactNode {
  return <Icon {...APPEARANCES[severity]} />;
}
