import { faker } from '@faker-js/faker/locale/en_NG';

/** The source of every random value in a caseload. `faker.seed` makes a run repeatable. */
export { faker };

export const pickItem = faker.helpers.arrayElement;

export function drawBoolean(probability: number): boolean {
  return faker.datatype.boolean(probability);
}

export function drawInteger(min: number, max: number): number {
  return faker.number.int({ min, max });
}

/** A bell-shaped draw within 3 deviations of `mean`, rounded to `digitCount` decimals. */
export function drawReading(mean: number, deviation: number, digitCount = 0): number {
  const offset = 2 * (faker.number.float() + faker.number.float() + faker.number.float() - 1.5);
  return Number((mean + deviation * offset).toFixed(digitCount));
}
