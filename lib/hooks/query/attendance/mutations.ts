import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  addShift,
  correctShift,
  deleteShift,
  recordClockAction,
  updatePolicy,
} from '@/api/attendance/attendance.api';
import { cancelVacation, createVacation } from '@/api/attendance/vacations.api';
import {
  ATTENDANCE_TOPIC,
  type AttendancePolicy,
  type AttendanceRecord,
  type AttendanceToday,
  type ClockAction,
  type ShiftCorrection,
} from '@/contract/attendance';
import type { NewVacation } from '@/contract/vacations';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { invalidateTopic, queryClient } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';
import { attendanceKeys } from './keys';

/** A stored record, or only the member and date of a shift to add. */
export type EditableShift = Pick<AttendanceRecord, 'memberId' | 'date'> & Partial<AttendanceRecord>;

type AttendanceMutation<Variables> = UseMutationResult<void, Error, Variables>;

export function useClockAction(): UseMutationResult<AttendanceToday, Error, ClockAction> {
  const memberId = useCurrentMember().id;
  return useMutation({
    mutationFn: recordClockAction,
    onSuccess: (today) => queryClient.setQueryData(attendanceKeys.getToday(memberId), today),
    // A refusal means that the displayed state was stale, so it refetches too.
    onSettled: () => void invalidateTopic(ATTENDANCE_TOPIC),
  });
}

export function useSaveShift({ id, memberId, date }: EditableShift): AttendanceMutation<ShiftCorrection> {
  return useTopicMutation(ATTENDANCE_TOPIC, (correction) =>
    id ? correctShift(id, correction) : addShift(memberId, date, correction),
  );
}

export function useDeleteShift(): AttendanceMutation<string> {
  return useTopicMutation(ATTENDANCE_TOPIC, deleteShift);
}

export function useCreateVacation(): AttendanceMutation<NewVacation> {
  return useTopicMutation(ATTENDANCE_TOPIC, createVacation);
}

export function useCancelVacation(): AttendanceMutation<string> {
  return useTopicMutation(ATTENDANCE_TOPIC, cancelVacation);
}

export function useUpdateAttendancePolicy(): AttendanceMutation<AttendancePolicy> {
  return useTopicMutation(ATTENDANCE_TOPIC, updatePolicy);
}
