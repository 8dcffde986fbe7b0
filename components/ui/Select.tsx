import { useState, type ReactNode } from 'react';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { SelectSheet, type SelectOption } from './SelectSheet';

export interface SelectProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
