// Every use of Gesture Handler, Reanimated and Bottom Sheet on the web is here, so that they form one bundle.
export { BottomSheetFrame } from './BottomSheetFrame';
export { Pulse } from './Pulse';
export { TapArea } from './TapArea';
export { Zoomable } from './Zoomable';
