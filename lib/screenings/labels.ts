/** Text for templates and screenings. Keys come from the server, so an unknown one displays as itself. */
import type { TFunction } from 'i18next';

import { joinDetails, type Formatter } from '@/lib/i18n/format';
import type { Screening } from '@/lib/records';
import { MAX_REASON_LENGTH } from '@/lib/referrals/rules';

import { convertToInputUnit, getInputUnit } from './fieldInput';
import { getNumberValue } from './indicators';
import type { FieldError, Finding, ScreeningTemplate, ScreeningValues, TemplateField } from './types';

export const BLOOD_PRESSURE_KEYS = ['systolicBp', 'diastolicBp'];

export interface Localizer extends Pick<Formatter, 'formatNumber'> {
  t: TFunction;
}

function translateKey(t: TFunction, groups: string[], key: string): string {
  return t(
    groups.map((group) => `screenings.${group}.${key}`),
    { defaultValue: key },
  );
}

export function getTemplateLabel(t: TFunction, templateId: string): string {
  return translateKey(t, ['templates'], templateId);
}

/** A finding that restates a sign or an option shares its label. */
export function getFindingLabel(t: TFunction, findingId: string): string {
  return translateKey(t, ['findings', 'fields', 'options'], findingId);
}

export function getFieldLabel(t: TFunction, field: TemplateField): string {
  return translateKey(t, ['fields'], field.labelKey);
}

export function getFieldHint(t: TFunction, field: TemplateField): string | undefined {
  return field.hintKey ? translateKey(t, ['hints'], field.hintKey) : undefined;
}

export function getOptionLabel(t: TFunction, option: string): string {
  return translateKey(t, ['options'], option);
}

/** Symbols such as kg and mmHg are the same in every language. */
export function getUnitLabel(t: TFunction, unit: string): string {
  return unit === 'celsius' ? '°C' : translateKey(t, ['units'], unit);
}

function formatQuantity({ t, formatNumber }: Localizer, value: number, unit: string): string {
  return `${formatNumber(value)} ${getUnitLabel(t, unit)}`;
}

/** Returns undefined for an unanswered field. */
export function formatFieldValue(
  localizer: Localizer,
  field: TemplateField,
  values: ScreeningValues,
): string | undefined {
  const { t } = localizer;
  const value = values[field.key];
  if (value === null) return t('screenings.couldNotMeasure');
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') {
    const unit = getInputUnit(field, values) ?? field.unit ?? '';
    return formatQuantity(localizer, convertToInputUnit(field, value, values), unit);
  }
  return value !== undefined && field.type === 'choice' ? getOptionLabel(t, value) : value;
}

/** "170/96", with a dash for a missing half; undefined when both are missing. */
export function formatBloodPressure(
  { formatNumber }: Localizer,
  values: ScreeningValues,
): string | undefined {
  const readings = BLOOD_PRESSURE_KEYS.map((key) => getNumberValue(values, key));
  if (readings.every((reading) => reading === undefined)) return undefined;
  return readings.map((reading) => (reading === undefined ? '–' : formatNumber(reading))).join('/');
}

/** The measurements behind a finding, such as "170/96 mmHg"; empty for a sign. */
export function describeFindingValues(
  localizer: Localizer,
  template: ScreeningTemplate,
  finding: Finding,
  values: ScreeningValues,
): string {
  if (finding.fieldKeys.some((key) => BLOOD_PRESSURE_KEYS.includes(key))) {
    return `${formatBloodPressure(localizer, values)} mmHg`;
  }
  const anchorFields = template.fields.filter((field) => finding.fieldKeys.includes(field.key));
  const isFromBmi = anchorFields.some((field) => field.indicators?.includes('bmi'));
  return template.fields
    .filter((field) => anchorFields.includes(field) || (isFromBmi && field.key === 'weightKg'))
    .filter((field) => typeof values[field.key] === 'number')
    .map((field) => formatFieldValue(localizer, field, values))
    .join(', ');
}

function listHeadlineMeasurements(
  localizer: Localizer,
  screening: Pick<Screening, 'values' | 'bmi'>,
): string[] {
  const { t, formatNumber } = localizer;
  const { values, bmi } = screening;
  const formatMeasurement = (key: string, unit: string) => {
    const value = getNumberValue(values, key);
    return value === undefined ? undefined : formatQuantity(localizer, value, unit);
  };
  const bloodPressure = formatBloodPressure(localizer, values);
  const muac = formatMeasurement('muacCm', 'cm');
  const measurements = [
    bloodPressure && `${bloodPressure} mmHg`,
    bmi !== null && `${t('screenings.indicators.bmi')} ${formatNumber(bmi, 1)}`,
    muac && `${t('screenings.indicators.muacClass')} ${muac}`,
    bmi === null && formatMeasurement('weightKg', 'kg'),
    formatMeasurement('temperatureC', 'celsius'),
  ];
  return measurements.filter((measurement) => typeof measurement === 'string').slice(0, 2);
}

/** "170/96 mmHg · BMI 22.9", wrapping only between measurements; empty when there are none. */
export function summarizeScreening(
  localizer: Localizer,
  screening: Pick<Screening, 'values' | 'bmi'>,
): string {
  const measurements = listHeadlineMeasurements(localizer, screening);
  return joinDetails(...measurements.map((measurement) => measurement.replace(/ /g, '\u00a0')));
}

/** The red flags, most urgent first, then the headline measurements; within a reason's length limit. */
export function buildReferralReason(
  localizer: Localizer,
  screening: Pick<Screening, 'values' | 'bmi' | 'redFlags'>,
): string {
  const labels = screening.redFlags.map((findingId) => getFindingLabel(localizer.t, findingId));
  const measurements = joinDetails(...listHeadlineMeasurements(localizer, screening));
  const reason = [labels.join('; '), measurements].filter(Boolean).join('\n');
  return reason.length <= MAX_REASON_LENGTH ? reason : `${reason.slice(0, MAX_REASON_LENGTH - 1)}…`;
}

export function describeFieldError({ t, formatNumber }: Localizer, error: FieldError): string {
  switch (error.code) {
    case 'outOfRange':
      return t('screenings.errors.outOfRange', {
        min: formatNumber(error.min),
        max: formatNumber(error.max),
        unit: getUnitLabel(t, error.unit),
      });
    case 'wrongUnit':
      return t('screenings.errors.wrongUnit', {
        suggestion: formatNumber(error.suggestion),
        unit: getUnitLabel(t, error.unit),
      });
    case 'tooLong':
      return t('screenings.errors.tooLong', { max: formatNumber(error.max) });
    default:
      return t(`screenings.errors.${error.code}`);
  }
}
