import { callEndpoint } from '@/api/http';
import { emoticonEndpoints, type EmoticonLink, type NewEmoticonLink } from '@/contract/emoticons';

export async function listEmoticonLinks(): Promise<EmoticonLink[]> {
  const { links } = await callEndpoint(emoticonEndpoints.listLinks);
  return links;
}

export async function saveEmoticonLink(body: NewEmoticonLink): Promise<void> {
  await callEndpoint(emoticonEndpoints.saveLink, { body });
}

export async function markEmoticonLinkFailed(id: string): Promise<void> {
  await callEndpoint(emoticonEndpoints.markLinkFailed, { params: { id } });
}

export async function revokeEmoticonLink(id: string): Promise<void> {
  await callEndpoint(emoticonEndpoints.revokeLink, { params: { id } });
}
