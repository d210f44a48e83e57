import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import eraserLine from '@iconify-icons/ri/eraser-line';
import folderAddLine from '@iconify-icons/ri/folder-add-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useApp } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { Command } from '@/lib/commands/Command';
import { parseDocAddress } from '@/lib/learn/DocAddress';
import type { Scratch } from '@/lib/practice/scratches';
import { findProject } from '@/stores/projects/ProjectsState';

import { Button } from '../ui/Button';
import { PromptDialog } from '../ui/PromptDialog';
import { CommandMenuButton } from './CommandMenuButton';

export function ScratchBar({ scratch }: { scratch: Scratch }): ReactNode {
  const { projects, runPanel, scratches } = useApp().stores;
  const { resetScratch, saveAsProject } = scratches.getState();
  const isCompact = useIsEditorCompact();
  const openDoc = useOpenDoc();
  const [isNaming, setIsNaming] = useState(false);

  function returnToPage(): void {
    const address = parseDocAddress(scratch.pageAddress);
    const pageProject = findProject(projects.getState(), scratch.pageProjectId);
    if (pageProject) projects.getState().openProject(pageProject.id);
    runPanel.getState().setOpen(false);
    if (address) openDoc(address);
  }

  const back: Command = {
    id: 'returnToPage',
    label: 'Back to page',
    icon: arrowLeftLine,
    runCommand: returnToPage,
  };
  const save: Command = {
    id: 'saveScratchAsProject',
    label: 'Save as project',
    icon: folderAddLine,
    runCommand: () => setIsNaming(true),
  };
  const reset: Command = {
    id: 'resetScratch',
    label: 'Reset scratch',
    icon: eraserLine,
    runCommand: resetScratch,
  };
  useCommands([back, save, reset]);
  useBackHandler(useIsFocused(), returnToPage);

  return (
    <>
      {!isCompact && (
        <View className="flex-row items-center justify-between border-b border-border bg-surface">
          <Button
            label={back.label}
            icon={back.icon}
            variant="ghost"
            size="medium"
            className="shrink"
            onPress={returnToPage}
          />
          <CommandMenuButton label="Scratch actions" commands={[save]} destructiveCommand={reset} />
        </View>
      )}
      {isNaming && (
        <PromptDialog
          title={save.label}
          label="Project name"
          hint="The project starts as a copy of this scratch."
          initialValue={scratch.name}
          confirmLabel="Create"
          onSubmit={saveAsProject}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
