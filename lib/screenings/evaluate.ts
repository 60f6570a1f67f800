import { getAgeRange, getAgeRangeFromMonths, isAgeBandUncertain, type AgeRange } from './ageRange';
import { matchesCondition, type Facts } from './conditions';
import { convertToInputUnit, isUnitField, parseFieldInput } from './fieldInput';
import { evaluateRules, isRedFlag } from './findings';
import { computeIndicators, getNumberValue, type Indicators } from './indicators';
import type {
  FieldError,
  Finding,
  ScreenedPatient,
  ScreeningInputs,
  ScreeningTemplate,
  ScreeningValues,
  TemplateField,
  Urgency,
} from './types';

export interface ScreeningContext {
  template: ScreeningTemplate;
  patient: ScreenedPatient;
  /** YYYY-MM-DD. Ages are taken on this date. */
  visitDate: string;
}

export interface Evaluation {
  visibleFields: TemplateField[];
  requiredKeys: string[];
  /** The valid answers to the visible fields. */
  values: ScreeningValues;
  /** What blocks saving, by field key. */
  errors: Record<string, FieldError>;
  isEmpty: boolean;
  indicators: Indicators;
  /** Red flags and advisories, the most urgent first. */
  findings: Finding[];
  redFlags: string[];
  urgency: Urgency | null;
}

/** An age in months that was reported at the visit replaces the registered one. */
export function getAgeAtVisit(registeredAge: AgeRange, values: ScreeningValues): AgeRange {
  const reportedAgeMonths = getNumberValue(values, 'reportedAgeMonths');
  return reportedAgeMonths === undefined ? registeredAge : getAgeRangeFromMonths(reportedAgeMonths);
}

function isFieldVisible(field: TemplateField, inputs: ScreeningInputs, facts: Facts): boolean {
  if (field.carriedOver && inputs[field.key] === undefined) return false;
  return !field.visibleWhen || matchesCondition(field.visibleWhen, facts);
}

/** Evaluates a form in field order, so a condition reads only the visible fields before it. */
export function evaluateScreening(context: ScreeningContext, inputs: ScreeningInputs): Evaluation {
  const { template, patient, visitDate } = context;
  const registeredAge = getAgeRange(patient, visitDate);
  const patientFacts: Facts = {
    sex: patient.sex,
    ageInWholeYears: registeredAge.growthAgeDays === null,
    ageBandUncertain: isAgeBandUncertain(template, registeredAge),
  };
  const visibleFields: TemplateField[] = [];
  const values: ScreeningValues = {};
  const errors: Record<string, FieldError> = {};

  function collectFacts(): Facts {
    const age = getAgeAtVisit(registeredAge, values);
    return { ...patientFacts, ageDays: age.days, ageMonths: age.months, ageYears: age.years, ...values };
  }

  for (const field of template.fields) {
    const knownFacts = collectFacts();
    if (!isFieldVisible(field, inputs, knownFacts)) continue;
    const hasHint = !field.hintWhen || matchesCondition(field.hintWhen, knownFacts);
    visibleFields.push(hasHint ? field : { ...field, hintKey: null });
    const parsed = parseFieldInput(field, inputs[field.key], values);
    if (parsed && 'error' in parsed) errors[field.key] = parsed.error;
    else if (parsed) values[field.key] = parsed.value;
  }

  const indicators = computeIndicators(values, patient.sex, getAgeAtVisit(registeredAge, values));
  const facts = { ...collectFacts(), ...indicators };
  const findings = evaluateRules(template.rules, facts);
  const redFlags = findings.filter(isRedFlag);
  const urgency = redFlags[0]?.level ?? null;

  const requiredKeys = visibleFields
    .filter((field) => field.required || (field.requiredWhen && matchesCondition(field.requiredWhen, facts)))
    .map((field) => field.key);
  // An emergency waives the required fields, so that the patient can be referred at once.
  if (urgency !== 'emergency') {
    for (const key of requiredKeys) {
      if (!(key in values)) errors[key] ??= { code: 'required' };
    }
  }

  return {
    visibleFields,
    requiredKeys,
    values,
    errors,
    isEmpty: Object.keys(values).every((key) => isUnitField(template, key)),
    indicators,
    findings,
    redFlags: redFlags.map((redFlag) => redFlag.id),
    urgency,
  };
}

/** Turns stored values back into form inputs, to correct or to display a saved screening. */
export function convertValuesToInputs(
  template: ScreeningTemplate,
  values: ScreeningValues,
  formatNumber: (value: number) => string = String,
): ScreeningInputs {
  const inputs: ScreeningInputs = {};
  for (const field of template.fields) {
    const value = values[field.key];
    inputs[field.key] =
      typeof value === 'number' ? formatNumber(convertToInputUnit(field, value, values)) : value;
  }
  return inputs;
}

/** Evaluates stored values, whose numbers are in each field's own unit. */
export function evaluateValues(context: ScreeningContext, values: ScreeningValues): Evaluation {
  return evaluateScreening(context, convertValuesToInputs(context.template, values));
}
