import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/lib/theme';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

const BOX_STYLE = { width: 28, height: 28, borderRadius: 6 };

interface CheckboxFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole card is the control, so the box only displays the value. */
export function CheckboxField({ label, value, onChange, ...fieldProps }: CheckboxFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <View className="justify-center">
        <Pressable
          role="checkbox"
          aria-checked={value}
          onPress={() => onChange(!value)}
          className="min-h-14 justify-center rounded-card border-2 border-border bg-surface p-3.5 pl-14 active:bg-primary-subtle"
        >
          <Text>{label}</Text>
        </Pressable>
        <View aria-hidden pointerEvents="none" className="absolute left-4">
          <Checkbox
            value={value}
            color={fieldProps.error ? COLORS.danger : COLORS.primary}
            style={BOX_STYLE}
          />
        </View>
      </View>
    </Field>
  );
}
