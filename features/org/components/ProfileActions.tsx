import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type IconName, IconTile, Text, Touchable } from '@/components/ui';
import type { Member } from '@/contract/members';
import { useJoinCall } from '@/features/calls';
import { useOpenDirectChat } from '@/lib/hooks/chat';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { radii, spacing } from '@/theme';
import { useContactActions } from '../hooks/useContactActions';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function ActionButton({ icon, label, ...props }: ActionButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      <IconTile icon={icon} size={48} />
      <Text variant="caption" weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function VoiceCallButton({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const joinCall = useJoinCall();
  const { openDirectChat, isPending } = useOpenDirectChat((roomId) => joinCall({ roomId, mode: 'voice' }));
  return (
    <ActionButton
      icon="call-outline"
      label={t('calls.voice')}
      disabled={isPending || !isOnline}
      onPress={() => openDirectChat(memberId)}
    />
  );
}

export function ProfileActions({ member, isOwn }: { member: Member; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { openDirectChat, isPending } = useOpenDirectChat();
  const { startPhoneCall, saveToContacts } = useContactActions(member);
  const { phone } = member;

  return (
    <View style={styles.actions}>
      <ActionButton
        icon="chatbubble-outline"
        label={t(isOwn ? 'rooms.notesToSelf' : 'org.chat')}
        disabled={isPending}
        onPress={() => openDirectChat(member.id)}
      />
      {!isOwn && member.status === 'active' && <VoiceCallButton memberId={member.id} />}
      {!isOwn && phone !== null && (
        <ActionButton
          icon="keypad-outline"
          label={t('org.phoneCall')}
          onPress={() => startPhoneCall(phone)}
        />
      )}
      {!isOwn && (
        <ActionButton icon="person-add-outline" label={t('org.saveContact')} onPress={saveToContacts} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch' },
  button: {
    flex: 1,
    maxWidth: 104,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
  },
});
