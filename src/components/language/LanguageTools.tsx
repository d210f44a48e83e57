import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useLanguageCommands } from '@/hooks/language/useLanguageCommands';
import { useLanguageKeys } from '@/hooks/language/useLanguageKeys';
import { useAppStore } from '@/hooks/useApp';

import { LanguagePanelHost } from './LanguagePanelHost';

/** Connects the editor to the language server. */
export function LanguageTools(): ReactNode {
  const isFocused = useIsFocused();
  const panel = useAppStore('languageTools', (state) => state.panel);
  useLanguageCommands();
  useLanguageKeys();

  return isFocused && panel !== null ? <LanguagePanelHost panel={panel} /> : null;
}
