import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** In average letters. M and W are about half as wide again. */
function estimateWordLength(word: string): number {
  return word.length + (word.match(/[mw]/gi)?.length ?? 0) / 2;
}

function getMinWidthClass(label: string, fontScale: number): string {
  const longestWordLength = Math.max(...label.split(' ').map(estimateWordLength)) * fontScale;
  if (longestWordLength <= 9) return 'basis-[5.25rem]';
  return longestWordLength <= 12 ? 'basis-[6.5rem]' : 'basis-[8.5rem]';
}

/** A row of quick actions; the first is the main one. Tiles wrap rather than break a long word. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ icon, label, onPress }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => void onPress()}
          className={clsx(
            'grow items-center gap-1.5 rounded-card border-2 border-border bg-surface px-0.5 py-2.5 active:bg-primary-subtle',
            getMinWidthClass(label, fontScale),
          )}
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
