/** No anchor: a reload mounts only its own screen, and the header's Back falls back to `backHref`. */
export const STACK_SETTINGS = {};
