import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Select, useFieldErrorText } from '@/components/ui';
import type { SelectProps } from '@/components/ui/Select';

export interface FormSelectProps<Values extends FieldValues, Output> extends Omit<
  SelectProps<string | null>,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `Select` bound to react-hook-form. */
export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSelectProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error);
  return <Select {...props} value={field.value} onChange={field.onChange} error={error} />;
}
