import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { ActionMenu, type ActionMenuProps } from './ActionMenu';
import { IconButton, type IconButtonProps } from './IconButton';
import { measureAnchor } from './measure-anchor';
import type { Anchor } from './Popover';
import { useIsDesktop } from './useIsDesktop';

export interface MenuButtonProps extends Partial<Omit<IconButtonProps, 'onPress' | 'ref'>> {
  /** The accessible name of the button, and the menu's title unless `title` is given. */
  label: string;
  title?: string;
  actions: ActionMenuProps['actions'];
}

/** An icon button that opens an `ActionMenu` anchored to itself. */
export function MenuButton({
  label,
  title = label,
  icon = 'ellipsis-horizontal',
  actions,
  ...props
}: MenuButtonProps): ReactNode {
  const isDesktop = useIsDesktop();
  const buttonRef = useRef<View>(null);
  const [menu, setMenu] = useState<{ anchor?: Anchor } | null>(null);

  function openMenu(): void {
    if (isDesktop) measureAnchor(buttonRef, (anchor) => setMenu({ anchor }));
    else setMenu({});
  }

  return (
    <>
      <IconButton
        {...props}
        ref={buttonRef}
        icon={icon}
        label={label}
        aria-expanded={menu !== null}
        onPress={openMenu}
      />
      {menu && (
        <ActionMenu title={title} actions={actions} anchor={menu.anchor} onClose={() => setMenu(null)} />
      )}
    </>
  );
}
