import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createInvites, resendInvite } from '@/api/members/invites.api';
import type { Invite, Member } from '@/contract/members';
import { mergeMembers } from '../members';

export function useCreateInvites(): UseMutationResult<Member[], Error, Invite[]> {
  return useMutation({ mutationFn: createInvites, onSuccess: (members) => mergeMembers(members) });
}

export function useResendInvite(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: resendInvite });
}
