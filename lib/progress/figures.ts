import type { components } from '@/lib/api/schema.generated';

export type Figures = components['schemas']['Figures'];
export type DayFigures = components['schemas']['DayFigures'];

export const RANGE_DAY_COUNTS = [7, 30, 90] as const;
export type RangeDays = (typeof RANGE_DAY_COUNTS)[number];

export function hasActivity(figures: Figures): boolean {
  const { patientsRegistered, screeningsDone, referralsOpened, tasksDue } = figures;
  return patientsRegistered + screeningsDone + referralsOpened + tasksDue > 0;
}
