import { addCalendarDays, type CalendarDate } from '@/lib/dates';
import type { Referral, ReferralStatus, Urgency } from '@/lib/records';

export const MAX_REASON_LENGTH = 500;

const FOLLOW_UP_DAYS: Record<Urgency, number> = { routine: 7, urgent: 2, emergency: 1 };

export const OPEN_REFERRAL_STATUSES: ReferralStatus[] = ['open', 'received'];
export const CLOSED_REFERRAL_STATUSES: ReferralStatus[] = ['completed', 'cancelled'];

const NEXT_STATUSES: Partial<Record<ReferralStatus, ReferralStatus[]>> = {
  open: ['received', 'cancelled'],
  received: ['completed', 'cancelled'],
};

export function getFollowUpDueDate(urgency: Urgency, referralDate: CalendarDate): CalendarDate {
  return addCalendarDays(referralDate, FOLLOW_UP_DAYS[urgency]);
}

/** A user who is only the facility's receiver has no patient record, and cannot cancel. */
export function getAllowedStatuses(
  referral: Pick<Referral, 'status' | 'incoming'>,
  { hasPatientRecord }: { hasPatientRecord: boolean },
): ReferralStatus[] {
  const statuses = NEXT_STATUSES[referral.status] ?? [];
  const isReceiverOnly = referral.incoming !== null && !hasPatientRecord;
  return isReceiverOnly ? statuses.filter((status) => status !== 'cancelled') : statuses;
}

export function isNoteRequired(status: ReferralStatus): boolean {
  return status === 'cancelled';
}
