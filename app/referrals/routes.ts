import { ReferralCancellationScreen } from './ReferralCancellationScreen';
import { ReferralDetailScreen } from './ReferralDetailScreen';
import { ReferralFormScreen } from './ReferralFormScreen';
import { ReferralListScreen } from './ReferralListScreen';
import { ReferralSlipScreen } from './ReferralSlipScreen';

export type ReferralParamList = {
  ReferralList: undefined;
  ReferralForm: { patientId: string; screeningId?: string };
  /** With `patientId`, a referral that a large organization's admin does not hold yet is downloaded. */
  ReferralDetail: { referralId: string; patientId?: string };
  ReferralCancellation: { referralId: string };
  ReferralSlip: { referralId: string };
};

export const REFERRAL_SCREENS = {
  ReferralList: ReferralListScreen,
  ReferralForm: ReferralFormScreen,
  ReferralDetail: ReferralDetailScreen,
  ReferralCancellation: ReferralCancellationScreen,
  ReferralSlip: ReferralSlipScreen,
};
