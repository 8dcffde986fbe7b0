import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from '@/tree-shaken/zustand-middleware';
import { applyColorScheme } from './color-scheme';

export const APPEARANCES = ['system', 'dark', 'light'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
  appearance: Appearance;
}

const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

useAppearanceStore.subscribe(({ appearance }) =>
  applyColorScheme(appearance === 'system' ? null : appearance),
);

export function useAppearance(): Appearance {
  return useAppearanceStore((state) => state.appearance);
}

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
