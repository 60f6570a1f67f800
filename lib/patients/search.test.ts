import type { Database } from '@/lib/db/database';
import { patients } from '@/lib/db/schema';
import { buildPatient } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { buildPatientSearchCondition } from './search';

const GIVEN_NAMES = [
  'Ọláyínká',
  'Émile'.normalize('NFD'),
  'Ɗanjuma',
  'Ɔpoku',
  'አበበ',
  "N'Golo",
  'Marie-Claire',
];

let database: Database;

beforeAll(async () => {
  ({ database } = await createTestWorkspace());
  const patient = GIVEN_NAMES.map((givenName, index) =>
    buildPatient({ givenName, familyName: 'Bello', shortCode: `PT-000${42 + index}` }),
  );
  await seedDatabase(database, { patient });
});

async function searchGivenNames(query: string) {
  const rows = await database.select().from(patients).where(buildPatientSearchCondition(query));
  return rows.map((row) => row.givenName.normalize('NFC'));
}

describe('patient search', () => {
  it.each([
    ['olayinka', 'Ọláyínká'],
    ['Ọláyínká'.normalize('NFD'), 'Ọláyínká'],
    ['yinka', 'Ọláyínká'],
    ['emile', 'Émile'],
    ['ÉMILE', 'Émile'],
    ['danjuma', 'Ɗanjuma'],
    ['opoku', 'Ɔpoku'],
    ['አበ', 'አበበ'],
    ['n’golo', "N'Golo"],
    ['marie claire', 'Marie-Claire'],
    ['bello emile', 'Émile'],
    [' emile\u00a0bello ', 'Émile'],
    ['42', 'Ọláyínká'],
    ['pt-42', 'Ọláyínká'],
    ['PT-00042', 'Ọláyínká'],
    ['pt42', 'Ọláyínká'],
    ['bello 43', 'Émile'],
  ])('finds by "%s" only %s', async (query, expected) => {
    expect(await searchGivenNames(query)).toEqual([expected]);
  });

  it.each(['%', '_', '4', 'emile 42', '9'.repeat(400)])('finds nobody by "%s"', async (query) => {
    expect(await searchGivenNames(query)).toEqual([]);
  });

  it('finds everybody by a blank query', async () => {
    expect(await searchGivenNames('  ')).toHaveLength(GIVEN_NAMES.length);
  });
});
