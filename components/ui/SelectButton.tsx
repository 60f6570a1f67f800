import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Field, getInputBorderClass, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SelectButtonProps extends FieldProps {
  /** The chosen value as the user reads it. */
  valueText: string | null | undefined;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectButton({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectButtonProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={() => void onPress()}
        className={clsx(
          'min-h-13 flex-row items-center gap-2 rounded-input bg-surface pr-3 active:bg-primary-subtle',
          getInputBorderClass(Boolean(fieldProps.error)),
        )}
      >
        <Text color={valueText ? 'text' : 'text-muted'} className="flex-1 py-2 pl-3">
          {text}
        </Text>
        <Icon name={icon} color="text-muted" />
      </Pressable>
    </Field>
  );
}
