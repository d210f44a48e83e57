import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { getLogoElements, LOGO_COLORS } from '@/theme/logo';

const TILE = `<rect width="96" height="96" rx="22" fill="${LOGO_COLORS.tile}"/>`;
const LOGO_XML = `<svg viewBox="0 0 96 96">${TILE}${getLogoElements(LOGO_COLORS.crab)}</svg>`;

export function Logo({ size }: { size: number }): ReactNode {
  return <SvgXml xml={LOGO_XML} width={size} height={size} />;
}
