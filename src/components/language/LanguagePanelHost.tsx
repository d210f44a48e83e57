import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { NavigationKind } from '@/api/lsp/requests/navigation';
import { useEditor } from '@/hooks/editor/useEditor';
import { useAppStore } from '@/hooks/useApp';
import { UserError } from '@/lib/errors';
import type { LanguagePanel } from '@/stores/language/LanguageToolsState';

import { PromptDialog } from '../ui/PromptDialog';
import { Sheet } from '../ui/Sheet';
import { CodeActionList } from './CodeActionList';
import { DocumentationList } from './DocumentationList';
import { LocationList } from './LocationList';
import { MacroExpansionList } from './MacroExpansionList';
import { OutlineList } from './OutlineList';
import { ProblemList } from './ProblemList';

const LOCATION_TITLES: Record<NavigationKind, string> = {
  declaration: 'Declarations',
  definition: 'Definitions',
  typeDefinition: 'Type definitions',
  implementation: 'Implementations',
  references: 'References',
};

function getSheetProps(panel: Exclude<LanguagePanel, { type: 'rename' }>): {
  title: string;
  isTall?: boolean;
  children: ReactNode;
} {
  switch (panel.type) {
    case 'problems':
      return {
        title: 'Problems',
        isTall: panel.expandedDiagnostic !== undefined,
        children: <ProblemList initialDiagnostic={panel.expandedDiagnostic} />,
      };
    case 'locations':
      return {
        title: `${LOCATION_TITLES[panel.kind]} (${panel.locations.length})`,
        children: <LocationList locations={panel.locations} />,
      };
    case 'codeActions':
      return { title: 'Code Actions', children: <CodeActionList actions={panel.actions} /> };
    case 'macroExpansion':
      return {
        title: `Expansion of ${panel.name}`,
        isTall: true,
        children: <MacroExpansionList code={panel.expansion} />,
      };
    case 'documentation':
      return {
        title: panel.title,
        isTall: panel.previousPanel !== undefined,
        children: (
          <DocumentationList
            declarations={panel.declarations}
            markdown={panel.markdown}
            link={panel.link}
          />
        ),
      };
    case 'outline':
      return { title: 'Outline', children: <OutlineList entries={panel.entries} /> };
  }
}

export function LanguagePanelHost({ panel }: { panel: LanguagePanel }): ReactNode {
  const closePanel = useAppStore('languageTools', (state) => state.closePanel);
  const renameSymbol = useAppStore('languageTools', (state) => state.renameSymbol);
  const hideKeyboard = useEffectEvent(useEditor().hideKeyboard);
  useEffect(() => hideKeyboard(), []);

  if (panel.type !== 'rename')
    return <Sheet isOpen onClose={closePanel} key={panel.type} {...getSheetProps(panel)} />;
  return (
    <PromptDialog
      title="Rename symbol"
      label="New name"
      initialValue={panel.name}
      confirmLabel="Rename"
      onSubmit={(newName) => {
        if (newName.trim() === '') throw new UserError('Enter a name.');
        return renameSymbol(panel, newName);
      }}
      onClose={closePanel}
    />
  );
}
