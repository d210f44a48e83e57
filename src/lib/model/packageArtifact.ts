import { z } from 'zod';

import { packageOptionsSchema } from './packageOptions';

export const packageArtifactSchema = packageOptionsSchema.extend({
  id: z.string().min(1),
  projectId: z.string().min(1),
  /** Relative to the data directory. */
  filePath: z.string().min(1),
  sizeBytes: z.int(),
  createdAt: z.iso.datetime(),
});

export type PackageArtifact = z.infer<typeof packageArtifactSchema>;
