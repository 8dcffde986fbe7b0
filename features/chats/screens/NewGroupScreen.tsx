import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MemberPicker } from '@/components/members';
import { Button, FormTextField } from '@/components/ui';
import { roomCreationSchema } from '@/contract/rooms';
import { useCreateRoom } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { spacing } from '@/theme';
import { xor } from '@/tree-shaken/es-toolkit';
import { ChatsSubscreen } from '../components/ChatsSubscreen';
import { useCreationExit } from '../hooks/useCreationExit';

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const excludedIds = useMemo(() => [memberId], [memberId]);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(roomCreationSchema),
    defaultValues: { type: 'group', name: '' },
  });
  const creation = useCreateRoom();
  useCreationExit(creation.data, formState.isDirty || memberIds.length > 0);

  const footer = (
    <Button
      label={t('chats.create.submitGroup')}
      disabled={memberIds.length === 0}
      isLoading={creation.isPending}
      onPress={handleSubmit((group) => creation.mutate({ ...group, memberIds }))}
      style={styles.submit}
    />
  );
  return (
    <ChatsSubscreen title={t('chats.create.group')} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('chats.create.groupName')}
        containerStyle={styles.name}
      />
      <MemberPicker
        selectedIds={memberIds}
        excludedIds={excludedIds}
        onSelect={({ id }) => setMemberIds(xor(memberIds, [id]))}
      />
    </ChatsSubscreen>
  );
}

const styles = StyleSheet.create({ name: { marginHorizontal: spacing.md }, submit: { margin: spacing.md } });
