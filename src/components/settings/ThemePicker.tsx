import { clsx } from 'clsx';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useIsLargeFont } from '@/hooks/useIsLargeFont';
import { useTheme } from '@/hooks/useTheme';
import { THEME_NAMES, type ThemeName } from '@/lib/model/settings';
import type { Theme } from '@/theme/Theme';
import { THEMES } from '@/theme/themes';

import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface ThemePickerProps {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}

function ThemeSwatch({ colors, syntax }: Theme): ReactNode {
  return (
    <View
      className="h-14 justify-center gap-1.5 rounded-lg px-2.5"
      style={{ backgroundColor: colors.background }}
    >
      <View className="h-2.5 rounded-full" style={{ backgroundColor: colors.accent }} />
      <View className="flex-row gap-1">
        <View className="h-1.5 w-1/4 rounded-full" style={{ backgroundColor: syntax.keyword }} />
        <View className="h-1.5 w-1/2 rounded-full" style={{ backgroundColor: syntax.function }} />
      </View>
      <View className="ml-2 h-1.5 w-1/2 rounded-full" style={{ backgroundColor: syntax.string }} />
    </View>
  );
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  const variant = useTheme().isDark ? 'dark' : 'light';
  const isLargeFont = useIsLargeFont();
  return (
    <View role="radiogroup" aria-label="Theme" className="flex-row flex-wrap gap-2">
      {THEME_NAMES.map((themeName) => {
        const isSelected = themeName === value;
        return (
          <Pressable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            className={clsx('gap-1 active:opacity-60', isLargeFont ? 'w-2/5 grow' : 'flex-1')}
            onPress={() => {
              playHaptic('selection');
              onChange(themeName);
            }}
          >
            <View
              className={clsx(
                'rounded-[10px] border-2',
                isSelected ? 'border-accent' : 'border-border',
              )}
            >
              <ThemeSwatch {...THEMES[themeName][variant]} />
            </View>
            <Text
              variant="label"
              tone={isSelected ? 'accent' : 'mutedForeground'}
              className="text-center"
            >
              {capitalize(themeName)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
