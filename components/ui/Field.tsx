import { clsx } from 'clsx';
import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { Icon } from './Icon';
import { ScrollToViewContext } from './ScreenBody';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldHandle {
  /** Scrolls the field into view. react-hook-form calls it on the first invalid field. */
  focus(): void;
}

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  className?: string;
  ref?: Ref<FieldHandle>;
}

export function getInputBorderClass(hasError: boolean, isFocused = false): string {
  if (hasError) return 'border-2 border-danger';
  return isFocused ? 'border-2 border-primary' : 'border border-border-input p-px';
}

/** The label, hint and error around any input. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  className,
  ref,
  children,
}: Omit<FieldProps, 'label'> & { label?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = use(ScrollToViewContext);
  useAnnouncement(error);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} className={clsx('gap-1.5', className)}>
      {label ? (
        <Text variant="strong">
          {label}
          {isOptional && <Text variant="secondary"> {t('common.optional')}</Text>}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon name="alert-circle" size={16} color="danger" />
          </View>
          <Text variant="label" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : (
        hint && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}
