import { faker } from '@faker-js/faker/locale/base';

export interface Random {
  /** True with the given probability. */
  flip(probability: number): boolean;
  /** From 0 to `limit - 1`. */
  pickInteger(limit: number): number;
  pick<Value>(values: readonly Value[]): Value | undefined;
  pickWeighted<Value>(entries: readonly { weight: number; value: Value }[]): Value;
}

/** Seeds the one shared generator, so a process runs one simulation at a time. */
export function createRandom(seed: number): Random {
  faker.seed(seed);
  return {
    flip: (probability) => faker.datatype.boolean(probability),
    pickInteger: (limit) => faker.number.int(limit - 1),
    pick: (values) => (values.length === 0 ? undefined : faker.helpers.arrayElement(values)),
    pickWeighted: (entries) => faker.helpers.weightedArrayElement(entries),
  };
}
