import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { COLORS } from '@/lib/theme';

import { Field, getInputBorderClass, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'onBlur'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  isHighlighted?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputClassName?: string;
  inputRef?: Ref<TextInputInstance>;
}

function Input({
  label,
  onChange,
  onBlur,
  isHighlighted = false,
  leading,
  trailing,
  inputRef,
  inputClassName = 'font-regular text-input text-text',
  ...inputProps
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-input bg-surface',
        getInputBorderClass(isHighlighted, isFocused),
      )}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={COLORS['text-muted']}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        className={clsx(
          'w-0 flex-1 px-3 py-2.5 outline-none',
          inputProps.multiline ? 'min-h-24' : 'min-h-12',
          inputClassName,
        )}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

type TextFieldProps = FieldProps & InputProps;

export function TextField({
  isOptional,
  hint,
  error,
  className,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={props.label}
      isOptional={isOptional}
      hint={hint}
      error={error}
      className={className}
      ref={ref}
    >
      <Input {...props} isHighlighted={props.isHighlighted || Boolean(error)} />
    </Field>
  );
}

/** `value` is the text as typed. `isHighlighted` marks a valid but dangerous measurement. */
export function NumberField({ unit, ...props }: TextFieldProps & { unit?: string }): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      inputClassName={clsx(
        'font-heading text-input-large',
        props.isHighlighted ? 'text-danger' : 'text-text',
      )}
      trailing={
        <Text variant="secondary" className="pr-3">
          {unit}
        </Text>
      }
      {...props}
    />
  );
}

export function EmailField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoComplete="email" {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'common.hide' : 'common.show')}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function SearchField(
  props: Pick<InputProps, 'label' | 'value' | 'onChange' | 'autoFocus'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      inputMode="search"
      autoCapitalize="none"
      placeholder={props.label}
      maxLength={100}
      leading={
        <View className="pl-3">
          <Icon name="search" color="text-muted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton icon="x" label={t('common.clear')} variant="plain" onPress={() => props.onChange('')} />
        )
      }
      {...props}
    />
  );
}
