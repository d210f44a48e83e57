import { z } from 'zod';

export const projectSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** Relative to the data directory, whose location Android can change. */
  rootPath: z.string().min(1),
  kind: z.enum(['bin', 'lib', 'gui']),
  source: z.enum(['new', 'clone', 'import']),
  remoteUrl: z.string().optional(),
  createdAt: z.iso.datetime(),
  lastOpenedAt: z.iso.datetime(),
  /**
   * True for a project that was added without being opened, as by the terminal, until its first
   * opening.
   */
  isUnopened: z.boolean().optional(),
  /**
   * The last time that an external copy was complete: at a clone, an import or a save to storage.
   */
  copiedAt: z.iso.datetime().optional(),
  lastBuildStatus: z.enum(['none', 'building', 'success', 'failed']),
  depsFetched: z.boolean(),
  /** No cargo, git or language server command runs in a project until this is true. */
  isTrusted: z.boolean(),
  /** True from an import until the executable bits have been restored from git's index. */
  mayLackFileModes: z.boolean().optional(),
  /** The messages of the warnings about this project that the user has closed. */
  dismissedNotices: z.array(z.string()).optional(),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectKind = Project['kind'];
export type BuildStatus = Project['lastBuildStatus'];
