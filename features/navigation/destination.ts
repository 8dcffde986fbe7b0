import type { IconName } from '@/components/ui';
import type { englishCatalogue } from '@/lib/i18n/catalogues';

type FilledIconName<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface Destination {
  /** The first segment of its address, and its key in the `destinations` catalogue. */
  name: keyof typeof englishCatalogue.destinations;
  /** Shown filled while selected, and as an outline otherwise. */
  icon: FilledIconName;
  /** `tabs` are the phone's tabs. The others are the two cards of the More screen. */
  section: 'tabs' | 'tools' | 'workspace';
  isAdminOnly?: boolean;
  /** A hook from `lib/hooks`. Importing the feature instead would load its bundle with every screen. */
  useBadgeCount?: () => number;
  /** A hook for the short text at the end of its row on the More screen. */
  useValueText?: () => string | undefined;
}

export function getDestinationIcon({ icon }: Destination, isSelected = false): IconName {
  return isSelected ? icon : `${icon}-outline`;
}
