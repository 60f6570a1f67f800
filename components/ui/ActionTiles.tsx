import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A row of quick actions; the first is the main one. Tiles wrap rather than break a long word. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ icon, label, onPress }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => void onPress()}
          className="min-w-[30%] max-w-full grow items-center gap-1.5 rounded-card border-2 border-border bg-surface px-1.5 py-2.5 active:bg-primary-subtle"
        >
          <IconCircle name={icon} tone={index === 0 ? 'solid' : 'primary'} />
          <Text variant="chip" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
