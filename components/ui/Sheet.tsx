import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

const TOP_GAP = 48;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Shown above the title. */
  badge?: ReactNode;
  /** False when the content handles vertical drags itself. */
  isContentDraggable?: boolean;
  /** For reading and choosing. Typing belongs on a screen, which makes room for the keyboard. */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet bg-background" />;
}

function Handle(): ReactElement {
  return <View className="mt-2.5 h-1.5 w-12 self-center rounded-full bg-chart" />;
}

function OpenSheet({ title, onClose, badge, isContentDraggable = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // Unmounting alone would leave a sheet on screen whose opening animation has not started yet.
    return () => modal?.dismiss();
  }, []);

  useBackButton(onClose);
  // A sheet is not a native window, so a screen reader does not notice that it opened.
  useAnnouncement(title);

  // `onDismiss` also fires after the owner has unmounted the sheet, which is not a dismissal by the user.
  const isMountedRef = useRef(true);
  useEffect(
    () => () => {
      isMountedRef.current = false;
    },
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      enableContentPanningGesture={isContentDraggable}
      stackBehavior="push"
      topInset={insets.top + TOP_GAP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4 pt-2.5"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1 items-start gap-2">
              {badge}
              <Text variant="header" role="heading" className="max-w-full">
                {title}
              </Text>
            </View>
            <IconButton icon="x" label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
