import { kebabCase, mapKeys } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useLayoutEffect } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import { ThemeContext } from '@/hooks/useTheme';
import type { Settings } from '@/lib/model/settings';
import type { Theme } from '@/theme/Theme';
import { THEMES } from '@/theme/themes';

interface ThemeProviderProps extends Pick<Settings, 'themeName' | 'mode'> {
  children: ReactNode;
}

function getCssVariables({ colors }: Theme): Record<string, string> {
  return mapKeys(colors, (_color, name) => `--color-${kebabCase(name)}`);
}

/** Gives one theme to the class names, to `useTheme` and to the system bars. */
export function ThemeProvider({ themeName, mode, children }: ThemeProviderProps): ReactNode {
  const variants = THEMES[themeName];
  const theme = useUniwind().theme === 'dark' ? variants.dark : variants.light;

  useLayoutEffect(() => {
    Uniwind.updateCSSVariables('light', getCssVariables(variants.light));
    Uniwind.updateCSSVariables('dark', getCssVariables(variants.dark));
  }, [variants]);

  useLayoutEffect(() => Uniwind.setTheme(mode), [mode]);

  useLayoutEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
