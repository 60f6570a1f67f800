import { clsx } from 'clsx';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar with the floating button, and a footer of two buttons. */
const BOTTOM_OFFSET = 152;

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const duration = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  /** A plain confirmation gives way to the next touch. Returning false leaves the touch to its target. */
  function dismissConfirmation(): boolean {
    if (toast && !toast.action && !toast.isError) setToast(undefined);
    return false;
  }

  return (
    <ToastContext value={setToast}>
      <View className="flex-1" onStartShouldSetResponderCapture={dismissConfirmation}>
        {children}
      </View>
      {toast && <Toast {...toast} onDismiss={() => setToast(undefined)} />}
    </ToastContext>
  );
}

function Toast({
  message,
  isError,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      pointerEvents={action ? 'auto' : 'none'}
      style={{ position: 'absolute', left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        role="status"
        className={clsx(
          'min-h-13 flex-row items-center gap-2.5 rounded-card px-4',
          isError ? 'bg-danger' : 'bg-primary-strong',
        )}
      >
        <Icon name={isError ? 'alert-triangle' : 'check-circle'} color="surface" />
        <Text variant="label" color="surface" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 min-w-12 justify-center active:opacity-60"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="strong" color="border">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}
