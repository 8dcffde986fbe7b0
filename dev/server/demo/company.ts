import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { PLAN_LIMITS } from '@/contract/plans';
import type { Actor, ServerContext } from '@/server/src/context';
import { members } from '@/server/src/modules/members/members.tables';
import { workspaces } from '@/server/src/modules/workspaces/workspaces.tables';

type DemoMember = Pick<typeof members.$inferInsert, 'name' | 'title' | 'language' | 'timeZone' | 'phone'>;

/** The members of a fictional tea company. */
const DEMO_MEMBERS = {
  jiwon: { name: 'Jiwon Han', title: 'Chief Executive', language: 'en', phone: '+1 202 555 0101' },
  seoyeon: { name: '박서연', title: 'Head of Product', language: 'ko', phone: '+1 202 555 0102' },
  haruka: { name: 'Haruka Mori', title: 'Engineering Lead', language: 'en', timeZone: 'Asia/Tokyo' },
  minho: { name: '최민호', title: 'Mobile Engineer', language: 'ko' },
  wei: { name: 'Chen Wei', title: 'Platform Engineer', language: 'zh', timeZone: 'Asia/Shanghai' },
  mateo: { name: 'Mateo Vidal', title: 'Designer', language: 'en', timeZone: 'Europe/Madrid' },
  quang: { name: 'Đỗ Minh Quang', title: 'Head of Sales', language: 'en', timeZone: 'Asia/Ho_Chi_Minh' },
  mai: { name: 'Nguyễn Thị Mai', title: 'Account Manager', language: 'vi', timeZone: 'Asia/Ho_Chi_Minh' },
  ploy: { name: 'Ploy Srisuk', title: 'Partner Manager', language: 'th', timeZone: 'Asia/Bangkok' },
  sari: { name: 'Sari Wulandari', title: 'Head of Operations', language: 'id', timeZone: 'Asia/Jakarta' },
  olivia: { name: 'Olivia Grant', title: 'People Partner', language: 'en', phone: '+1 202 555 0103' },
  daniel: { name: 'Daniel Okafor', title: 'Finance Manager', language: 'en', phone: '+1 202 555 0104' },
} satisfies Record<string, DemoMember>;

export type DemoMemberKey = keyof typeof DEMO_MEMBERS;

export const DEMO_ADMIN_KEY: DemoMemberKey = 'jiwon';

/** What a feature's seed function receives. `actors` lets it call the real services as each member. */
export type DemoCompany = { workspaceId: string; actors: Record<DemoMemberKey, Actor> };

export function getDemoEmail(key: DemoMemberKey): string {
  return `${key}@dawon-tea.example`;
}

export async function createDemoCompany({ db, clock }: ServerContext): Promise<DemoCompany> {
  const workspaceId = randomUUID();
  const actors = mapValues(DEMO_MEMBERS, (_member, key): Actor => {
    const role = key === DEMO_ADMIN_KEY ? 'admin' : 'member';
    return { memberId: randomUUID(), sessionId: randomUUID(), workspaceId, role };
  });
  await db.insert(workspaces).values({
    id: workspaceId,
    name: 'Dawon Tea',
    plan: 'standard',
    defaultLanguage: 'en',
    timeZone: 'Asia/Seoul',
    ...PLAN_LIMITS.standard,
  });
  await db.insert(members).values(
    (Object.keys(DEMO_MEMBERS) as DemoMemberKey[]).map((key) => ({
      ...DEMO_MEMBERS[key],
      id: actors[key].memberId,
      role: actors[key].role,
      workspaceId,
      email: getDemoEmail(key),
      status: 'active' as const,
      joinedAt: clock.now().toISOString(),
      rev: 1,
    })),
  );
  return { workspaceId, actors };
}
