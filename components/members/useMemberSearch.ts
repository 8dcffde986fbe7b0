import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@/contract/members';
import { useMembersById } from '@/lib/hooks/query/members';
import { createTextSearch } from '@/lib/text/matches-query';

function isNotDeactivated(member: Member): boolean {
  return member.status !== 'deactivated';
}

/** The members who pass `isIncluded` and match `query`, by name. Typing does not wait for the result. */
export function useMemberSearch(query: string, isIncluded = isNotDeactivated): Member[] {
  const { language } = useTranslation().i18n;
  const membersById = useMembersById();
  const deferredQuery = useDeferredValue(query);
  const searchMembers = useMemo(() => {
    const collator = new Intl.Collator(language);
    const members = [...membersById.values()]
      .filter(isIncluded)
      .sort((first, second) => collator.compare(first.name, second.name));
    return createTextSearch(members, ({ name, title, email }) => `${name} ${title} ${email}`);
  }, [membersById, language, isIncluded]);
  return useMemo(() => searchMembers(deferredQuery), [searchMembers, deferredQuery]);
}
