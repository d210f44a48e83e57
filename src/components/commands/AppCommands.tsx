import type { ReactNode } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';

import { RunCommands } from '../run/RunCommands';

/** Mounts the contributors of the commands that work on every screen. */
export function AppCommands(): ReactNode {
  const project = useActiveProject();
  return project !== undefined && <RunCommands project={project} />;
}
