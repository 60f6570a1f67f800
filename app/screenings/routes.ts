import { ScreeningDetailScreen } from './ScreeningDetailScreen';
import { ScreeningFormScreen } from './ScreeningFormScreen';

export type ScreeningParamList = {
  /** With `screeningId`, corrects that screening. */
  ScreeningForm: { patientId: string; screeningId?: string };
  ScreeningDetail: { screeningId: string };
};

export const SCREENING_SCREENS = {
  ScreeningForm: ScreeningFormScreen,
  ScreeningDetail: ScreeningDetailScreen,
};
