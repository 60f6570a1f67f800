import type { ReactElement, Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { FieldHandle } from './Field';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: Ref<FieldHandle>;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Spread the argument onto any field of the design system. */
  render: (field: BoundField<FieldPathValue<Values, Name>>) => ReactElement;
}

export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref } = field;
  return render({ value, onChange, ref, error: fieldState.error?.message });
}
