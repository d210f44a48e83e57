import { defineEdgeCaseTests } from '@tests/support/crateCache/defineEdgeCaseTests';
import { defineProjectAccessTests } from '@tests/support/crateCache/defineProjectAccessTests';
import { defineRandomProjectsTest } from '@tests/support/crateCache/defineRandomProjectsTest';
import { defineSharingTests } from '@tests/support/crateCache/defineSharingTests';
import { createTestHostServices } from '@tests/support/testServices';

defineSharingTests(createTestHostServices);
defineEdgeCaseTests(createTestHostServices);
defineProjectAccessTests(createTestHostServices);
defineRandomProjectsTest(createTestHostServices);
