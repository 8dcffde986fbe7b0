import type { DOMAttributes, KeyboardEvent } from 'react';
import type { Role } from 'react-native';
import { isInputMethodKey } from '@/lib/input-method';

type ElementProps = DOMAttributes<HTMLElement>;

const ARROW_KEY_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
const PRESS_KEYS: Partial<Record<Role, string>> = {
  checkbox: ' ',
  link: 'Enter',
  menuitem: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

function pressOnKey(event: KeyboardEvent<HTMLElement>, role: Role): void {
  // The browser handles the keys of a real anchor.
  if (event.key !== PRESS_KEYS[role] || event.currentTarget.hasAttribute('href')) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

function moveFocus(event: KeyboardEvent<HTMLElement>, roles: Role[]): void {
  const step = ARROW_KEY_STEPS[event.key];
  if (!step || event.altKey || isInputMethodKey(event.nativeEvent)) return;
  event.preventDefault();
  const selector = roles.map((role) => `[role="${role}"]:not([tabindex="-1"])`).join();
  const items = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(selector));
  const index = items.findIndex((item) => item === event.target);
  items.at(Math.max(index + step, -1) % items.length)?.focus();
}

/** The keys that ARIA expects of `role`. react-native-web ignores Enter on links, and Space on all but buttons. */
export function getKeyProps(role: Role): ElementProps {
  return { onKeyDown: (event) => pressOnKey(event, role) };
}

/** For a container: the Up and Down keys move the focus among its descendants that have one of `roles`. */
export function getArrowKeyProps(...roles: Role[]): ElementProps {
  // Text inputs stop the propagation of key events, so this listens in the capture phase.
  return { onKeyDownCapture: (event) => moveFocus(event, roles) };
}

/** For a container: the Left and Right keys call `onStep` with -1 and 1. */
export function getPagingKeyProps(onStep: (step: number) => void): ElementProps {
  return {
    onKeyDown({ key, target }) {
      // A focused player seeks with these keys.
      if (target instanceof HTMLMediaElement) return;
      if (key === 'ArrowLeft') onStep(-1);
      if (key === 'ArrowRight') onStep(1);
    },
  };
}

/** react-native-web does not forward `title`, so it is set on the element. */
export function getTooltipProps(label: string): ElementProps {
  return { onMouseEnter: (event) => event.currentTarget.setAttribute('title', label) };
}
