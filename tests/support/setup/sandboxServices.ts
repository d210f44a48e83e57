import { setBackend } from '../backend';
import { createSandboxServices } from '../sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../sandbox/localMachine';

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);
setBackend(createSandboxServices);
