import { router, useLocalSearchParams } from 'expo-router';
import { attendanceDateSchema } from '@/contract/vacations';

function setWeekDate(date: string): void {
  router.setParams({ week: date });
}

/** A date in the displayed week. It is part of the address, so a reload or a link keeps the week. */
export function useWeekParam(todayDate: string): { weekDate: string; setWeekDate: (date: string) => void } {
  const { week } = useLocalSearchParams();
  return { weekDate: attendanceDateSchema.safeParse(week).data ?? todayDate, setWeekDate };
}
