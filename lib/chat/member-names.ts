import { getDisplayName } from '@/lib/hooks/query/members/display-name';
import type { MembersById } from '@/lib/hooks/query/members';
import { i18n } from '@/lib/i18n';

/** "Ann, Bo and 3 others", when `memberIds` lists 2 of `totalCount` 5. */
export function formatMemberNames(memberIds: string[], totalCount: number, membersById: MembersById): string {
  const names = memberIds
    .map((memberId) => getDisplayName(membersById.get(memberId)))
    .sort()
    .join(i18n.t('rooms.nameSeparator'));
  const count = totalCount - memberIds.length;
  return count > 0 ? i18n.t('rooms.namesAndOthers', { names, count }) : names;
}
