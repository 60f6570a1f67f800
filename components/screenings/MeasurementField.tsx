import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import { FilterChip } from '@/components/ui/FilterChips';
import { Text } from '@/components/ui/Text';
import { NumberField } from '@/components/ui/TextField';
import { parseDecimal } from '@/lib/screenings/numbers';

const MAX_INPUT_LENGTH = 8;

interface MeasurementFieldProps extends FieldProps {
  /** The typed text; null for "could not measure". */
  value: string | null;
  unit: string | undefined;
  /** Above it, more digits cannot make the value valid, so the error shows while typing. */
  max: number | undefined;
  previousReading: string | undefined;
  isRequired: boolean;
  isFlagged: boolean;
  /** Shows the error even while the user is typing. */
  isErrorForced: boolean;
  onChange: (value: string | null) => void;
}

export function MeasurementField(props: MeasurementFieldProps): ReactElement {
  const {
    value,
    max,
    error,
    previousReading,
    isRequired,
    isFlagged,
    isErrorForced,
    onChange,
    ...fieldProps
  } = props;
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const text = value ?? '';
  const exceedsMax = max !== undefined && (parseDecimal(text) ?? 0) > max;

  return (
    <View className="gap-1">
      <NumberField
        {...fieldProps}
        value={text}
        maxLength={MAX_INPUT_LENGTH}
        isHighlighted={isFlagged}
        error={!isTyping || isErrorForced || exceedsMax ? error : undefined}
        onChange={(newText) => {
          setIsTyping(true);
          onChange(newText);
        }}
        onBlur={() => setIsTyping(false)}
      />
      {previousReading ? <Text variant="secondary">{previousReading}</Text> : null}
      {text === '' && (isRequired || value === null) && (
        <View className="items-start">
          <FilterChip
            role="radio"
            label={t('screenings.couldNotMeasure')}
            isSelected={value === null}
            onPress={() => onChange(value === null ? '' : null)}
          />
        </View>
      )}
    </View>
  );
}
