import { testProgramContract } from '@tests/support/contracts/programContract';
import { createTestHostServices } from '@tests/support/testServices';

testProgramContract(createTestHostServices);
