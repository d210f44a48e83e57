import { usePathname } from 'expo-router';

/** Returns the narrowest command scope that contains the visible screen. */
export function useScreenScope(): 'editor' | 'app' {
  return usePathname() === '/editor' ? 'editor' : 'app';
}
