import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { exportTeamWeek } from '@/api/attendance/attendance.api';
import { getTeamExportFileName } from '@/contract/attendance';
import { saveTextFile } from '@/lib/files';

async function saveTeamWeek(weekDate: string): Promise<void> {
  await saveTextFile(getTeamExportFileName(weekDate), 'text/csv', await exportTeamWeek(weekDate));
}

export function useExportTeamWeek(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: saveTeamWeek });
}
