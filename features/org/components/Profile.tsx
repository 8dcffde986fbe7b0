import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProfileAttendance } from '@/components/attendance/ProfileAttendance';
import { MemberAvatar } from '@/components/members';
import { Panel, StatusChip, Text } from '@/components/ui';
import type { Member } from '@/contract/members';
import { getDisplayName, useCurrentMember } from '@/lib/hooks/query/members';
import { spacing } from '@/theme';
import { PhotoButton } from './PhotoButton';
import { ProfileActions } from './ProfileActions';
import { ProfileDetails } from './ProfileDetails';

export function Profile({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const isOwn = member.id === useCurrentMember().id;
  const isDeactivated = member.status === 'deactivated';

  return (
    <>
      <Panel style={styles.summary}>
        <View>
          <MemberAvatar memberId={member.id} size={96} hasPresence={!isOwn} />
          {isOwn && <PhotoButton hasPhoto={member.photoId !== null} />}
        </View>
        <View style={styles.names}>
          <Text role="heading" aria-level={2} variant="title" align="center">
            {getDisplayName(member)}
          </Text>
          {member.title !== '' && (
            <Text color="mutedText" align="center">
              {member.title}
            </Text>
          )}
        </View>
        {member.status === 'invited' && <StatusChip label={t('org.invited')} />}
        {!isDeactivated && <ProfileActions member={member} isOwn={isOwn} />}
      </Panel>
      {!isDeactivated && <ProfileAttendance memberId={member.id} />}
      {!isDeactivated && <ProfileDetails member={member} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
  names: { alignSelf: 'stretch' },
});
