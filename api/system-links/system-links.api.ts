import { callEndpoint } from '@/api/http';
import {
  type NewSystemLink,
  type SystemLink,
  systemLinkEndpoints,
  type SystemLinkUpdate,
} from '@/contract/system-links';

export async function listSystemLinks(): Promise<SystemLink[]> {
  const { systemLinks } = await callEndpoint(systemLinkEndpoints.listSystemLinks);
  return systemLinks;
}

export async function createSystemLink(body: NewSystemLink): Promise<void> {
  await callEndpoint(systemLinkEndpoints.createSystemLink, { body });
}

export async function updateSystemLink(id: string, body: SystemLinkUpdate): Promise<void> {
  await callEndpoint(systemLinkEndpoints.updateSystemLink, { params: { id }, body });
}

export async function deleteSystemLink(id: string): Promise<void> {
  await callEndpoint(systemLinkEndpoints.deleteSystemLink, { params: { id } });
}
