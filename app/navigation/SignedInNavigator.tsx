import type { ReactElement } from 'react';

import { ADMIN_SCREENS } from '@/app/admin/routes';
import { CHW_SCREENS } from '@/app/chw/routes';
import { PATIENT_SCREENS } from '@/app/patients/routes';
import { REFERRAL_SCREENS } from '@/app/referrals/routes';
import { SCREENING_SCREENS } from '@/app/screenings/routes';
import { SETTINGS_SCREENS } from '@/app/settings/routes';
import { TASK_SCREENS } from '@/app/tasks/routes';
import { useIsAdmin } from '@/hooks/account';

import { NavigationRoot } from './NavigationRoot';
import { TabNavigator } from './TabNavigator';

const COMMON_SCREENS = {
  Tabs: TabNavigator,
  ...PATIENT_SCREENS,
  ...SCREENING_SCREENS,
  ...REFERRAL_SCREENS,
  ...TASK_SCREENS,
  ...SETTINGS_SCREENS,
};

export function SignedInNavigator(): ReactElement {
  const roleScreens = useIsAdmin() ? ADMIN_SCREENS : CHW_SCREENS;
  return <NavigationRoot screens={{ ...COMMON_SCREENS, ...roleScreens }} initialRouteName="Tabs" />;
}
