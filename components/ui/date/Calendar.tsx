import type { ReactNode } from 'react';
import { useBundle } from '@/lib/hooks/useBundle';
import { QueryState } from '../QueryState';
import type { CalendarProps } from './MonthGrid';

/** A themed, localised month view. Its code loads on first use. */
export function Calendar(props: CalendarProps): ReactNode {
  const bundleQuery = useBundle('calendar', () => import('./MonthGrid'));
  return <QueryState query={bundleQuery}>{({ MonthGrid }) => <MonthGrid {...props} />}</QueryState>;
}
