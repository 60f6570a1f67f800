/** Converts between a field's typed input and its stored value. */
import { parseDecimal, roundHalfUp } from './numbers';
import type {
  FieldError,
  InputValue,
  ScreeningTemplate,
  ScreeningValues,
  StoredValue,
  TemplateField,
} from './types';

export type ParsedInput = { value: StoredValue } | { error: FieldError };

/** Enough for a converted value to stay on its side of a threshold and to convert back. */
const CONVERTED_DECIMAL_COUNT = 3;

/** The unit that the user types in; undefined until they have chosen one. */
export function getInputUnit(field: TemplateField, values: ScreeningValues): string | undefined {
  const unit = field.unitField ? values[field.unitField] : field.unit;
  return typeof unit === 'string' ? unit : undefined;
}

/** Whether `key` only holds the unit of another field. */
export function isUnitField(template: ScreeningTemplate, key: string): boolean {
  return template.fields.some((field) => field.unitField === key);
}

function getUnitDivisor(field: TemplateField, values: ScreeningValues): number {
  return field.unitDivisors?.[getInputUnit(field, values) ?? ''] ?? 1;
}

/** Converts a stored number back to the unit that it was typed in. */
export function convertToInputUnit(field: TemplateField, value: number, values: ScreeningValues): number {
  const divisor = getUnitDivisor(field, values);
  return divisor === 1 ? value : roundHalfUp(value * divisor, 1);
}

function parseNumberInput(field: TemplateField, text: string, values: ScreeningValues): ParsedInput {
  const typed = parseDecimal(text);
  if (typed === null) return { error: { code: 'notANumber' } };
  const unit = getInputUnit(field, values);
  if (!unit) return { error: { code: 'unitMissing' } };

  const divisor = getUnitDivisor(field, values);
  const value = divisor === 1 ? typed : roundHalfUp(typed / divisor, CONVERTED_DECIMAL_COUNT);
  const min = field.min ?? 0;
  const max = field.max ?? Infinity;
  const isInRange = (candidate: number) => candidate >= min && candidate <= max;
  if (!isInRange(value)) {
    const suggestion = roundHalfUp(value * (field.mistakenUnitFactor ?? 1), 3);
    if (field.mistakenUnitFactor && isInRange(suggestion)) {
      return { error: { code: 'wrongUnit', suggestion, unit } };
    }
    const inputRange =
      divisor === 1 ? { min, max } : { min: Math.ceil(min * divisor), max: Math.floor(max * divisor) };
    return { error: { code: 'outOfRange', ...inputRange, unit } };
  }
  if (field.integer && !Number.isInteger(value)) return { error: { code: 'notAnInteger' } };
  const upperBound = field.lessThanField ? values[field.lessThanField] : undefined;
  if (typeof upperBound === 'number' && value >= upperBound) return { error: { code: 'notBelowSystolic' } };
  return { value };
}

/** Returns undefined for an unanswered field. `values` holds the fields that precede `field`. */
export function parseFieldInput(
  field: TemplateField,
  input: InputValue | undefined,
  values: ScreeningValues,
): ParsedInput | undefined {
  if (input === undefined) return undefined;
  if (typeof input !== 'string') return { value: input };
  const text = input.trim();
  if (text === '') return undefined;
  if (field.type === 'number') return parseNumberInput(field, text, values);
  if (field.maxLength && text.length > field.maxLength) {
    return { error: { code: 'tooLong', max: field.maxLength } };
  }
  return { value: text };
}
