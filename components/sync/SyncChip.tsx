import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { StatusChip } from '@/components/ui/StatusChip';

import { useSyncSummary } from './useSyncSummary';

/** Opens the sync screen. `isShort` fits it beside a title. */
export function SyncChip({ isShort }: { isShort?: boolean }): ReactElement {
  const navigation = useNavigation();
  const summary = useSyncSummary(isShort);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Sync')}
      className="min-h-12 max-w-full flex-row items-center self-start active:opacity-60"
    >
      <StatusChip {...summary} />
    </Pressable>
  );
}
