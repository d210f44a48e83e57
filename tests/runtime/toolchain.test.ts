import { startLocalMachine } from '@tests/support/sandbox/localMachine';

import { defineRuntimeChecks } from './checks/defineRuntimeChecks';

defineRuntimeChecks(() => startLocalMachine({ hasPrivateToolchain: true }));
