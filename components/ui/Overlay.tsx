import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

/** True while the lock screen shows. A native modal would otherwise stay above it. */
export const IsLockedContext = createContext(false);

interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const isLocked = use(IsLockedContext);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
