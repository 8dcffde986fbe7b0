import { type ComponentType, createElement } from 'react';
import * as bundle from './bundle';
import type { ScreenSelector } from './screen-selector';

/** A phone has one bundle, so there is nothing to wait for. */
export function deferScreen(selectScreen: ScreenSelector): ComponentType {
  return function DeferredScreen() {
    return createElement(selectScreen(bundle));
  };
}
