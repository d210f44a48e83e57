@import 'tailwindcss';
@import 'uniwind';

@source '../components';

@theme {
  --font-sans: 'IBMPlexSans_400Regular';
  --font-sans-italic: 'IBMPlexSans_400Regular_Italic';
  --font-sans-medium: 'IBMPlexSans_500Medium';
  --font-sans-semibold: 'IBMPlexSans_600SemiBold';
  --font-mono: 'IBMPlexMono_400Regular';
  --font-mono-semibold: 'IBMPlexMono_600SemiBold';

  /* These declare the color classes. ThemeProvider sets their values from src/theme/palettes. */
  --color-background: transparent;
  --color-surface: transparent;
  --color-muted: transparent;
  --color-border: transparent;
  --color-foreground: transparent;
  --color-muted-foreground: transparent;
  --color-accent: transparent;
  --color-accent-foreground: transparent;
  --color-error: transparent;
  --color-warning: transparent;
  --color-success: transparent;
  --color-info: transparent;
  --color-current-line: transparent;
  --color-selection: transparent;
  --color-search-match: transparent;
}
