import { createStore } from 'zustand/vanilla';

import type { LanguageServerState } from '@/stores/language/LanguageServerState';

/** For stores that are started without the rest of the app. */
export function createAbsentLanguageServer() {
  return createStore(() => ({ status: 'off', client: null }) as LanguageServerState);
}
