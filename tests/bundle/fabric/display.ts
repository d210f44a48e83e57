/** The smallest common phone, in dp: 720 by 1280 pixels, with three-button navigation. */
export const WINDOW_RECT = { x: 0, y: 0, width: 360, height: 640 };
export const PIXEL_RATIO = 2;
export const SYSTEM_BAR_INSETS = { top: 24, right: 0, bottom: 48, left: 0 };
