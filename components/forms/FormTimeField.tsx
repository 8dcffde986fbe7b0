import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useFieldErrorText } from '@/components/ui';
import { TimeField, type TimeFieldProps } from '@/components/ui/date/TimeField';

export interface FormTimeFieldProps<Values extends FieldValues, Output> extends Omit<
  TimeFieldProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TimeField` bound to react-hook-form. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error);
  return <TimeField {...props} value={field.value} onChange={field.onChange} error={error} />;
}
