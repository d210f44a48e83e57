import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Provided by a container that is narrower than the window, such as a popover. */
export const ContainerWidthContext = createContext<number | null>(null);

export function useContainerWidth(): number {
  const windowWidth = useWindowDimensions().width;
  return use(ContainerWidthContext) ?? windowWidth;
}
