import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotices } from '@/components/sync/SyncNotices';
import { DayTasks } from '@/components/today/DayTasks';
import { GreetingCard } from '@/components/today/GreetingCard';
import { Suggestions } from '@/components/today/Suggestions';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Banner } from '@/components/ui/Banner';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryView } from '@/components/ui/QueryView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useHasNoPatients } from '@/hooks/patients';
import { useSyncStatus } from '@/hooks/sync';
import { useDayPlan } from '@/hooks/tasks';
import { countDueTasks } from '@/lib/tasks/queries';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planQuery = useDayPlan();
  const hasNoPatients = useHasNoPatients();
  const { isLoaded, firstSync } = useSyncStatus();
  const isDownloaded = isLoaded && firstSync === null;
  // The empty state has its own add button.
  const isEmpty = isDownloaded && planQuery.data !== undefined && countDueTasks(planQuery.data) === 0;
  const openRegistration = (): void => navigation.navigate('PatientForm');

  return (
    <TabScreen
      floatingButton={
        !isEmpty && (
          <FloatingButton
            icon="plus"
            label={t('tasks.new')}
            isIconOnly
            onPress={() => navigation.navigate('TaskForm')}
          />
        )
      }
    >
      <GreetingCard plan={planQuery.data} />
      <SyncNotices />
      <ActionTiles
        actions={[
          { icon: 'user-plus', label: t('today.register'), onPress: openRegistration },
          {
            icon: 'clipboard',
            label: t('today.screen'),
            onPress: () => navigation.navigate('PatientPicker', { next: 'ScreeningForm' }),
          },
          {
            icon: 'search',
            label: t('today.find'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Patients' }),
          },
        ]}
      />
      {hasNoPatients && isDownloaded && (
        <Banner
          tone="primary"
          icon="user-plus"
          title={t('patients.registerFirst')}
          onPress={openRegistration}
        />
      )}
      <QueryView query={planQuery}>{(plan) => <DayTasks plan={plan} />}</QueryView>
      <Suggestions />
    </TabScreen>
  );
}
