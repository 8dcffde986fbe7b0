import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { updateMember } from '@/api/members/directory.api';
import type { Member, MemberUpdate } from '@/contract/members';
import { useMemberStorage } from '@/lib/hooks/useSession';
import { directoryStore, type MembersById, mergeMembers, syncDirectory } from './directory-store';
import { getDisplayName } from './display-name';
import { memberKeys } from './keys';

/** Keeps the directory current. The signed-in layout mounts it; screens call it for status and `refetch`. */
export function useDirectoryQuery(): UseQueryResult<number> {
  const storage = useMemberStorage();
  return useQuery({
    queryKey: memberKeys.directory,
    queryFn: ({ signal }) => syncDirectory(storage, signal),
  });
}

/** Every member of the workspace, including invited and deactivated ones. */
export function useMembersById(): MembersById {
  return useStore(directoryStore, (state) => state.membersById);
}

export function useMember(memberId: string | null | undefined): Member | undefined {
  return useStore(directoryStore, (state) => (memberId ? state.membersById.get(memberId) : undefined));
}

export function useDisplayName(memberId: string | null | undefined): string {
  // Subscribes to the language, which `getDisplayName` reads.
  useTranslation();
  return getDisplayName(useMember(memberId));
}

export function useUpdateMember(): UseMutationResult<Member, Error, { id: string; update: MemberUpdate }> {
  return useMutation({
    mutationFn: ({ id, update }) => updateMember(id, update),
    onSuccess: (member) => mergeMembers([member]),
  });
}
