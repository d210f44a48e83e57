import { testProgramContract } from '@tests/support/contracts/programContract';
import { createSandboxServices } from '@tests/support/sandbox/createSandboxServices';

testProgramContract(createSandboxServices);
