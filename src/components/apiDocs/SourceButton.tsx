import codeLine from '@iconify-icons/ri/code-line';
import { type ReactNode, useCallback, useState } from 'react';

import { readOptionalText } from '@/api/files/readOptionalText';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import { useOpenLocation } from '@/hooks/useOpenLocation';
import type { SourceLink } from '@/lib/apiDocs/ApiPage';

import { MacroExpansionList } from '../language/MacroExpansionList';
import { AsyncContent } from '../ui/AsyncContent';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

/** The number of lines in the source sheet. It covers nearly every function of std. */
const EXCERPT_LINE_COUNT = 200;

function SourceExcerpt({ source }: { source: SourceLink }): ReactNode {
  const { stores, system } = useApp();
  const loadExcerpt = useCallback(async () => {
    const { path, line } = await stores.apiDocs.getState().locateSource(source);
    const text = (await readOptionalText(system.fileSystem, path)) ?? '';
    return text
      .split('\n', line + EXCERPT_LINE_COUNT)
      .slice(line)
      .join('\n');
  }, [source, stores, system]);
  return (
    <AsyncContent subject="the source" loadValue={loadExcerpt}>
      {(code) => <MacroExpansionList code={code} />}
    </AsyncContent>
  );
}

/** Opens the definition in the editor. That needs a project, so without one a sheet shows it. */
export function SourceButton({ source }: { source: SourceLink }): ReactNode {
  const { apiDocs, feedback } = useApp().stores;
  const project = useActiveProject();
  const openLocation = useOpenLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openInEditor(): void {
    apiDocs
      .getState()
      .locateSource(source)
      .then(openLocation)
      .catch((error: unknown) => feedback.getState().reportError('Cannot show the source', error));
  }

  return (
    <>
      <IconButton
        icon={codeLine}
        label="Show source"
        onPress={project ? openInEditor : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          isOpen
          isTall
          title={`${source.path}:${source.lineNumber}`}
          onClose={() => setIsSheetOpen(false)}
        >
          <SourceExcerpt source={source} />
        </Sheet>
      )}
    </>
  );
}
