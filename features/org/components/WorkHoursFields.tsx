import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTimeField } from '@/components/forms/FormTimeField';
import { FilterChip, Text, useFieldErrorText } from '@/components/ui';
import { formatWeekday, ISO_WEEKDAYS } from '@/lib/i18n/format-weekdays';
import { spacing } from '@/theme';
import { xor } from '@/tree-shaken/es-toolkit';
import type { MemberFormInput, MemberFormOutput } from '../member-form';

interface WorkHoursFieldsProps {
  control: Control<MemberFormInput, unknown, MemberFormOutput>;
}

function WeekdaysField({ control }: WorkHoursFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'workHours.weekdays' });
  const error = useFieldErrorText(fieldState.error);
  return (
    <View role="group" aria-label={t('fields.workdays')} style={styles.weekdays}>
      <Text variant="small" weight="semibold">
        {t('fields.workdays')}
      </Text>
      <View style={styles.chips}>
        {ISO_WEEKDAYS.map((weekday) => (
          <FilterChip
            key={weekday}
            label={formatWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => field.onChange(xor(field.value, [weekday]).sort())}
          />
        ))}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="dangerText">
          {error}
        </Text>
      )}
    </View>
  );
}

export function WorkHoursFields({ control }: WorkHoursFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.times}>
        <FormTimeField
          containerStyle={styles.time}
          control={control}
          name="workHours.start"
          label={t('org.workStart')}
        />
        <FormTimeField
          containerStyle={styles.time}
          control={control}
          name="workHours.end"
          label={t('org.workEnd')}
        />
      </View>
      <WeekdaysField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.lg },
  time: { flex: 1 },
  weekdays: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
