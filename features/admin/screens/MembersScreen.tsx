import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout';
import { PanelList } from '@/components/layout/PanelList';
import { useMemberSearch } from '@/components/members';
import { FilterChips, IconButton, QueryState, SearchField } from '@/components/ui';
import { isCancelledInvite, type Member } from '@/contract/members';
import { EditMemberSheet } from '@/features/org';
import { useDirectory, useMembersById } from '@/lib/hooks/query/members';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { formatNumber } from '@/lib/i18n';
import { spacing } from '@/theme';
import { InviteSheet } from '../components/members/InviteSheet';
import { MemberRow } from '../components/members/MemberRow';
import { SectionHeader } from '../components/SectionHeader';

const FILTERS = ['current', 'invited', 'admins', 'deactivated'] as const;
type Filter = (typeof FILTERS)[number];

const PREDICATE_BY_FILTER: Record<Filter, (member: Member) => boolean> = {
  current: (member) => member.status !== 'deactivated',
  invited: (member) => member.status === 'invited',
  admins: (member) => member.status !== 'deactivated' && member.role === 'admin',
  deactivated: (member) => member.status === 'deactivated' && !isCancelledInvite(member),
};

function useSeatSummary(): string | undefined {
  const { t } = useTranslation();
  const { data: workspace } = useWorkspace();
  const membersById = useMembersById();
  const seatCount = useMemo(
    () => [...membersById.values()].filter(PREDICATE_BY_FILTER.current).length,
    [membersById],
  );
  return (
    workspace &&
    t('admin.seatsUsed', { used: formatNumber(seatCount), limit: formatNumber(workspace.memberLimit) })
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const directory = useDirectory();
  const seatSummary = useSeatSummary();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('current');
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const [isInviting, setIsInviting] = useState(invite === 'open');
  const [editedMember, setEditedMember] = useState<Member | null>(null);
  const members = useMemberSearch(query, PREDICATE_BY_FILTER[filter]);
  const filterOptions = FILTERS.map((value) => ({ value, label: t(`admin.filter_${value}`) }));
  const inviteButton = (
    <IconButton
      icon="person-add-outline"
      variant="primary"
      label={t('admin.invitePeople')}
      onPress={() => setIsInviting(true)}
    />
  );

  return (
    <Screen
      header={<SectionHeader title={t('admin.members')} subtitle={seatSummary} actions={inviteButton} />}
    >
      <View style={styles.filters}>
        <SearchField label={t('org.findPeople')} value={query} onChangeText={setQuery} />
        <FilterChips label={t('admin.members')} options={filterOptions} value={filter} onChange={setFilter} />
      </View>
      <QueryState
        query={directory}
        isEmpty={() => members.length === 0}
        empty={{ icon: 'people-outline', title: t('ui.noMatches') }}
      >
        {() => (
          <PanelList
            data={members}
            keyExtractor={(member) => member.id}
            renderItem={({ item }) => <MemberRow member={item} onEdit={() => setEditedMember(item)} />}
          />
        )}
      </QueryState>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {editedMember && <EditMemberSheet member={editedMember} onClose={() => setEditedMember(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
