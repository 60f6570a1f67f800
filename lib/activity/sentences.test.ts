import { createI18n } from '@/lib/i18n/createI18n';
import { buildActivityEntry } from '@/test/adminResponses';

import { describeActivity } from './sentences';

const { t } = createI18n('en');

test.each([
  [{}, 'Grace Wanjiru registered Amina Okoro'],
  [
    { entityType: 'referral', action: 'status_changed', status: 'completed' },
    'Grace Wanjiru completed the referral of Amina Okoro',
  ],
  [{ entityType: 'export', action: 'exported', status: 'screenings' }, 'Grace Wanjiru exported screenings'],
  [{ subjectName: null }, 'Grace Wanjiru registered (deleted)'],
  [{ action: 'status_changed', status: 'merged' }, 'Grace Wanjiru changed a record'],
  [{ subjectName: '$t(common.save) {{user}}' }, 'Grace Wanjiru registered $t(common.save) {{user}}'],
] as const)('the entry %j reads "%s"', (overrides, expected) => {
  expect(describeActivity(t, buildActivityEntry(overrides))).toBe(expected);
});
