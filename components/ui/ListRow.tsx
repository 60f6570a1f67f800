import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  /** Secondary lines under the title. */
  details?: (string | null | undefined | false)[];
  leading?: ReactNode;
  /** A `StatusChip`. It moves under the text when the row is too narrow for both. */
  status?: ReactNode;
  /** Replaces the chevron. Not for controls: use `action`. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  action?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button, or a checkbox with `isMultiSelect`. */
  isSelected?: boolean;
  isMultiSelect?: boolean;
  children?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { onPress, action, isSelected, isMultiSelect } = props;
  const selectionRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <View className="flex-row items-center bg-surface">
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : selectionRole}
          aria-checked={isSelected}
          onPress={() => void onPress()}
          className="flex-1 active:bg-primary-subtle"
        >
          <RowContent {...props} />
        </Pressable>
      ) : (
        <View className="flex-1">
          <RowContent {...props} />
        </View>
      )}
      {action && <View className="-ml-2 pr-1">{action}</View>}
    </View>
  );
}

function RowContent(props: ListRowProps): ReactElement {
  const { title, titleColor, details = [], leading, status, trailing, children } = props;
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="grow basis-32">
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="secondary">
              {detail}
            </Text>
          ))}
          {children}
        </View>
        {status}
      </View>
      {trailing ?? <RowIndicator {...props} />}
    </View>
  );
}

function RowIndicator({ onPress, status, action, isSelected, isMultiSelect }: ListRowProps): ReactNode {
  if (isSelected) {
    return <Icon name={isMultiSelect ? 'check-square' : 'check-circle'} size={22} color="primary" />;
  }
  if (isSelected === false) {
    return <Icon name={isMultiSelect ? 'square' : 'circle'} size={22} color="border-input" />;
  }
  return onPress && !status && !action ? <Icon name="chevron-right" color="text-muted" /> : null;
}
