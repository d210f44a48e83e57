import addLine from '@iconify-icons/ri/add-line';
import folderDownloadLine from '@iconify-icons/ri/folder-download-line';
import gitRepositoryLine from '@iconify-icons/ri/git-repository-line';
import stackLine from '@iconify-icons/ri/stack-line';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { useProjectsRefresh } from '@/hooks/useProjectsRefresh';

import { CenteredColumn } from '../layout/CenteredColumn';
import { LearnEntryCard } from '../learn/LearnEntryCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProjectList } from './ProjectList';

const PROJECT_SOURCES = [
  { label: 'New', path: '/new-project', icon: addLine, variant: 'filled' },
  { label: 'Clone', path: '/clone', icon: gitRepositoryLine, variant: 'outline' },
  { label: 'Import', path: '/import', icon: folderDownloadLine, variant: 'outline' },
] as const;

export function ProjectsScreen(): ReactNode {
  const projects = useAppStore('projects', (state) => state.projects);
  const [nowMs, setNowMs] = useState(Date.now);

  useProjectsRefresh();
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));

  return (
    <CenteredColumn>
      {projects.length > 0 ? (
        <ProjectList projects={projects} nowMs={nowMs} />
      ) : (
        <EmptyState
          icon={stackLine}
          title="No projects yet"
          message="Start a new one, clone a repository, or import a project from your phone."
        />
      )}
      <LearnEntryCard />
      <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
        {PROJECT_SOURCES.map(({ path, ...button }) => (
          <Button key={path} {...button} className="grow" onPress={() => router.navigate(path)} />
        ))}
      </View>
    </CenteredColumn>
  );
}
