import { sql } from 'drizzle-orm';

import { patients } from '@/lib/db/schema';

/** `getFullName` as a column. Null where a left join finds no patient. */
export const patientNameColumn = sql<string | null>`${patients.givenName} || ' ' || ${patients.familyName}`;

/** `getAge(patient).birthDate` as a column. */
export const birthDateColumn = sql<string>`coalesce(${patients.dob}, date(${patients.ageEstimatedOn}, -${patients.estimatedAgeYears} || ' years'))`;
