/** A screen opened by a link has the tabs beneath it, so that Back stays in the app. */
export const STACK_SETTINGS = { anchor: '(tabs)' };
