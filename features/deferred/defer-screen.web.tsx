import { type ComponentType, createElement } from 'react';
import { Screen } from '@/components/layout';
import { ErrorState, LoadingState } from '@/components/ui';
import type { ScreenSelector } from './screen-selector';
import { useScreenBundle } from './useScreenBundle.web';

/** Returns a component that downloads the screens' bundle, and then shows the screen from `selectScreen`. */
export function deferScreen(selectScreen: ScreenSelector): ComponentType {
  return function DeferredScreen() {
    const { data: bundle, isError, refetch } = useScreenBundle();
    if (bundle) return createElement(selectScreen(bundle));
    return <Screen>{isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}</Screen>;
  };
}
