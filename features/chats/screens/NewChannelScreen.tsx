import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { Button, FormTextField, Panel, SwitchRow } from '@/components/ui';
import { roomCreationSchema } from '@/contract/rooms';
import { useCreateRoom } from '@/lib/hooks/chat';
import { HAS_MOUSE } from '@/lib/pointer';
import { spacing } from '@/theme';
import { ChatsSubscreen } from '../components/ChatsSubscreen';
import { useCreationExit } from '../hooks/useCreationExit';

export function NewChannelScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(roomCreationSchema),
    defaultValues: { type: 'channel', name: '', topic: '', isPublic: true },
  });
  const { field: publicField } = useController({ control, name: 'isPublic' });
  const creation = useCreateRoom();
  useCreationExit(creation.data, formState.isDirty);
  const submitForm = handleSubmit((channel) => {
    if (!creation.isPending)
      creation.mutate(channel, { onError: (error) => applyFieldErrors(error, setError) });
  });

  return (
    <ChatsSubscreen title={t('chats.create.channel')} isScrollable>
      <Panel style={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          label={t('chats.create.channelName')}
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('topic')}
        />
        <FormTextField
          control={control}
          name="topic"
          label={t('chats.create.topic')}
          enterKeyHint="done"
          onSubmitEditing={HAS_MOUSE ? submitForm : undefined}
        />
      </Panel>
      <Panel padding={spacing.xs}>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('chats.details.privateChannel')}
          subtitle={t('chats.create.privateHint')}
          value={!publicField.value}
          onChange={(isPrivate) => publicField.onChange(!isPrivate)}
        />
      </Panel>
      <Button label={t('chats.create.submitChannel')} isLoading={creation.isPending} onPress={submitForm} />
    </ChatsSubscreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
