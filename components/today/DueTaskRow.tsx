import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { UrgencyChip } from '@/components/referrals/ReferralChips';
import { CompleteTaskButton } from '@/components/tasks/CompleteTaskButton';
import { TaskIcon } from '@/components/tasks/TaskRow';
import { TaskStatusChip } from '@/components/tasks/TaskStatusChip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTaskStatusActions } from '@/hooks/tasks';
import { getTaskTitle } from '@/lib/tasks/labels';
import type { TaskItem } from '@/lib/tasks/queries';

const SWIPE_THRESHOLD = 96;

/** A pending task that a swipe to the right, or its button, marks done. */
export function DueTaskRow({ task }: { task: TaskItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const { closeTask } = useTaskStatusActions(task.id);

  function openTask(): void {
    // The release that ends a swipe is not a tap.
    if (!isSwipingRef.current) navigation.navigate('TaskDetail', { taskId: task.id });
  }

  function finishSwipe(): void {
    closeTask('done');
    // A successful save removes the row; after a failed one it must be usable again.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      renderLeftActions={() => <SwipeBackground />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableOpen={finishSwipe}
      onSwipeableClose={() => (isSwipingRef.current = false)}
    >
      <ListRow
        title={getTaskTitle(t, task)}
        details={[task.patientId === null ? t('tasks.noPatient') : task.patientName]}
        leading={<TaskIcon task={task} />}
        action={<CompleteTaskButton task={task} />}
        onPress={openTask}
      >
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <TaskStatusChip task={task} />
          {task.urgency === 'emergency' && <UrgencyChip urgency={task.urgency} />}
        </View>
      </ListRow>
    </Swipeable>
  );
}

function SwipeBackground(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-1 flex-row items-center gap-2 bg-primary px-4">
      <Icon name="check" color="surface" />
      <Text variant="section" color="surface">
        {t('tasks.statuses.done')}
      </Text>
    </View>
  );
}
