import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Button } from './Button';
import { cancelConfirmation, useConfirmStore } from './confirm-action';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Renders the pending `confirmAction` request. */
export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  // The dialog unmounts when a session ends, and the next member must not see or confirm its request.
  useEffect(() => cancelConfirmation, []);
  if (!request) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    resolveRequest,
  } = request;
  return (
    <Sheet title={title} onClose={() => resolveRequest(false)}>
      {Boolean(message) && <Text color="mutedText">{message}</Text>}
      <View style={styles.buttons}>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => resolveRequest(false)}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveRequest(true)}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
