import { Picker } from '@react-native-picker/picker';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/lib/theme';

import { Field, getInputBorderClass, type FieldProps } from './Field';
import { FONT_FAMILIES } from './fonts';
import type { Option } from './option';

const TEXT_STYLE = { color: COLORS.text, fontFamily: FONT_FAMILIES.regular, fontSize: 16 };
const PICKER_STYLE = { ...TEXT_STYLE, minHeight: 48, borderWidth: 0, backgroundColor: 'transparent' };

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker, for a fixed list of more than five options that always has a value. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View className={clsx('rounded-input bg-surface', getInputBorderClass(Boolean(fieldProps.error)))}>
        <View className="px-2">
          <Picker
            accessibilityLabel={fieldProps.label}
            prompt={fieldProps.label}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            style={PICKER_STYLE}
            itemStyle={TEXT_STYLE}
          >
            {options.map((option) => (
              <Picker.Item
                key={option.value}
                value={option.value}
                label={option.label}
                fontFamily={FONT_FAMILIES.regular}
              />
            ))}
          </Picker>
        </View>
      </View>
    </Field>
  );
}
