import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';

const SELECTED_STYLE = { color: 'primary-text', className: 'border-primary bg-primary-subtle' } as const;
const SELECTED_DANGER_STYLE = { color: 'danger', className: 'border-danger bg-danger-subtle' } as const;

interface ChoiceOption<Value> extends Option<Value> {
  /** Turns red when chosen. */
  isDanger?: boolean;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One option a line, for long labels and descriptions. */
  isStacked?: boolean;
}

/** Up to five options as large buttons. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  isStacked,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  // Gives short labels equal columns. A longer label takes the width that it needs.
  const minWidthClass = options.length % 2 === 0 ? 'min-w-[48.5%]' : 'min-w-[29%]';
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        className={clsx('gap-2', !isStacked && 'flex-row flex-wrap')}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const selectedStyle = option.isDanger ? SELECTED_DANGER_STYLE : SELECTED_STYLE;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={clsx(
                'min-h-12 max-w-full grow flex-row items-center gap-1.5 rounded-input border-2 p-2 active:opacity-70',
                minWidthClass,
                isSelected ? selectedStyle.className : 'border-border bg-surface',
              )}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle'}
                size={18}
                color={isSelected ? selectedStyle.color : 'border-input'}
              />
              <View className="shrink">
                <Text variant="strong" color={isSelected ? selectedStyle.color : 'text'}>
                  {option.label}
                </Text>
                {option.description ? <Text variant="secondary">{option.description}</Text> : null}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
