import type { Member } from '@/contract/members';

export const SERVER_URL = 'https://madang.example';
export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000001';

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    id: '00000000-0000-4000-8000-000000000002',
    workspaceId: WORKSPACE_ID,
    authSubject: 'alice@example.com',
    email: 'alice@example.com',
    name: 'Alice Park',
    title: '',
    departmentId: null,
    phone: null,
    photoId: null,
    role: 'member',
    status: 'active',
    language: 'en',
    timeZone: null,
    workHours: { start: '09:00', end: '18:00', weekdays: [1, 2, 3, 4, 5] },
    joinedAt: '2027-01-04T00:00:00.000Z',
    rev: 1,
    ...overrides,
  };
}

/** A grant with an unsigned access token, since the app only decodes it. */
export function createGrant(member = createMember()) {
  const claims = { sub: member.id, role: member.role, exp: Date.now() / 1000 + 900 };
  const accessToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
  return { accessToken, refreshToken: 'refresh-token', member };
}
