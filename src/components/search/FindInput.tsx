import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';

import { Input, type InputProps } from '../ui/Input';

/** A field of the find bar, which reports its focus to the store. */
export function FindInput(props: InputProps): ReactNode {
  const { setFocus } = useApp().stores.find.getState();
  return (
    <Input
      {...props}
      placeholder={props.label}
      isMonospace
      className="flex-1"
      submitBehavior="submit"
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
    />
  );
}
