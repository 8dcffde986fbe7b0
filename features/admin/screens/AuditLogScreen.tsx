import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout';
import { PanelList } from '@/components/layout/PanelList';
import { MemberAvatar } from '@/components/members';
import { ErrorState, LoadingState, QueryState, Text } from '@/components/ui';
import type { AuditEntry } from '@/contract/audit';
import { useAuditEntries } from '@/lib/hooks/query/audit';
import { useDisplayName } from '@/lib/hooks/query/members';
import { createPageLoader } from '@/lib/hooks/query/paged-list';
import { formatDateTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { formatAuditAction, formatAuditChange } from '../audit-text';
import { SectionHeader } from '../components/SectionHeader';

function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const actorName = useDisplayName(entry.actorId);
  return (
    <View style={styles.row}>
      <MemberAvatar memberId={entry.actorId} size={36} />
      <View accessible style={styles.texts}>
        <Text variant="label">{formatAuditAction(entry)}</Text>
        {entry.changes.map((change) => (
          <Text key={change.field} variant="small">
            {formatAuditChange(change)}
          </Text>
        ))}
        <Text variant="caption" color="mutedText">
          {actorName} · {formatDateTime(entry.createdAt)}
        </Text>
      </View>
    </View>
  );
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const entriesQuery = useAuditEntries();
  const { hasNextPage, isFetchNextPageError, error } = entriesQuery;
  const loadMore = createPageLoader(entriesQuery);
  const nextPageState = isFetchNextPageError ? (
    <ErrorState error={error} onRetry={loadMore} />
  ) : (
    <LoadingState />
  );

  return (
    <Screen header={<SectionHeader title={t('admin.auditLog')} />}>
      <QueryState
        query={entriesQuery}
        empty={{
          icon: 'document-text-outline',
          title: t('admin.noAuditEntriesTitle'),
          message: t('admin.noAuditEntriesMessage'),
        }}
      >
        {(entries) => (
          <PanelList
            data={entries}
            keyExtractor={(entry) => String(entry.id)}
            renderItem={({ item }) => <AuditEntryRow entry={item} />}
            onEndReached={loadMore}
            ListFooterComponent={hasNextPage ? nextPageState : null}
            tabIndex={0}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
