/**
 * The WHO Child Growth Standards' L, M and S values, from WorldHealthOrganization/smart-emcare (CC0).
 * Each column of whoTables.json is a string of differences between successive scaled integers.
 */
import encodedTables from './whoTables.json';

export type GrowthTableName = keyof typeof encodedTables;
export type GrowthSex = 'female' | 'male';

export interface Lms {
  l: number;
  m: number;
  s: number;
}

const COLUMN_SCALES: Lms = { l: 1e4, m: 1e4, s: 1e5 };
const decodedColumns = new Map<string, number[]>();

function getColumn(tableName: GrowthTableName, sex: GrowthSex, columnName: keyof Lms): number[] {
  const cacheKey = `${tableName}.${sex}.${columnName}`;
  let column = decodedColumns.get(cacheKey);
  if (!column) {
    let total = 0;
    column = encodedTables[tableName][sex][columnName].split(' ').map((difference) => {
      total += Number(difference);
      return total / COLUMN_SCALES[columnName];
    });
    decodedColumns.set(cacheKey, column);
  }
  return column;
}

function interpolateColumn(column: number[], position: number): number | null {
  const lower = column[Math.floor(position)];
  const upper = column[Math.ceil(position)];
  if (lower === undefined || upper === undefined) return null;
  return lower + (upper - lower) * (position % 1);
}

/** Returns the values at `x` (days or centimetres, by table), or null outside the table. */
export function findLms(tableName: GrowthTableName, sex: GrowthSex, x: number): Lms | null {
  const { start, step } = encodedTables[tableName][sex];
  // toFixed removes the floating-point error that would put the last row outside the table.
  const position = Number(((x - start) / step).toFixed(6));
  const l = interpolateColumn(getColumn(tableName, sex, 'l'), position);
  const m = interpolateColumn(getColumn(tableName, sex, 'm'), position);
  const s = interpolateColumn(getColumn(tableName, sex, 's'), position);
  return l === null || m === null || s === null ? null : { l, m, s };
}
