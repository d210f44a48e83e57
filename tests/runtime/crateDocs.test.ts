import { defineCrateDocsTests } from '../support/apiDocs/defineCrateDocsTests';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

defineCrateDocsTests(createSandboxServices);
