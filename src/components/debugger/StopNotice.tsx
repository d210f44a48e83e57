import type { ReactNode } from 'react';

import type { StopEvent } from '@/api/debugger/DebugSession';

import { Notice } from '../ui/Notice';

/** Explains an unexpected stop. Renders nothing for a stop that the user requested. */
export function StopNotice({ stopEvent }: { stopEvent: StopEvent }): ReactNode {
  if (stopEvent.reason === 'panic') {
    const message = stopEvent.message ?? 'The panic has no message.';
    return <Notice variant="banner" tone="error" title="Panic" message={message} />;
  }
  if (stopEvent.reason === 'breakpoint' && stopEvent.conditionError !== undefined) {
    const title = 'The condition cannot be checked';
    return (
      <Notice variant="banner" tone="warning" title={title} message={stopEvent.conditionError} />
    );
  }
  if (stopEvent.reason !== 'signal') return null;
  const { signalName, description } = stopEvent;
  return <Notice variant="banner" tone="error" title={signalName} message={description} />;
}
