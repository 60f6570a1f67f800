import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from './option';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'button';
  isStretched?: boolean;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  role = 'button',
  isStretched,
}: FilterChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => void onPress()}
      className={clsx('min-h-12 max-w-full justify-center py-1 active:opacity-70', isStretched && 'grow')}
    >
      <View
        className={clsx(
          'min-h-10 items-center justify-center rounded-full border-2 py-1',
          isStretched ? 'px-1.5' : 'px-4',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        <Text variant="label" color={isSelected ? 'surface' : 'text-muted'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shares the row's width among the chips, so that four fit on a line. */
  isStretched?: boolean;
}

export function FilterChips<Value>({
  options,
  value,
  onChange,
  isStretched,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className={clsx('flex-row flex-wrap', isStretched ? 'gap-x-1' : 'gap-x-2')}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          role="radio"
          isStretched={isStretched}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
