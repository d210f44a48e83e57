import { defineAgreementTests } from '@tests/support/problems/defineAgreementTests';
import { WORKSPACE_SHAPES } from '@tests/support/problems/workspaceShapes';
import { createTestHostServices } from '@tests/support/testServices';

defineAgreementTests(createTestHostServices, WORKSPACE_SHAPES);
