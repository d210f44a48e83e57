import type { Settings } from '@/lib/model/settings';

import { useAppStore } from './useApp';

interface SettingBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Returns the props that bind a control to one setting. */
export function useSetting<Key extends keyof Settings>(key: Key): SettingBinding<Settings[Key]> {
  const value = useAppStore('settings', (settings: Settings) => settings[key]);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return { value, onChange: (newValue) => void updateSettings({ [key]: newValue }) };
}
