import { resolveLinkPath } from '@/api/terminal/resolveLinkPath';
import { UserError } from '@/lib/errors';
import type { FileLink } from '@/lib/output/fileLinks';

import { useApp } from '../useApp';
import { useOpenLocation } from '../useOpenLocation';

/** Returns a function that opens a link from the output of a session in `cwd`. */
export function useOpenLink(cwd: string): (link: FileLink) => Promise<void> {
  const { system, stores } = useApp();
  const openLocation = useOpenLocation();
  return async ({ path: linkPath, line, column }) => {
    try {
      const path = await resolveLinkPath(system.fileSystem, cwd, linkPath);
      if (path === null) throw new UserError('There is no such file.');
      await openLocation({ path, line, column });
    } catch (error) {
      stores.feedback.getState().reportError(`Cannot open ${linkPath}`, error);
    }
  };
}
