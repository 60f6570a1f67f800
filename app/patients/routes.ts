import type { RegistrationOptions } from '@/hooks/patientForm';

import { PatientDetailScreen } from './PatientDetailScreen';
import { PatientFormScreen } from './PatientFormScreen';
import { PatientListScreen } from './PatientListScreen';
import { PatientPickerScreen } from './PatientPickerScreen';

/** The screens that open for a chosen or newly registered patient. */
type NextScreen = 'ScreeningForm' | 'ReferralForm' | 'PatientDetail';

export type PatientParamList = {
  PatientList: { assignedChwId?: string } | undefined;
  PatientPicker: { next: NextScreen };
  /** Edits `patientId`, or else registers a patient. */
  PatientForm: ({ patientId?: string; next?: NextScreen } & RegistrationOptions) | undefined;
  PatientDetail: { patientId: string };
};

export const PATIENT_SCREENS = {
  PatientList: PatientListScreen,
  PatientPicker: PatientPickerScreen,
  PatientForm: PatientFormScreen,
  PatientDetail: PatientDetailScreen,
};
