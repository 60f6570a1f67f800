export type ScreeningParamList = {
  ScreeningForm: { patientId: string; screeningId?: string };
  ScreeningDetail: { screeningId: string };
};

export const SCREENING_SCREENS = {};
