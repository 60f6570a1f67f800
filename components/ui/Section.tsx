import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5 pt-1">
      <View className="flex-row items-center gap-3">
        <Text variant="section" role="heading" className="flex-1">
          {title}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => void action.onPress()}
            className="-my-3 min-h-12 min-w-12 max-w-[50%] items-end justify-center active:opacity-60"
          >
            <Text variant="label" color="primary" className="text-right">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
