import androidLine from '@iconify-icons/ri/android-line';
import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import downloadLine from '@iconify-icons/ri/download-2-line';
import editLine from '@iconify-icons/ri/edit-line';
import shareLine from '@iconify-icons/ri/share-line';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useDeleteProject } from '@/hooks/useDeleteProject';
import { useHasUniqueWork } from '@/hooks/useHasUniqueWork';
import type { Project } from '@/lib/model/project';

import { Menu, type MenuItem, useMenu } from '../ui/Menu';
import { PromptDialog } from '../ui/PromptDialog';
import { SelectableList } from '../ui/SelectableList';
import { ProjectRow } from './ProjectRow';

interface ProjectListProps {
  projects: readonly Project[];
  nowMs: number;
}

export function ProjectList({ projects, nowMs }: ProjectListProps): ReactNode {
  const { stores } = useApp();
  const { openProject, renameProject } = stores.projects.getState();
  const { saveProject, shareProject } = stores.exports.getState();
  const activeProjectId = useAppStore('projects', (state) => state.activeProjectId);
  const hasUniqueWork = useHasUniqueWork(projects);
  const deleteProject = useDeleteProject();
  const { anchor, openMenu, closeMenu } = useMenu();
  const [menuProject, setMenuProject] = useState<Project | null>(null);
  const [projectToRename, setProjectToRename] = useState<Project | null>(null);
  const isFocused = useIsFocused();

  function openInEditor(project: Project): void {
    openProject(project.id);
    showTab('/editor');
  }

  function getMenuItems(project: Project): MenuItem[] {
    const packageItem: MenuItem = {
      label: 'Build & Package',
      icon: androidLine,
      onSelect: () => {
        openProject(project.id);
        router.navigate('/package');
      },
    };
    return [
      { label: 'Rename', icon: editLine, onSelect: () => setProjectToRename(project) },
      { label: 'Save to storage', icon: downloadLine, onSelect: () => void saveProject(project) },
      { label: 'Share', icon: shareLine, onSelect: () => void shareProject(project) },
      ...(project.kind === 'gui' ? [packageItem] : []),
      {
        label: 'Delete',
        icon: deleteBinLine,
        isDestructive: true,
        onSelect: () => void deleteProject(project),
      },
    ];
  }

  return (
    <>
      <SelectableList
        data={projects}
        keyExtractor={(project) => project.id}
        initialIndex={-1}
        resetKey={activeProjectId}
        areKeysEnabled={isFocused}
        onActivateItem={openInEditor}
        renderItem={({ item: project }) => (
          <ProjectRow
            project={project}
            isActive={project.id === activeProjectId}
            hasUniqueWork={hasUniqueWork(project)}
            nowMs={nowMs}
            onOpen={() => openInEditor(project)}
            onOpenMenu={(event) => {
              setMenuProject(project);
              openMenu(event);
            }}
          />
        )}
      />
      {menuProject && (
        <Menu anchor={anchor} items={getMenuItems(menuProject)} onClose={closeMenu} />
      )}
      {projectToRename && (
        <PromptDialog
          title="Rename project"
          label="Project name"
          hint="The crate keeps the name that Cargo.toml gives it."
          initialValue={projectToRename.name}
          confirmLabel="Rename"
          onSubmit={async (name) => {
            if (name.trim() !== projectToRename.name) await renameProject(projectToRename.id, name);
          }}
          onClose={() => setProjectToRename(null)}
        />
      )}
    </>
  );
}
