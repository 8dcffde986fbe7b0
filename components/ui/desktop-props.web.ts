import type { DOMAttributes, KeyboardEvent } from 'react';
import type { Role } from 'react-native';

type ElementProps = DOMAttributes<HTMLElement>;

function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

function moveMenuFocus(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
  event.preventDefault();
  const menu = event.currentTarget.closest('[role="menu"]');
  const items = [...(menu?.querySelectorAll<HTMLElement>('[role="menuitem"]') ?? [])];
  const index = items.indexOf(event.currentTarget) + (event.key === 'ArrowDown' ? 1 : -1);
  items.at(index % items.length)?.focus();
}

const KEY_HANDLERS: Partial<Record<Role, ElementProps['onKeyDown']>> = {
  checkbox: pressOnSpace,
  radio: pressOnSpace,
  switch: pressOnSpace,
  tab: pressOnSpace,
  menuitem: moveMenuFocus,
};

/** The keys that ARIA expects of `role`. react-native-web handles only Enter, and Space on buttons. */
export function getKeyProps(role: Role): ElementProps {
  return { onKeyDown: KEY_HANDLERS[role] };
}

/** react-native-web does not forward `title`, so it is set on the element. */
export function getTooltipProps(label: string): ElementProps {
  return { onMouseEnter: (event) => event.currentTarget.setAttribute('title', label) };
}
