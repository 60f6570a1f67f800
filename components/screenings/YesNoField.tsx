import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface AnswerButtonProps {
  label: string;
  isSelected: boolean;
  isDanger?: boolean;
  onPress: () => void;
}

function AnswerButton({ label, isSelected, isDanger, onPress }: AnswerButtonProps): ReactElement {
  const selectedClass = isDanger ? 'border-danger bg-danger' : 'border-primary bg-primary';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 min-w-14 grow flex-row items-center justify-center gap-0.5 rounded-input border px-1 active:opacity-70',
        isSelected ? selectedClass : 'border-border-input bg-surface',
      )}
    >
      {isSelected && <Icon name="check" size={14} color="surface" />}
      <Text variant="strong" color={isSelected ? 'surface' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

interface YesNoFieldProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'ref'> {
  value: boolean | undefined;
  /** Whether the current answer raised a red flag. */
  isFlagged: boolean;
  onChange: (value: boolean) => void;
}

/**
 * A question with its two answers on one line, so that a list of signs fits on a screen.
 * Answers that wrap fill their line.
 */
export function YesNoField({
  label,
  hint,
  value,
  isFlagged,
  onChange,
  ...fieldProps
}: YesNoFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View
        className={clsx(
          'flex-row flex-wrap items-center gap-2 rounded-card border-2 bg-surface px-2.5 py-2',
          isFlagged || fieldProps.error ? 'border-danger' : 'border-border',
        )}
      >
        <View className="shrink grow-[1000] basis-36">
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
        <View role="radiogroup" aria-label={label} className="grow flex-row gap-1.5">
          <AnswerButton
            label={t('common.yes')}
            isSelected={value === true}
            isDanger={isFlagged}
            onPress={() => onChange(true)}
          />
          <AnswerButton label={t('common.no')} isSelected={value === false} onPress={() => onChange(false)} />
        </View>
      </View>
    </Field>
  );
}
