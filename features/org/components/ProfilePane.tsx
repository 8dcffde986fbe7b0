import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { EmptyState, IconButton, QueryState } from '@/components/ui';
import { useCurrentMember, useDirectory } from '@/lib/hooks/query/members';
import { EditMemberSheet } from './EditMemberSheet';
import { Profile } from './Profile';

interface ProfilePaneProps {
  memberId: string;
  hasBackButton?: boolean;
}

export function ProfilePane({ memberId, hasBackButton = false }: ProfilePaneProps): ReactNode {
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const directory = useDirectory();
  const [isEditing, setIsEditing] = useState(false);
  const member = directory.data?.get(memberId);
  const canEdit = member !== undefined && (memberId === currentMember.id || currentMember.role === 'admin');

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('org.profile')}
          leading={hasBackButton ? 'back' : undefined}
          backHref="/org"
          actions={
            canEdit && (
              <IconButton
                icon="create-outline"
                label={t('org.editProfile')}
                onPress={() => setIsEditing(true)}
              />
            )
          }
        />
      }
    >
      <QueryState query={directory}>
        {() =>
          member ? (
            <Profile member={member} />
          ) : (
            <EmptyState icon="person-outline" title={t('org.memberNotFound')} />
          )
        }
      </QueryState>
      {member && isEditing && <EditMemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
