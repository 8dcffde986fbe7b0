// A phone has one bundle, so there is nothing to wait for.
export { Fragment as GestureLoader } from 'react';
export { BottomSheetFrame, Pulse, TapArea, Zoomable } from './bundle';
