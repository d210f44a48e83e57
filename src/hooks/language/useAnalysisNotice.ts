import { describeError } from '@/lib/errors';

import { useAppStore } from '../useApp';

/** Returns why the list of problems may be incomplete, in the user's words, or null. */
export function useAnalysisNotice(): string | null {
  const status = useAppStore('languageServer', (state) => state.status);
  const statusMessage = useAppStore('languageServer', (state) => state.statusMessage);
  const checkError = useAppStore('diagnostics', (state) => state.checkError);

  if (status === 'off') return 'Trust this project to have its code checked.';
  if (status === 'paused') return 'Code intelligence is paused because memory is low.';
  if (checkError !== null)
    return `The compiler cannot check your code. ${describeError(checkError)}`;
  // The first line of the server's message is a summary. The rest can be long tool output.
  return statusMessage?.split('\n')[0] ?? null;
}
