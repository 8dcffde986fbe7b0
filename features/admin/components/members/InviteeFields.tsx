import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField, IconButton, TextField, useFieldErrorText } from '@/components/ui';
import { spacing } from '@/theme';
import { type Invitee, type InviteForm, parseInvitees } from '../../invite-form';

interface InviteeFieldsProps {
  control: Control<InviteForm>;
  index: number;
  /** The addresses that the server would skip. */
  existingEmails: ReadonlySet<string>;
  onPaste: (invitees: Invitee[]) => void;
  onRemove?: () => void;
}

export function InviteeFields({
  control,
  index,
  existingEmails,
  onPaste,
  onRemove,
}: InviteeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `invitees.${index}.email` });
  const { ref, value, onChange, onBlur } = field;
  const error = useFieldErrorText(fieldState.error);

  function handleEmailChange(text: string): void {
    // A text input has no paste event on a phone, so a change of several characters counts as one.
    const invitees = text.length - value.length > 1 ? parseInvitees(text) : [];
    if (invitees.length > 1) onPaste(invitees);
    else onChange(text);
  }

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <TextField
          ref={ref}
          label={t('fields.email')}
          hint={existingEmails.has(value.trim().toLowerCase()) ? t('admin.alreadyInWorkspace') : undefined}
          error={error}
          value={value}
          autoFocus={index === 0 && value === ''}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={handleEmailChange}
          onBlur={onBlur}
          containerStyle={styles.email}
        />
        <FormTextField
          control={control}
          name={`invitees.${index}.name`}
          label={t('org.personName')}
          autoCapitalize="words"
          containerStyle={styles.name}
        />
      </View>
      {onRemove && <IconButton icon="close" label={t('common.remove')} variant="plain" onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  email: { flexGrow: 3, flexBasis: 200 },
  name: { flexGrow: 2, flexBasis: 130 },
});
