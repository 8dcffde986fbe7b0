import { useState, type ReactNode } from 'react';
import { formatDate } from '@/lib/i18n';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { Calendar } from './Calendar';
import type { CalendarProps } from './MonthGrid';

export interface DateFieldProps extends FieldProps, Omit<CalendarProps, 'rangeEnd'> {
  placeholder?: string;
  disabled?: boolean;
  /** Adds a Clear button, for an optional date. */
  onClear?: () => void;
}

export function DateField({ value, minDate, maxDate, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : undefined}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={fieldProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Calendar value={value} minDate={minDate} maxDate={maxDate} onChange={handleChange} />
      </Sheet>
    </>
  );
}
