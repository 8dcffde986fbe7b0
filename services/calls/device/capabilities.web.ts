/** Mobile browsers lack `getDisplayMedia`, and a page served over plain HTTP lacks `mediaDevices`. */
export const CAN_SHARE_SCREEN = Boolean(navigator.mediaDevices?.getDisplayMedia);
export const HAS_EARPIECE: boolean = false;
