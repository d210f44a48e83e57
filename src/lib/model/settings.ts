import { z } from 'zod';

export const THEME_NAMES = ['ember', 'tide', 'moss', 'graphite'] as const;
export const TAB_WIDTHS = [2, 4, 8] as const;
export const CRATE_CACHE_LIMITS_GB = [1, 2, 4, 8] as const;
export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 24;
export const MAX_AUTO_SAVE_DELAY_SEC = 60;

/** Every field has a default, so a record stored before a field existed still parses. */
export const settingsSchema = z.object({
  themeName: z.enum(THEME_NAMES).default('ember'),
  mode: z.enum(['light', 'dark', 'system']).default('system'),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).default(14),
  tabWidth: z.literal(TAB_WIDTHS).default(4),
  /** 0 turns auto-save off. */
  autoSaveDelaySec: z.int().min(0).max(MAX_AUTO_SAVE_DELAY_SEC).default(2),
  stickyScroll: z.boolean().default(true),
  softWrap: z.boolean().default(true),
  narrowIndentation: z.boolean().default(true),
  inlayHints: z.boolean().default(true),
  parameterHints: z.boolean().default(false),
  formatOnSave: z.boolean().default(false),
  keyboardComposition: z.boolean().default(false),
  backgroundBuild: z.boolean().default(true),
  crateCacheLimitGb: z.literal(CRATE_CACHE_LIMITS_GB).default(2),
  clippyHints: z.boolean().default(false),
  /** For each divider and direction that the user has dragged, the fraction of the first pane. */
  dividerFractions: z.record(z.string(), z.number().min(0).max(1)).default({}),
  setupDone: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = Settings['themeName'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
