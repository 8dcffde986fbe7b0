import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { PanelList } from '@/components/layout/PanelList';
import { FilterChips, QueryState } from '@/components/ui';
import { type UsageScope, usageScopeSchema } from '@/contract/usage';
import { useUsageFiles } from '@/lib/hooks/query/usage';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { spacing } from '@/theme';
import { xor } from '@/tree-shaken/es-toolkit';
import { RemoveFilesButton } from '../components/RemoveFilesButton';
import { UsageFileRow } from '../components/UsageFileRow';

export function FreeSpaceScreen(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const [scope, setScope] = useState<UsageScope>('mine');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useUsageFiles(scope);

  return (
    <Screen
      header={
        <Header
          title={t('usage.freeUpSpace')}
          subtitle={t('usage.largestFirst')}
          leading="back"
          backHref="/usage"
        />
      }
      footer={<RemoveFilesButton files={query.data?.filter(({ id }) => selectedIds.includes(id)) ?? []} />}
    >
      {isAdmin && (
        <FilterChips
          label={t('files.title')}
          options={usageScopeSchema.options.map((value) => ({ value, label: t(`usage.scope_${value}`) }))}
          value={scope}
          onChange={setScope}
          style={styles.scopes}
        />
      )}
      <QueryState
        query={query}
        empty={{ icon: 'documents-outline', title: t('files.emptyTitle'), message: t('usage.emptyMessage') }}
      >
        {(files) => (
          <PanelList
            key={scope}
            data={files}
            extraData={selectedIds}
            keyExtractor={({ id }) => id}
            onEndReached={query.loadMore}
            renderItem={({ item }) => (
              <UsageFileRow
                file={item}
                showsOwner={scope === 'workspace'}
                isSelected={selectedIds.includes(item.id)}
                onToggle={() => setSelectedIds((ids) => xor(ids, [item.id]))}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ scopes: { paddingHorizontal: spacing.md } });
