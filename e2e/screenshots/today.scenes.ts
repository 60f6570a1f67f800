import { createChw, createOrganization } from '@/dev/api/accounts';
import { API_URL } from '@/e2e/support/addresses';
import { expect } from '@/e2e/support/fixtures';

import { defineScene } from './scene';

defineScene('today', 'chw', async ({ phone, page, t, capture }) => {
  await expect(phone.getText(t('today.suggestions.title'))).toBeVisible();
  await capture('today');
  await capture('today-suggestions', { height: 1750 });

  await phone.goOffline();
  await page
    .getByRole('button', { name: t('tasks.markDone') })
    .first()
    .click();
  await expect(phone.getButton(t('common.undo'))).toBeVisible();
  await capture('today-undo');
});

defineScene('tasks of a CHW', 'chw', async ({ phone, page, t, capture }) => {
  await page.getByRole('button', { name: 'Baraka Otieno' }).first().click();
  await capture('task-detail', { height: 950 });
  await phone.getButton(t('tasks.reschedule')).click();
  await capture('task-reschedule');
  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('tasks.delete')).click();
  await capture('task-delete');
  await phone.getButton(t('common.cancel')).click();
  await phone.getButton(t('common.back')).click();

  await page.getByRole('button', { name: t('tasks.views.upcoming') }).click();
  await capture('tasks-upcoming');
  await page.getByRole('radio', { name: t('tasks.views.finished') }).click();
  await capture('tasks-finished');
  await phone.getButton(t('tasks.new')).click();
  await capture('task-form');
  await page.getByRole('radio', { name: t('tasks.types.other') }).click();
  await phone.getButton(t('common.save')).click();
  await capture('task-form-error');
});

defineScene('tasks of the organization', 'admin', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.more'));
  await page.getByRole('button', { name: t('tasks.title') }).click();
  await capture('tasks-admin');
  await phone.getButton(t('tasks.new')).click();
  await capture('task-form-admin');
});

defineScene('my progress', 'chw', async ({ phone, page, t, capture }) => {
  await phone.openTab(t('navigation.more'));
  await page.getByRole('button', { name: t('progress.title') }).click();
  await capture('progress');
  await page.getByRole('radio', { name: t('common.dayCount', { count: 90 }) }).click();
  await capture('progress-90-days');
});

defineScene('a new CHW', null, async ({ phone, page, t, capture }) => {
  await phone.signIn(await createChw(await createOrganization(API_URL)));
  await capture('today-empty');
  await page.getByRole('button', { name: t('tasks.views.upcoming') }).click();
  await capture('tasks-empty');
  await phone.getButton(t('common.back')).click();
  await phone.openTab(t('navigation.referrals'));
  await capture('referrals-empty');
  await phone.openTab(t('navigation.more'));
  await page.getByRole('button', { name: t('progress.title') }).click();
  await capture('progress-empty');
});
