import { callEndpoint } from '@/api/http';
import type { EndpointResponse } from '@/contract/endpoint';
import { type Message, messageEndpoints } from '@/contract/messages';

export type ActivityPage = EndpointResponse<typeof messageEndpoints.listActivity>;
type UnreadCounts = EndpointResponse<typeof messageEndpoints.listUnreadCounts>['counts'];

export async function editMessage(id: string, body: string): Promise<Message> {
  return (await callEndpoint(messageEndpoints.editMessage, { params: { id }, body: { body } })).message;
}

export async function deleteMessage(id: string): Promise<Message> {
  return (await callEndpoint(messageEndpoints.deleteMessage, { params: { id } })).message;
}

export async function pinMessage(id: string, isPinned: boolean): Promise<Message> {
  return (await callEndpoint(messageEndpoints.pinMessage, { params: { id }, body: { isPinned } })).message;
}

export async function forwardMessage(
  id: string,
  body: { roomId: string; clientId: string },
): Promise<Message> {
  return (await callEndpoint(messageEndpoints.forwardMessage, { params: { id }, body })).message;
}

export function listActivity(before: number | undefined): Promise<ActivityPage> {
  return callEndpoint(messageEndpoints.listActivity, { query: { before } });
}

export async function listUnreadCounts(roomId: string, seqs: number[]): Promise<UnreadCounts> {
  const input = { params: { id: roomId }, query: { seqs: seqs.join(',') } };
  return (await callEndpoint(messageEndpoints.listUnreadCounts, input)).counts;
}
