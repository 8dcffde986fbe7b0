import { type ReactNode, useState } from 'react';
import { Backdrop } from '@/components/ui/Backdrop';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { QueryState } from '@/components/ui/QueryState';
import type { BottomSheetFrameProps } from './BottomSheetFrame';
import type { PulseProps } from './Pulse';
import type { TapAreaProps } from './TapArea';
import { useGestureBundle } from './useGestureBundle.web';
import type { ZoomableProps } from './Zoomable';

/** Mounts `children` once the gestures have loaded, so that a list measures its rows only once. */
export function GestureLoader({ children }: { children: ReactNode }): ReactNode {
  return <QueryState query={useGestureBundle()}>{() => children}</QueryState>;
}

/** Falls back to a dialog if the bundle cannot be downloaded. */
export function BottomSheetFrame(props: BottomSheetFrameProps): ReactNode {
  const { data: bundle, isError } = useGestureBundle();
  // Changing the frame after a successful retry would discard the state of the content.
  const [hasFailed, setHasFailed] = useState(false);
  if (isError && !hasFailed) setHasFailed(true);

  if (hasFailed) return <DialogFrame {...props} />;
  return bundle ? <bundle.BottomSheetFrame {...props} /> : <Backdrop onPress={props.onRequestClose} />;
}

export function Pulse(props: PulseProps): ReactNode {
  const { data: bundle } = useGestureBundle();
  return bundle ? <bundle.Pulse {...props} /> : props.children;
}

/** Requires a `GestureLoader` above it. */
export function TapArea(props: TapAreaProps): ReactNode {
  const { data: bundle } = useGestureBundle();
  return bundle && <bundle.TapArea {...props} />;
}

export function Zoomable(props: ZoomableProps): ReactNode {
  return <QueryState query={useGestureBundle()}>{(bundle) => <bundle.Zoomable {...props} />}</QueryState>;
}
