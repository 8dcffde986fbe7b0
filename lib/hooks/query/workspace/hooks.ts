import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getWorkspace,
  listMyWorkspaces,
  listTimeZones,
  updateWorkspace,
} from '@/api/workspace/workspace.api';
import {
  type TimeZoneNames,
  type Workspace,
  WORKSPACE_TOPIC,
  type WorkspaceSettings,
  type WorkspaceSummary,
} from '@/contract/workspaces';
import { getLanguage } from '@/lib/i18n';
import { PERSISTED_QUERY } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';
import { workspaceKeys } from './keys';

export function useWorkspace(): UseQueryResult<Workspace> {
  return useQuery({ queryKey: workspaceKeys.current, queryFn: getWorkspace, ...PERSISTED_QUERY });
}

export function useUpdateWorkspace(): UseMutationResult<void, Error, WorkspaceSettings> {
  return useTopicMutation(WORKSPACE_TOPIC, updateWorkspace);
}

/** Another workspace's invite sends no `changed` event here, so each mount refetches. */
export function useMyWorkspaces(): UseQueryResult<WorkspaceSummary[]> {
  return useQuery({
    queryKey: workspaceKeys.list,
    queryFn: listMyWorkspaces,
    staleTime: 0,
    ...PERSISTED_QUERY,
  });
}

export function useTimeZones(): UseQueryResult<TimeZoneNames[]> {
  const language = getLanguage();
  return useQuery({
    queryKey: workspaceKeys.getTimeZones(language),
    queryFn: () => listTimeZones(language),
    staleTime: Infinity,
  });
}
