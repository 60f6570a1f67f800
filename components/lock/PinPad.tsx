import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { PIN_LENGTH } from '@/lib/lock/pin';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps {
  title: string;
  error?: string;
  /** The pad clears itself before calling this. */
  onComplete: (pin: string) => void;
}

export function PinPad({ title, error, onComplete }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  useAnnouncement(error);

  function appendDigit(digit: string): void {
    const nextPin = pin + digit;
    const isComplete = nextPin.length === PIN_LENGTH;
    setPin(isComplete ? '' : nextPin);
    if (isComplete) onComplete(nextPin);
  }

  return (
    <View className="items-center gap-3 self-stretch">
      <Text variant="header" role="heading" className="text-center">
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('common.fraction', { part: pin.length, total: PIN_LENGTH })}
        className="flex-row gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-4 w-4 rounded-full border-2 border-primary',
              index < pin.length ? 'bg-primary' : 'bg-surface',
            )}
          />
        ))}
      </View>
      <Text variant="label" color="danger" className="min-h-5 text-center">
        {error}
      </Text>
      <View className="w-64 flex-row flex-wrap justify-end gap-x-5 gap-y-3">
        {DIGITS.map((digit) => (
          <Pressable
            key={digit}
            role="button"
            onPress={() => appendDigit(digit)}
            className="h-16 w-18 items-center justify-center rounded-full border-2 border-border bg-surface active:bg-primary-subtle"
          >
            <Text variant="header">{digit}</Text>
          </Pressable>
        ))}
        <View className="h-16 w-18 items-center justify-center">
          <IconButton
            icon="delete"
            label={t('common.delete')}
            variant="plain"
            onPress={() => setPin(pin.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  );
}
