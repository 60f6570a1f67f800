import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AdminParamList } from '@/app/admin/routes';
import type { AuthParamList } from '@/app/auth/routes';
import type { ChwParamList } from '@/app/chw/routes';
import type { PatientParamList } from '@/app/patients/routes';
import type { ReferralParamList } from '@/app/referrals/routes';
import type { ScreeningParamList } from '@/app/screenings/routes';
import type { SettingsParamList } from '@/app/settings/routes';
import type { TaskParamList } from '@/app/tasks/routes';

export type TabParamList = {
  Today: undefined;
  Patients: undefined;
  Referrals: undefined;
  Dashboard: undefined;
  Chws: undefined;
  Activity: undefined;
  More: undefined;
};

export type RootParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AuthParamList &
  AdminParamList &
  ChwParamList &
  PatientParamList &
  ReferralParamList &
  ScreeningParamList &
  SettingsParamList &
  TaskParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
