import { callEndpoint } from '@/api/http';
import { type Member, memberEndpoints, type MemberUpdate } from '@/contract/members';

export async function listMembers(sinceRev: number, signal?: AbortSignal): Promise<Member[]> {
  const { members } = await callEndpoint(memberEndpoints.listMembers, { query: { sinceRev } }, { signal });
  return members;
}

export async function updateMember(id: string, update: MemberUpdate): Promise<Member> {
  const { member } = await callEndpoint(memberEndpoints.updateMember, { params: { id }, body: update });
  return member;
}
