import { createContext, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

const MARGIN = 16;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

/** Scrolls the enclosing screen so that `view` is at its top. */
export const ScrollToViewContext = createContext<((view: ViewInstance) => void) | null>(null);

export interface ScreenBodyProps {
  children: ReactNode;
  /** False when the screen holds a virtualized list; the children then add their own side margins. */
  isScrollable?: boolean;
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** A new value scrolls back to the top, for a form's next step. */
  scrollKey?: string | number;
}

export function ScreenBody({
  children,
  isScrollable = true,
  footer,
  floatingButton,
  scrollKey,
  bottomInset,
}: ScreenBodyProps & { bottomInset: number }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view: ViewInstance) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - MARGIN, animated: false });
    });
  }, []);

  return (
    <View className="flex-1" style={{ paddingBottom: bottomInset }}>
      <View className="flex-1">
        {isScrollable ? (
          <KeyboardAwareScrollView
            key={scrollKey}
            ref={scrollViewRef}
            bottomOffset={footerHeight + 2 * MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={SCROLL_CONTENT_STYLE}
          >
            <View
              ref={contentRef}
              collapsable={false}
              className="grow gap-3 p-4"
              style={{ paddingBottom: floatingButton ? FLOATING_BUTTON_CLEARANCE : MARGIN }}
            >
              <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {floatingButton && <View className="absolute bottom-4 right-4 max-w-[85%]">{floatingButton}</View>}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="gap-2 border-t border-border bg-background px-4 py-3"
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
