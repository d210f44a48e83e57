import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { System } from '@/api/System';
import type { KeyboardServices } from '@/services/Services';
import type { AppStores } from '@/stores/createAppStores';

export interface AppContextValue extends KeyboardServices {
  system: System;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** The result is constant, so it never causes a render. */
export function useApp(): AppContextValue {
  const app = use(AppContext);
  if (app === null) throw new Error('useApp was called outside AppContext');
  return app;
}

/** Subscribes to the part of a store that `selector` returns, compared by identity. */
export function useAppStore<Name extends keyof AppStores, Selection>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Selection,
): Selection {
  return useStore(useApp().stores[storeName], selector);
}
