/** Font families for computed styles. `src/styles/index.css` names the same ones as classes. */
export const FONT_FAMILIES = {
  sans: 'IBMPlexSans_400Regular',
  sansItalic: 'IBMPlexSans_400Regular_Italic',
  sansMedium: 'IBMPlexSans_500Medium',
  sansSemibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
  monoSemibold: 'IBMPlexMono_600SemiBold',
} as const;
