import type { Point } from './grid/geometry';

/** From one release to the next: Android's double-tap timeout, and 100 ms for the second touch. */
export const REPEATED_TAP_TIMEOUT_MS = 400;

/** About half a touch target, in dp, so that a tap on a neighboring control is not a repeat. */
const MAX_REPEATED_TAP_DISTANCE = 24;

/** A release, in window coordinates and on the clock of `performance.now()`. */
export interface Tap extends Point {
  timestamp: number;
}

export interface ControlTap extends Tap {
  controlId: string;
  /** True for a control that is meant to be tapped in a series, such as a key or Undo. */
  isRepeatable: boolean;
}

/**
 * Detects the repeated taps of a double tap by time and position. All controls share one guard,
 * because the second tap often hits a control that has replaced the first.
 */
export class TapGuard {
  private lastTap: ControlTap | null = null;

  /** Records `tap`, and returns whether its control should act. */
  acceptTap(tap: ControlTap): boolean {
    const recentTap = this.getRecentTap(tap);
    const isRepeated = recentTap?.controlId === tap.controlId || this.isRepeatedTap(tap);
    const isRepeatableSeries = tap.isRepeatable && recentTap?.isRepeatable === true;
    this.lastTap = tap;
    return !isRepeated || isRepeatableSeries;
  }

  /** Whether `tap` closely follows a tap on a control at the same position. */
  isRepeatedTap(tap: Tap): boolean {
    const recentTap = this.getRecentTap(tap);
    if (recentTap === null) return false;
    return Math.hypot(tap.x - recentTap.x, tap.y - recentTap.y) <= MAX_REPEATED_TAP_DISTANCE;
  }

  getLastTapSince(timestamp: number): ControlTap | null {
    return this.lastTap !== null && this.lastTap.timestamp >= timestamp ? this.lastTap : null;
  }

  private getRecentTap({ timestamp }: Tap): ControlTap | null {
    return this.getLastTapSince(timestamp - REPEATED_TAP_TIMEOUT_MS);
  }
}
