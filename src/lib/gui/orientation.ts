/** The values of the manifest attribute `screenOrientation`, by their names. */
export const ORIENTATION_CODES = {
  unspecified: -1,
  landscape: 0,
  portrait: 1,
  user: 2,
  behind: 3,
  sensor: 4,
  nosensor: 5,
  sensorLandscape: 6,
  sensorPortrait: 7,
  reverseLandscape: 8,
  reversePortrait: 9,
  fullSensor: 10,
  userLandscape: 11,
  userPortrait: 12,
  fullUser: 13,
  locked: 14,
};

export type Orientation = keyof typeof ORIENTATION_CODES;

export const ORIENTATIONS = Object.keys(ORIENTATION_CODES) as Orientation[];
