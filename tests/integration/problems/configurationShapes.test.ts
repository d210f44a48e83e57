import { CONFIGURATION_SHAPES } from '@tests/support/problems/configurationShapes';
import { defineAgreementTests } from '@tests/support/problems/defineAgreementTests';
import { createTestHostServices } from '@tests/support/testServices';

defineAgreementTests(createTestHostServices, CONFIGURATION_SHAPES);
