import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LocalFile } from '@/api/files/local-file';
import { updateMember } from '@/api/members/directory.api';
import { setOwnPhoto } from '@/api/members/photo.api';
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

/** Renders again only when the value that `selector` derives from the directory changes. */
export function useDirectoryValue<T>(selector: (membersById: MembersById) => T): T {
  return useStore(directoryStore, (state) => selector(state.membersById));
}

/** The directory in the form that `QueryState` takes. Offline, the query fails while the stored copy has data. */
export function useDirectory(): Pick<UseQueryResult, 'error' | 'refetch'> & {
  data: MembersById | undefined;
} {
  const { error, refetch } = useDirectoryQuery();
  const data = useStore(directoryStore, (state) => (state.rev > 0 ? state.membersById : undefined));
  return { data, error, refetch };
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

export function useSetOwnPhoto(): UseMutationResult<Member, Error, LocalFile | null> {
  return useMutation({ mutationFn: setOwnPhoto, onSuccess: (member) => mergeMembers([member]) });
}
