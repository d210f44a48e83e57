import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from '@/theme/fonts';

export const GRID_TEXT_STYLE: TextStyle = {
  position: 'absolute',
  fontFamily: FONT_FAMILIES.mono,
  includeFontPadding: false,
};
