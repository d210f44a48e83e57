import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/lib/errors';

/** A cause such as a full disk fails every later write, and a toast covers the code. */
const BACKGROUND_ERROR_INTERVAL_MS = 60_000;

interface DialogChoice<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

interface ChoiceRequest<Value extends string> {
  title: string;
  message: string;
  /** The main choice comes first. The dialog adds Cancel. */
  choices: readonly DialogChoice<Value>[];
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface PendingDialog extends ChoiceRequest<string> {
  /** Closes the dialog with one of its choices' values, or with null for Cancel. */
  submitChoice: (value: string | null) => void;
}

interface FeedbackState {
  /** The toast on screen. Each is a new object, so a repeated message shows again. */
  toast: { message: string } | null;
  /** The first one is on screen. */
  dialogs: readonly PendingDialog[];
  showToast: (message: string) => void;
  dismissToast: () => void;
  /** Shows `<summary>: <cause>`, such as "Cannot save main.rs: The phone is out of storage…". */
  reportError: (summary: string, error: unknown) => void;
  /** `reportError` for a write that the user did not start. Shows one cause once a minute at most. */
  reportBackgroundError: (summary: string, error: unknown) => void;
  /** Resolves to null when the user cancels. */
  requestChoice: <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  /** Shows a dialog whose one choice has the value `confirm`. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export type FeedbackStore = StoreApi<FeedbackState>;

/** The toasts and dialogs through which other stores notify and prompt the user. */
export function createFeedbackStore(): FeedbackStore {
  const reportTimesByCause = new Map<string, number>();

  return createStore<FeedbackState>()((set, get) => ({
    toast: null,
    dialogs: [],
    showToast: (message) => set({ toast: { message } }),
    dismissToast: () => set({ toast: null }),
    reportError: (summary, error) => get().showToast(`${summary}: ${describeError(error)}`),
    reportBackgroundError(summary, error) {
      const cause = describeError(error);
      const lastReportTimeMs = reportTimesByCause.get(cause) ?? -Infinity;
      if (Date.now() - lastReportTimeMs < BACKGROUND_ERROR_INTERVAL_MS) return;
      reportTimesByCause.set(cause, Date.now());
      get().reportError(summary, error);
    },
    requestChoice<Value extends string>(request: ChoiceRequest<Value>) {
      return new Promise<Value | null>((resolve) => {
        const dialog: PendingDialog = {
          ...request,
          submitChoice(value) {
            set({ dialogs: get().dialogs.filter((candidate) => candidate !== dialog) });
            resolve(request.choices.find((choice) => choice.value === value)?.value ?? null);
          },
        };
        set({ dialogs: [...get().dialogs, dialog] });
      });
    },
    async requestConfirmation({ title, message, confirmLabel, isDestructive }) {
      const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await get().requestChoice({ title, message, choices })) !== null;
    },
  }));
}
