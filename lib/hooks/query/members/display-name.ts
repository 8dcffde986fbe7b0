import type { Member } from '@/contract/members';
import { i18n } from '@/lib/i18n/i18n';

/** The name to show for a member anywhere in the app. A deactivated member is marked "(left)". */
export function getDisplayName(member: Pick<Member, 'name' | 'status'> | undefined): string {
  if (!member) return i18n.t('common.unknownMember');
  return member.status === 'deactivated' ? i18n.t('common.leftMember', { name: member.name }) : member.name;
}
