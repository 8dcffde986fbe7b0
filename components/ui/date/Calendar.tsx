import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState } from '../QueryState';
import type { CalendarProps } from './MonthGrid';

/** A themed, localised month view. Its code loads on first use; unlike `lazy`, a query can retry the download. */
export function Calendar(props: CalendarProps): ReactNode {
  const moduleQuery = useQuery({
    queryKey: ['modules', 'calendar'],
    queryFn: () => import('./MonthGrid'),
    staleTime: 'static',
    gcTime: Infinity,
  });
  return <QueryState query={moduleQuery}>{({ MonthGrid }) => <MonthGrid {...props} />}</QueryState>;
}
