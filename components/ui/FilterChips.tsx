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
}

export function FilterChip({ label, isSelected, onPress, role = 'button' }: FilterChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => void onPress()}
      className="min-h-12 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-10 justify-center rounded-full border-2 px-4 py-1',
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
}

export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
