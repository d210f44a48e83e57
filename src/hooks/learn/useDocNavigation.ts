import { useLayoutEffect, useMemo, useRef } from 'react';

import type { DocAddress } from '@/lib/learn/DocAddress';

import { useApp, useAppStore } from '../useApp';

/**
 * The navigation actions of a page's viewer, which is a tab or a screen. Its identity is constant.
 */
export interface DocNavigation {
  /** Follows a link. Back returns to the current position. */
  openAddress: (address: DocAddress) => void;
  /** Replaces the page without adding a history entry. */
  replaceAddress: (address: DocAddress) => void;
  /** Stores a scroll position. It is ignored once the viewer shows another page. */
  reportPosition: (address: DocAddress) => void;
  /** Returns the last position that was opened or reported. */
  getPosition: () => string;
  navigateBack: () => void;
}

/** `setAddress` must be memoized. */
export function useDocNavigation(
  viewerId: string,
  address: DocAddress | null,
  setAddress: (address: DocAddress) => void,
): DocNavigation {
  const { pushAddress, popAddress } = useApp().stores.docHistory.getState();
  const addressRef = useRef(address);
  useLayoutEffect(() => {
    addressRef.current = address;
  });

  return useMemo(
    () => ({
      openAddress(newAddress) {
        if (addressRef.current !== null) pushAddress(viewerId, addressRef.current);
        setAddress(newAddress);
      },
      replaceAddress: setAddress,
      reportPosition(newAddress) {
        const { source, path } = addressRef.current ?? {};
        if (newAddress.source === source && newAddress.path === path) setAddress(newAddress);
      },
      getPosition: () => addressRef.current?.position ?? '',
      navigateBack() {
        const previousAddress = popAddress(viewerId);
        if (previousAddress !== undefined) setAddress(previousAddress);
      },
    }),
    [popAddress, pushAddress, setAddress, viewerId],
  );
}

export function useHasDocHistory(viewerId: string): boolean {
  return useAppStore('docHistory', (state) => Boolean(state.addressesByViewerId[viewerId]?.length));
}
