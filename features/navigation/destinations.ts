import type { Destination } from './destination';

/** The tab bar, the More screen and the PC sidebar all show this list, in this order. */
export const DESTINATIONS: Destination[] = [{ name: 'settings', icon: 'settings', section: 'workspace' }];

const MORE_TAB: Destination = { name: 'more', icon: 'grid', section: 'tabs' };

export const TABS = [...DESTINATIONS.filter(({ section }) => section === 'tabs'), MORE_TAB];

export const HOME_PATH = `/${TABS[0]?.name}`;
