import { useState, type ReactElement } from 'react';

import type { FieldProps } from './Field';
import type { Option } from './option';
import { OptionPicker } from './OptionPicker';
import { SelectButton } from './SelectButton';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** For lists that the user's data fills, which can be long: facilities, CHWs, countries. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
