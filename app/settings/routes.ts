import { ChangePasswordScreen } from './ChangePasswordScreen';
import { PatientConflictScreen } from './PatientConflictScreen';
import { PinScreen } from './PinScreen';
import { ProfileScreen } from './ProfileScreen';
import { SyncScreen } from './SyncScreen';

export type SettingsParamList = {
  Profile: undefined;
  ChangePassword: undefined;
  Pin: undefined;
  Sync: undefined;
  PatientConflict: { patientId: string };
};

export const SETTINGS_SCREENS = {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  Pin: PinScreen,
  Sync: SyncScreen,
  PatientConflict: PatientConflictScreen,
};
