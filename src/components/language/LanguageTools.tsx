import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useLanguageCommands } from '@/hooks/language/useLanguageCommands';
import { useLanguageKeys } from '@/hooks/language/useLanguageKeys';
import { useAppStore } from '@/hooks/useApp';

import { LanguagePanelHost } from './LanguagePanelHost';

/** Starts the language server when the editor first shows a project, and connects the two. */
export function LanguageTools(): ReactNode {
  const isFocused = useIsFocused();
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const requestServer = useAppStore('languageServer', (state) => state.requestServer);
  const panel = useAppStore('languageTools', (state) => state.panel);
  useLanguageCommands();
  useLanguageKeys();

  useEffect(() => {
    if (isFocused && projectId !== null) requestServer(projectId);
  }, [isFocused, projectId, requestServer]);

  return isFocused && panel !== null ? <LanguagePanelHost panel={panel} /> : null;
}
