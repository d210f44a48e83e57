import type { Diagnostic } from '@/lib/model/diagnostic';
import type { SourceLocation } from '@/lib/output/outputEvent';
import { resolvePath } from '@/lib/paths';

import { useApp } from '../useApp';

/** Returns a function that closes Problems and goes to a problem, or to a line of its report. */
export function useGoToProblem(): (diagnostic: Diagnostic, location?: SourceLocation) => void {
  const { languageServer, languageTools, problems } = useApp().stores;
  return (diagnostic, location) => {
    const projectDirectory = languageServer.getState().project?.projectDirectory ?? '/';
    const fileLocation = location && {
      ...location,
      path: resolvePath(projectDirectory, location.path),
    };
    languageTools.getState().closePanel();
    void problems.getState().showProblem(diagnostic, fileLocation);
  };
}
