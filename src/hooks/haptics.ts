import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

/** Returns at once. A phone without a vibrator rejects the effect, which is no error. */
export function playHaptic(effect: HapticEffect): void {
  HAPTIC_EFFECTS[effect]().catch(noop);
}
