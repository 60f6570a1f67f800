import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';

import { COLORS } from '@/lib/theme';

import { Card } from './Card';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

const BOX_STYLE = { width: 28, height: 28, borderRadius: 6 };
const HIT_SLOP = 10;

interface CheckboxFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxField({ label, value, onChange, ...fieldProps }: CheckboxFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Card className="flex-row items-center gap-3">
        <Checkbox
          aria-label={label}
          value={value}
          onValueChange={onChange}
          color={fieldProps.error ? COLORS.danger : COLORS.primary}
          hitSlop={HIT_SLOP}
          style={BOX_STYLE}
        />
        <Text aria-hidden className="flex-1" onPress={() => onChange(!value)}>
          {label}
        </Text>
      </Card>
    </Field>
  );
}
