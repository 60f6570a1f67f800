/** The content of a referral slip, shared by its screen and its printed page. */
import type { CalendarDate } from '@/lib/dates';
import { joinDetails, type Formatter } from '@/lib/i18n/format';
import { describePatient, getFullName } from '@/lib/patients/labels';
import { formatPhone } from '@/lib/patients/phone';
import type { Screening, ScreeningTemplate, Urgency } from '@/lib/records';
import {
  formatFieldValue,
  getFieldLabel,
  getFindingLabel,
  getTemplateLabel,
  type Localizer,
} from '@/lib/screenings/labels';
import { findTemplate } from '@/lib/screenings/templateChoice';

import type { ReferralDetail } from './queries';

export interface SlipEntry {
  label: string;
  value: string;
}

export interface ReferralSlip {
  organizationName: string;
  date: string;
  urgency: Urgency;
  patientName: string;
  patientDetails: string[];
  redFlags: string[];
  entries: SlipEntry[];
  screening: { title: string; entries: SlipEntry[] } | null;
}

export interface SlipContext {
  t: Localizer['t'];
  formatter: Formatter;
  today: CalendarDate;
  organizationName: string;
  referrerName: string;
  templates: ScreeningTemplate[];
}

/** Omits signs answered "No" or listed as red flags, and free-text notes, so that the slip fits one page. */
function summarizeAnswers(
  { t, formatter, templates }: SlipContext,
  screening: Screening,
): ReferralSlip['screening'] {
  const { formatNumber, formatFullDate } = formatter;
  const fields = findTemplate(templates, screening.templateId, screening.templateVersion)?.fields ?? [];
  const entries = fields
    .filter((field) => field.type !== 'text' && screening.values[field.key] !== false)
    .filter((field) => !screening.redFlags.includes(field.key))
    .flatMap((field) => {
      const value = formatFieldValue({ t, formatNumber }, field, screening.values);
      return value === undefined ? [] : [{ label: getFieldLabel(t, field), value }];
    });
  if (screening.bmi !== null) {
    entries.push({ label: t('screenings.indicators.bmi'), value: formatNumber(screening.bmi, 1) });
  }
  return {
    title: joinDetails(getTemplateLabel(t, screening.templateId), formatFullDate(screening.performedAt)),
    entries,
  };
}

export function buildReferralSlip(detail: ReferralDetail, context: SlipContext): ReferralSlip {
  const { referral, patient, identity, facility, screening, redFlags } = detail;
  const { t, formatter, today, organizationName, referrerName } = context;
  const patientDetails = [
    identity && describePatient(t, identity, today),
    patient && joinDetails(patient.area, patient.phone && formatPhone(patient.phone)),
  ];
  const entries = [
    {
      label: t('referrals.facility'),
      value: facility ? joinDetails(facility.name, facility.area) : '',
    },
    { label: t('referrals.reason'), value: referral.reason },
    { label: t('referrals.slip.referredBy'), value: referrerName },
  ];
  return {
    organizationName,
    date: joinDetails(formatter.formatFullDate(referral.createdAt), formatter.formatTime(referral.createdAt)),
    urgency: referral.urgency,
    patientName: identity ? getFullName(identity) : t('common.patient'),
    patientDetails: patientDetails.filter((line) => line !== null),
    redFlags: redFlags.map((findingId) => getFindingLabel(t, findingId)),
    entries: entries.filter(({ value }) => value !== ''),
    screening: screening && !screening.enteredInError ? summarizeAnswers(context, screening) : null,
  };
}
