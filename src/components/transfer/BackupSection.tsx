import downloadLine from '@iconify-icons/ri/download-2-line';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function BackupSection(): ReactNode {
  const projects = useAppStore('projects', (state) => state.projects);
  const saveProjectsAsZips = useAppStore('exports', (state) => state.saveProjectsAsZips);
  return (
    <Section
      title="Backup"
      footer="Uninstalling Peacrab or clearing its data deletes every project. Copies saved to storage are kept."
    >
      <Row
        icon={downloadLine}
        title="Save all projects to storage"
        subtitle="One zip for each, in a folder that you choose"
        isDisabled={projects.length === 0}
        onPress={() => void saveProjectsAsZips(projects)}
      />
    </Section>
  );
}
