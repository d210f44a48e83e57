import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_400Regular_Italic } from '@expo-google-fonts/ibm-plex-sans/400Regular_Italic';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

import { FONT_FAMILIES } from './fonts';

export const FONT_ASSETS = {
  [FONT_FAMILIES.sans]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.sansItalic]: IBMPlexSans_400Regular_Italic,
  [FONT_FAMILIES.sansMedium]: IBMPlexSans_500Medium,
  [FONT_FAMILIES.sansSemibold]: IBMPlexSans_600SemiBold,
  [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
  [FONT_FAMILIES.monoSemibold]: IBMPlexMono_600SemiBold,
};
