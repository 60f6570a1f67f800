import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTaskStatusActions } from '@/hooks/tasks';
import { joinDetails } from '@/lib/i18n/format';
import { getTaskTitle } from '@/lib/tasks/labels';
import type { TaskItem } from '@/lib/tasks/queries';

export function CompleteTaskButton({ task }: { task: TaskItem }): ReactElement {
  const { t } = useTranslation();
  const { closeTask } = useTaskStatusActions(task.id);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(t('tasks.markDone'), getTaskTitle(t, task), task.patientName)}
      onPress={() => closeTask('done')}
      className="h-14 w-14 items-center justify-center rounded-full active:bg-primary-subtle"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-border-input">
        <Icon name="check" size={18} color="primary" />
      </View>
    </Pressable>
  );
}
