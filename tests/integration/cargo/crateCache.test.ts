import { defineEdgeCaseTests } from '@tests/support/crateCache/defineEdgeCaseTests';
import { defineRandomProjectsTest } from '@tests/support/crateCache/defineRandomProjectsTest';
import { defineSharingTests } from '@tests/support/crateCache/defineSharingTests';
import { createTestHostServices } from '@tests/support/testServices';

defineSharingTests(createTestHostServices);
defineEdgeCaseTests(createTestHostServices);
defineRandomProjectsTest(createTestHostServices);
