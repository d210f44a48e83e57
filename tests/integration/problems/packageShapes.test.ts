import { defineAgreementTests } from '@tests/support/problems/defineAgreementTests';
import { PACKAGE_SHAPES } from '@tests/support/problems/packageShapes';
import { createTestHostServices } from '@tests/support/testServices';

defineAgreementTests(createTestHostServices, PACKAGE_SHAPES);
