import type { ThemeName } from '@/lib/model/settings';

import { EMBER } from './palettes/ember';
import { GRAPHITE } from './palettes/graphite';
import { MOSS } from './palettes/moss';
import { TIDE } from './palettes/tide';
import type { ThemeVariants } from './Theme';

export const THEMES: Record<ThemeName, ThemeVariants> = {
  ember: EMBER,
  tide: TIDE,
  moss: MOSS,
  graphite: GRAPHITE,
};
