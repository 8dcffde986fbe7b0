import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { Icon, IconButton, ListRow, Panel, QueryState, showToast } from '@/components/ui';
import { useSystemLinks } from '@/lib/hooks/query/system-links';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { openWebPage } from '@/lib/open-web-page';
import { spacing } from '@/theme';

export function SystemsScreen(): ReactNode {
  const { t } = useTranslation();
  const linksQuery = useSystemLinks();
  const isAdmin = useCurrentMember().role === 'admin';
  const manageAction = isAdmin
    ? { label: t('systems.manageLinks'), onPress: () => router.navigate('/admin/links') }
    : undefined;

  function openLink(url: string): void {
    openWebPage(url).catch(() => showToast(t('systems.openFailed'), { tone: 'danger' }));
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('destinations.systems')}
          leading="backOnPhone"
          backHref="/more"
          actions={manageAction && <IconButton icon="create-outline" {...manageAction} />}
        />
      }
    >
      <QueryState
        query={linksQuery}
        empty={{
          icon: 'apps-outline',
          title: t('systems.emptyTitle'),
          message: t('systems.emptyMessage'),
          action: manageAction,
        }}
      >
        {(links) => (
          <Panel padding={spacing.xs}>
            {links.map(({ id, label, url }) => (
              <ListRow
                key={id}
                isTruncated
                icon="globe-outline"
                title={label}
                subtitle={new URL(url).host}
                trailing={<Icon name="open-outline" size={18} color="mutedText" />}
                onPress={() => openLink(url)}
              />
            ))}
          </Panel>
        )}
      </QueryState>
    </Screen>
  );
}
