import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { PinPad } from '@/components/lock/PinPad';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useHasPin, usePinChange } from '@/hooks/pin';

export function PinScreen({ navigation }: ScreenProps<'Pin'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const hasPin = useHasPin();
  const pinChange = usePinChange();
  const [firstPin, setFirstPin] = useState<string>();
  const [error, setError] = useState<string>();

  function changePin(pin: string | null): void {
    pinChange.mutate(pin, {
      onSuccess() {
        showToast({ message: t('common.saved') });
        navigation.goBack();
      },
    });
  }

  function submitPin(pin: string): void {
    if (pin === firstPin) return changePin(pin);
    setError(firstPin ? t('lock.mismatch') : undefined);
    setFirstPin(firstPin ? undefined : pin);
  }

  async function confirmPinRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('lock.turnOff'),
      message: t('lock.turnOffMessage'),
      confirmLabel: t('lock.turnOff'),
      isDestructive: true,
    });
    if (isConfirmed) changePin(null);
  }

  return (
    <StackScreen title={t(hasPin ? 'lock.changePin' : 'lock.setPin')}>
      <Text color="text-muted" className="py-2 text-center">
        {t('lock.offerHint')}
      </Text>
      <PinPad
        title={t(firstPin ? 'lock.repeatPin' : 'lock.choosePin')}
        error={error}
        onComplete={submitPin}
      />
      <ErrorBanner error={pinChange.error} />
      {hasPin && <Button label={t('lock.turnOff')} variant="dangerText" onPress={confirmPinRemoval} />}
    </StackScreen>
  );
}
