import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useEditMessage } from '@/lib/hooks/chat';
import { spacing } from '@/theme';
import { Composer } from './Composer';

export function EditComposer({ message, onClose }: { message: Message; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: editMessage } = useEditMessage();
  const [editedBody, setEditedBody] = useState(message.body);
  const label = t('conversation.editMessage');

  async function saveEdit(body: string): Promise<void> {
    if (body !== message.body) await editMessage({ messageId: message.id, body });
    onClose();
  }

  return (
    <>
      <Banner
        icon="pencil"
        message={label}
        action={{ label: t('common.cancel'), onPress: onClose }}
        style={styles.banner}
      />
      <Composer
        roomId={message.roomId}
        label={label}
        placeholder={label}
        value={editedBody}
        autoFocus
        submitButton={{ icon: 'checkmark', label: t('common.save') }}
        onChange={setEditedBody}
        onSubmit={saveEdit}
        onEscape={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
