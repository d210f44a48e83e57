import { performAndroidHapticsAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics/src/Haptics.types'),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}));

test("a key plays the system's touch feedback", () => {
  playHaptic('selection');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});
