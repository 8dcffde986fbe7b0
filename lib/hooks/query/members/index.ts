export { useCurrentMember } from '@/lib/hooks/useSession';
export { directoryStore, type MembersById, mergeMembers, resetDirectory } from './directory-store';
export { getDisplayName } from './display-name';
export * from './hooks';
