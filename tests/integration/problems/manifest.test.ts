import { defineManifestTests } from '@tests/support/problems/defineManifestTests';
import { createTestHostServices } from '@tests/support/testServices';

defineManifestTests(createTestHostServices);
