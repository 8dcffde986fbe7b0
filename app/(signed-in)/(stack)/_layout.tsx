export { StackLayout as default } from '@/features/navigation';

/** A screen opened by a link has the tabs beneath it, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
