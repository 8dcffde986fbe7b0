import { callEndpoint } from '@/api/http';
import { authEndpoints } from '@/contract/auth';
import { type Workspace, workspaceEndpoints, type WorkspaceSummary } from '@/contract/workspaces';

export async function getWorkspace(): Promise<Workspace> {
  const { workspace } = await callEndpoint(workspaceEndpoints.getWorkspace);
  return workspace;
}

/** Lists the workspaces of the signed-in e-mail address. */
export async function listMyWorkspaces(): Promise<WorkspaceSummary[]> {
  const { workspaces } = await callEndpoint(authEndpoints.listWorkspaces);
  return workspaces;
}
