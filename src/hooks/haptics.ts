import { noop } from 'es-toolkit';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

/**
 * The system's touch feedback, which the vendor tunes and the user can turn off. The other functions
 * of expo-haptics run the motor for 50 ms whatever that setting is. Android 11 has all of these.
 */
const FEEDBACK_TYPES_BY_EFFECT = {
  selection: AndroidHaptics.Clock_Tick,
  light: AndroidHaptics.Virtual_Key,
  medium: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
} satisfies Record<string, AndroidHaptics>;

export type HapticEffect = keyof typeof FEEDBACK_TYPES_BY_EFFECT;

/** Returns at once. A phone without a vibrator rejects the effect, which is no error. */
export function playHaptic(effect: HapticEffect): void {
  performAndroidHapticsAsync(FEEDBACK_TYPES_BY_EFFECT[effect]).catch(noop);
}
