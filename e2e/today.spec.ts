import { createFacility, pushRecords } from '@/dev/api/records';
import { buildPatient, buildTask } from '@/test/factories';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function dragTask({ page }: Phone, title: string, distance: number) {
  const row = page.getByRole('button', { name: title }).first();
  await row.hover({ position: { x: 20, y: 20 } });
  const box = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box!.x + 20 + distance, box!.y + 20, { steps: 10 });
  await page.mouse.up();
}

test('a swipe to the right marks a task done', async ({ chw, openPhone }) => {
  await pushRecords(chw, { task: [buildTask({ title: 'Collect tapes', assigneeId: chw.session.user.id })] });
  const phone = await openPhone();
  await phone.signIn(chw);
  await dragTask(phone, 'Collect tapes', 200);
  await expect(phone.getText(phone.t('today.allDone'))).toBeVisible();
});

test('Undo after a swipe makes the task pending again', async ({ chw, openPhone }) => {
  await pushRecords(chw, { task: [buildTask({ title: 'Collect tapes', assigneeId: chw.userId })] });
  const phone = await openPhone();
  await phone.signIn(chw);
  await dragTask(phone, 'Collect tapes', 200);

  await phone.getButton(phone.t('common.undo')).click();

  await expect(phone.getText(phone.t('today.progress', { part: 0, total: 1 }))).toBeVisible();
  await expect(phone.getText('Collect tapes')).toBeVisible();
});

test('urgent referrals at 00:30 and 17:30 in Nairobi fall due together, two days later', async ({
  admin,
  chw,
  openPhone,
}) => {
  const patient = buildPatient({ shortCode: null, version: 0, assignedChwId: chw.session.user.id });
  await createFacility(admin);
  await pushRecords(chw, { patient: [patient] });
  const phone = await openPhone({ timeZone: 'Africa/Nairobi' });
  const { page, t } = phone;
  await phone.signIn(chw);
  await phone.goOffline();

  async function setNairobiTime(time: string) {
    await page.clock.setSystemTime(`${new Date().getFullYear() + 1}-01-${time}+03:00`);
    // The app reads the date again when it returns to the foreground.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  await phone.openTab(t('navigation.referrals'));
  for (const time of ['12T00:30', '12T17:30']) {
    await setNairobiTime(time);
    await phone.getButton(t('referrals.new')).click();
    await page.getByRole('button', { name: patient.familyName }).click();
    await page.getByRole('radio', { name: t('common.urgency.urgent') }).click();
    await phone.getField(t('referrals.reason')).fill('Chest pain');
    await phone.getButton(t('referrals.create')).click();
    await expect(phone.getText(t('tasks.dueOn', { date: '14 January' }))).toBeVisible();
    await phone.getButton(t('common.back')).click();
  }

  await phone.openTab(t('navigation.today'));
  await setNairobiTime('14T00:00');
  await expect(phone.getText(t('tasks.dueToday'))).toHaveCount(2);
  await setNairobiTime('15T00:00');
  await expect(phone.getText(t('tasks.daysLate', { count: 1 }))).toHaveCount(2);
});
