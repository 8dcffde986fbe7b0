import type { ReactNode } from 'react';
import { QueryState } from '../QueryState';
import { useBundle } from '../useBundle';
import type { CalendarProps } from './MonthGrid';

/** A themed, localised month view. Its code loads on first use. */
export function Calendar(props: CalendarProps): ReactNode {
  const bundleQuery = useBundle('calendar', () => import('./MonthGrid'));
  return <QueryState query={bundleQuery}>{({ MonthGrid }) => <MonthGrid {...props} />}</QueryState>;
}
