import type { Metric } from '@/components/dashboard/metrics';
import type { RangeDays } from '@/lib/progress/figures';
import type { IssuedInvite } from '@/lib/users/roster';

import { ChwDetailScreen } from './ChwDetailScreen';
import { ChwFiguresScreen } from './ChwFiguresScreen';
import { ExportScreen } from './ExportScreen';
import { FacilityFormScreen } from './FacilityFormScreen';
import { FacilityListScreen } from './FacilityListScreen';
import { InviteCodeScreen } from './InviteCodeScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { OverdueReferralsScreen, UnreferredScreeningsScreen, UnsyncedChwsScreen } from './needsActionScreens';
import { ReassignPatientsScreen } from './ReassignPatientsScreen';

export type AdminParamList = {
  ChwFigures: { rangeDays: RangeDays; metric: Metric };
  OverdueReferrals: undefined;
  UnreferredScreenings: undefined;
  UnsyncedChws: undefined;
  ChwDetail: { userId: string };
  InviteForm: undefined;
  InviteCode: { invite: IssuedInvite };
  /** With `isDeactivating`, moves every patient and then asks to deactivate the user. */
  ReassignPatients: { userId: string; patientIds?: string[]; isDeactivating?: boolean };
  Export: undefined;
  FacilityList: undefined;
  FacilityForm: { facilityId?: string } | undefined;
};

export const ADMIN_SCREENS = {
  ChwFigures: ChwFiguresScreen,
  OverdueReferrals: OverdueReferralsScreen,
  UnreferredScreenings: UnreferredScreeningsScreen,
  UnsyncedChws: UnsyncedChwsScreen,
  ChwDetail: ChwDetailScreen,
  InviteForm: InviteFormScreen,
  InviteCode: InviteCodeScreen,
  ReassignPatients: ReassignPatientsScreen,
  Export: ExportScreen,
  FacilityList: FacilityListScreen,
  FacilityForm: FacilityFormScreen,
};
