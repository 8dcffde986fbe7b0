import { callEndpoint } from '@/api/http';
import { type Invite, type Member, memberEndpoints } from '@/contract/members';

export async function createInvites(invites: Invite[]): Promise<Member[]> {
  const { members } = await callEndpoint(memberEndpoints.createInvites, { body: { invites } });
  return members;
}

export async function resendInvite(id: string): Promise<void> {
  await callEndpoint(memberEndpoints.resendInvite, { params: { id } });
}
