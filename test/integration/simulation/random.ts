import { base, Faker } from '@faker-js/faker';

export interface Random {
  /** True with the given probability. */
  flip(probability: number): boolean;
  /** From 0 to `limit - 1`. */
  pickInteger(limit: number): number;
  pick<Value>(values: readonly Value[]): Value | undefined;
  pickWeighted<Value>(entries: readonly { weight: number; value: Value }[]): Value;
}

export function createRandom(seed: number): Random {
  const faker = new Faker({ locale: base, seed });
  return {
    flip: (probability) => faker.datatype.boolean(probability),
    pickInteger: (limit) => faker.number.int(limit - 1),
    pick: (values) => (values.length === 0 ? undefined : faker.helpers.arrayElement(values)),
    pickWeighted: (entries) => faker.helpers.weightedArrayElement(entries),
  };
}
