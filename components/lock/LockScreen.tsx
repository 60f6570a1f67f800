import { millisecondsInMinute } from 'date-fns/constants';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CanvasScreen } from '@/components/ui/CanvasScreen';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { useAccount } from '@/hooks/account';
import { useServices } from '@/hooks/services';
import { checkPin } from '@/lib/lock/pin';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/sessionSlice';

import { PinPad } from './PinPad';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const { secureStorage, clock, haptics } = useServices();
  const { user } = useAccount();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [error, setError] = useState<string>();
  // The hidden navigator would otherwise take the press and leave its screen.
  useBackButton(() => BackHandler.exitApp());

  function requirePassword(): void {
    dispatch(endSession({ userId: user.id, reason: 'session_expired' }));
  }

  async function submitPin(pin: string): Promise<void> {
    setError(undefined);
    const result = await checkPin(secureStorage, user.id, pin, clock.now());
    if (result.outcome === 'correct') return onUnlock();
    if (result.outcome === 'blocked') return requirePassword();
    haptics.notifyWarning();
    setError(
      result.outcome === 'wrong'
        ? t('lock.wrongPin')
        : t('lock.delayed', { count: Math.ceil(result.remainingMs / millisecondsInMinute) }),
    );
  }

  async function replacePin(): Promise<void> {
    const options = {
      title: t('lock.forgotPin'),
      message: t('lock.forgotPinMessage'),
      confirmLabel: t('auth.signIn'),
    };
    if (await confirm(options)) requirePassword();
  }

  return (
    <CanvasScreen>
      <StatusBar style="dark" />
      <View className="grow items-center justify-center gap-3">
        <Logo size={56} />
        <Text color="text-muted">{user.fullName}</Text>
        <PinPad title={t('lock.enterPin')} error={error} onComplete={submitPin} />
        <Button label={t('lock.forgotPin')} variant="text" onPress={replacePin} />
      </View>
    </CanvasScreen>
  );
}
