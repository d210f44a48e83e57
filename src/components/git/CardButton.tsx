import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import type { IconData } from '../ui/Icon';

interface CardButtonProps {
  label: string;
  icon?: IconData;
  onPress: () => void;
}

/** A button that fills one row of a `GitCard`. */
export function CardButton(props: CardButtonProps): ReactNode {
  return (
    <Button
      {...props}
      variant="ghost"
      size="medium"
      className="min-h-11 rounded-none border-t border-border"
    />
  );
}
