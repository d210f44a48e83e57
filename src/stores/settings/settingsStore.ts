import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/model/settings';

import type { FeedbackStore } from '../feedback/feedbackStore';

const RECORD_ID = 'user';

interface SettingsState extends Settings {
  /** Applies `changes` at once, and resolves when they are stored. A failure shows a toast. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore({
  system,
  feedback,
}: {
  system: Pick<System, 'keyValue'>;
  feedback: FeedbackStore;
}): Promise<SettingsStore> {
  const records = createRecordCollection(system.keyValue, 'settings', settingsSchema);
  const storedSettings = (await records.readRecord(RECORD_ID)) ?? DEFAULT_SETTINGS;

  return createStore<SettingsState>()((set, get) => ({
    ...storedSettings,
    async updateSettings(changes) {
      set(changes);
      try {
        await records.writeRecord(RECORD_ID, get());
      } catch (error) {
        feedback.getState().reportError('Cannot save settings', error);
      }
    },
  }));
}
