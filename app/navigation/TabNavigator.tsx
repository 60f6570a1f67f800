import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/app/admin/ActivityScreen';
import { ChwsScreen } from '@/app/admin/ChwsScreen';
import { DashboardScreen } from '@/app/admin/DashboardScreen';
import { TodayScreen } from '@/app/chw/TodayScreen';
import { PatientsTabScreen } from '@/app/patients/PatientsTabScreen';
import { ReferralsTabScreen } from '@/app/referrals/ReferralsTabScreen';
import { MoreScreen } from '@/app/settings/MoreScreen';
import { useIsAdmin } from '@/hooks/account';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isAdmin = useIsAdmin();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {isAdmin ? (
        <>
          <Tabs.Screen name="Dashboard" component={DashboardScreen} />
          <Tabs.Screen name="Chws" component={ChwsScreen} />
          <Tabs.Screen name="Activity" component={ActivityScreen} />
        </>
      ) : (
        <>
          <Tabs.Screen name="Today" component={TodayScreen} />
          <Tabs.Screen name="Patients" component={PatientsTabScreen} />
          <Tabs.Screen name="Referrals" component={ReferralsTabScreen} />
        </>
      )}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
