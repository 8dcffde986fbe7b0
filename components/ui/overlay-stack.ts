import { create } from 'zustand';

/** The phone's open overlays, bottom first. TalkBack ignores `aria-modal`, so covered layers hide themselves. */
export const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));
