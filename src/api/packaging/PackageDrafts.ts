import { pick } from 'es-toolkit';
import { z } from 'zod';

import {
  IDENTITY_FIELDS,
  type PackageDetails,
  type PackageFormValues,
  packageOptionsSchema,
  parseValidFields,
} from '@/lib/model/packageOptions';
import type { KeyValueService } from '@/services/KeyValueService';

import { createRecordCollection, type RecordCollection } from '../records/RecordCollection';

/** The form's values that are not in Cargo.toml: the variant, and text that is not yet valid. */
const packageDraftSchema = z
  .object({ label: z.string(), packageId: z.string(), version: z.string() })
  .partial()
  .extend({ variant: packageOptionsSchema.shape.variant });

type PackageDraft = z.infer<typeof packageDraftSchema>;

/** By project id. */
export type PackageDrafts = RecordCollection<PackageDraft>;

/** Omits invalid text that came from `savedDetails`, where it can be corrected in the editor. */
export function createDraft(values: PackageFormValues, savedDetails: PackageDetails): PackageDraft {
  const validValues = parseValidFields(values, IDENTITY_FIELDS);
  const invalidFields = IDENTITY_FIELDS.filter(
    (field) => validValues[field] === undefined && values[field] !== savedDetails[field],
  );
  return pick(values, [...invalidFields, 'variant']);
}

export function createPackageDrafts(keyValue: KeyValueService): PackageDrafts {
  return createRecordCollection(keyValue, 'packageDrafts', packageDraftSchema);
}
