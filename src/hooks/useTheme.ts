import { createContext, use } from 'react';

import type { Theme } from '@/theme/Theme';
import { THEMES } from '@/theme/themes';

export const ThemeContext = createContext<Theme>(THEMES.ember.dark);

/** For computed styles and native props. Everything else uses the color class names. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
