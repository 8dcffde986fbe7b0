import { callEndpoint } from '@/api/http';
import { authEndpoints } from '@/contract/auth';
import type { Language } from '@/contract/languages';
import {
  type TimeZoneNames,
  type Workspace,
  type WorkspaceSettings,
  workspaceEndpoints,
  type WorkspaceSummary,
} from '@/contract/workspaces';

export async function getWorkspace(): Promise<Workspace> {
  const { workspace } = await callEndpoint(workspaceEndpoints.getWorkspace);
  return workspace;
}

export async function updateWorkspace(settings: WorkspaceSettings): Promise<void> {
  await callEndpoint(workspaceEndpoints.updateWorkspace, { body: settings });
}

/** Lists the workspaces of the signed-in e-mail address. */
export async function listMyWorkspaces(): Promise<WorkspaceSummary[]> {
  const { workspaces } = await callEndpoint(authEndpoints.listWorkspaces);
  return workspaces;
}

export async function listTimeZones(language: Language): Promise<TimeZoneNames[]> {
  const { timeZones } = await callEndpoint(workspaceEndpoints.listTimeZones, { query: { language } });
  return timeZones;
}
