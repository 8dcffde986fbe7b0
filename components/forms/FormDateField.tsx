import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useFieldErrorText } from '@/components/ui';
import { DateField, type DateFieldProps } from '@/components/ui/date/DateField';

export interface FormDateFieldProps<Values extends FieldValues, Output> extends Omit<
  DateFieldProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called after the form has the new date. */
  onChange?: (date: string) => void;
}

/** A `DateField` bound to react-hook-form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...props
}: FormDateFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error);

  function handleChange(date: string): void {
    field.onChange(date);
    onChange?.(date);
  }

  return <DateField {...props} value={field.value} onChange={handleChange} error={error} />;
}
