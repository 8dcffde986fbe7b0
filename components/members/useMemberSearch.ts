import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@/contract/members';
import { useMembersById } from '@/lib/hooks/query/members';
import { createTextSearch } from '@/lib/text/matches-query';

function isNotDeactivated(member: Member): boolean {
  return member.status !== 'deactivated';
}

export function getSearchText({ name, title, email }: Member): string {
  return `${name} ${title} ${email}`;
}

/** The members who pass `isIncluded` and match `query`, by name. Typing does not wait for the result. */
export function useMemberSearch(query: string, isIncluded = isNotDeactivated): Member[] {
  const { language } = useTranslation().i18n;
  const membersById = useMembersById();
  const deferredQuery = useDeferredValue(query);
  const sortedMembers = useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...membersById.values()].sort((first, second) => collator.compare(first.name, second.name));
  }, [membersById, language]);
  const searchMembers = useMemo(
    () => createTextSearch(sortedMembers.filter(isIncluded), getSearchText),
    [sortedMembers, isIncluded],
  );
  return useMemo(() => searchMembers(deferredQuery), [searchMembers, deferredQuery]);
}
