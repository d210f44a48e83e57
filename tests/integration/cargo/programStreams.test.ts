import { testProgramStreamContract } from '@tests/support/contracts/programStreamContract';
import { createTestHostServices } from '@tests/support/testServices';

testProgramStreamContract(createTestHostServices);
