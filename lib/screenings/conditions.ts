import type { Comparison, Condition, StoredValue } from './types';

/** A number that is known only to lie between two inclusive bounds. */
export interface Interval {
  min: number;
  max: number;
}

export type Facts = Record<string, StoredValue | Interval | undefined>;

export function compareNumber(actual: number, { op, value }: Comparison): boolean {
  if (typeof value !== 'number') return false;
  switch (op) {
    case 'lt':
      return actual < value;
    case 'lte':
      return actual <= value;
    case 'gt':
      return actual > value;
    case 'gte':
      return actual >= value;
    default:
      return actual === value;
  }
}

function matchesComparison(comparison: Comparison, facts: Facts): boolean {
  const actual = facts[comparison.fact];
  if (actual === undefined || actual === null) return false;
  if (comparison.op === 'answered') return true;
  if (typeof actual === 'number') return compareNumber(actual, comparison);
  // An uncertain age matches when either bound does, so that doubt never hides a question or a flag.
  if (typeof actual === 'object') {
    return compareNumber(actual.min, comparison) || compareNumber(actual.max, comparison);
  }
  return actual === comparison.value;
}

export function matchesCondition(condition: Condition, facts: Facts): boolean {
  const matches = (operand: Condition) => matchesCondition(operand, facts);
  if ('all' in condition) return condition.all.every(matches);
  if ('any' in condition) return condition.any.some(matches);
  if ('none' in condition) return !condition.none.some(matches);
  return matchesComparison(condition, facts);
}

export function listComparisons(condition: Condition): Comparison[] {
  if ('all' in condition) return condition.all.flatMap(listComparisons);
  if ('any' in condition) return condition.any.flatMap(listComparisons);
  if ('none' in condition) return condition.none.flatMap(listComparisons);
  return [condition];
}
