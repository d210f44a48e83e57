import type { ReactNode } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';

import { DebugCommands } from '../debugger/DebugCommands';
import { DependenciesSheet } from '../dependencies/DependenciesSheet';
import { ProblemCommands } from '../language/ProblemCommands';
import { LearnCommands } from '../learn/LearnCommands';
import { PaletteHost } from '../palette/PaletteHost';
import { RunCommands } from '../run/RunCommands';
import { TraceCommands } from '../trace/TraceCommands';
import { NavigationCommands } from './NavigationCommands';
import { ProjectCommands } from './ProjectCommands';
import { ShortcutListener } from './ShortcutListener';

/** Mounts the contributors of the commands that work on every screen. */
export function AppCommands(): ReactNode {
  const project = useActiveProject();
  return (
    <>
      <ShortcutListener />
      <NavigationCommands />
      <LearnCommands />
      <PaletteHost />
      {project !== undefined && (
        <>
          <ProjectCommands />
          <ProblemCommands />
          <RunCommands project={project} />
          <DebugCommands project={project} />
          <TraceCommands project={project} />
          <DependenciesSheet project={project} />
        </>
      )}
    </>
  );
}
