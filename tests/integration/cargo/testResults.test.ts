import { defineTestResultChecks } from '@tests/support/testResults/defineTestResultChecks';
import { TEST_SHAPES } from '@tests/support/testResults/testShapes';
import { createTestHostServices } from '@tests/support/testServices';

defineTestResultChecks(createTestHostServices, TEST_SHAPES);
