import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open overlays, bottom first. TalkBack ignores `aria-modal`, so covered layers hide themselves. */
export const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Keeps the calling overlay in the stack while it is mounted, and returns whether a later one covers it. */
export function useIsOverlayCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);
  return useOverlayStack(({ ids }) => ids.slice(0, -1).includes(id));
}
