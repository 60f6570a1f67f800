import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, View } from 'react-native';

import { ConfirmProvider } from '@/components/ui/ConfirmDialog';
import { IsLockedContext } from '@/components/ui/Overlay';
import { useHasPin } from '@/hooks/pin';
import { useServices } from '@/hooks/services';
import { shouldLockAfterBackground } from '@/lib/lock/pin';

import { LockScreen } from './LockScreen';

/** With a PIN set, hides `children` on launch and after time in the background. Their state is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const hasPin = useHasPin();
  return hasPin === undefined ? null : <LoadedLockGate hasPin={hasPin}>{children}</LoadedLockGate>;
}

function LoadedLockGate({ hasPin, children }: { hasPin: boolean; children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [isLocked, setIsLocked] = useState(hasPin);

  useEffect(() => {
    if (!hasPin) return;
    let backgroundedAt: Date | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt = clock.now();
      if (state !== 'active' || backgroundedAt === null) return;
      if (shouldLockAfterBackground(backgroundedAt, clock.now())) {
        Keyboard.dismiss();
        setIsLocked(true);
      }
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [hasPin, clock]);

  return (
    <>
      {/* A collapsable view would move the native screens to another parent at each lock and unlock. */}
      <View
        collapsable={false}
        className="flex-1"
        aria-hidden={isLocked}
        style={{ opacity: isLocked ? 0 : 1 }}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <ConfirmProvider>
            <LockScreen onUnlock={() => setIsLocked(false)} />
          </ConfirmProvider>
        </View>
      )}
    </>
  );
}
