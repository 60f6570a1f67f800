// A real sheet shows its content only after native layout and an animation, and Jest has neither.
import type { ReactNode } from 'react';

function renderChildren({ children }: { children?: ReactNode }) {
  return children;
}

export {
  renderChildren as BottomSheetBackdrop,
  renderChildren as BottomSheetModal,
  renderChildren as BottomSheetModalProvider,
  renderChildren as BottomSheetScrollView,
};
