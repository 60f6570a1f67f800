import { expect } from '@/e2e/support/fixtures';

import { defineScene } from './scene';

defineScene('first launch', null, async ({ phone, t, capture }) => {
  await expect(phone.getButton(t('common.continue'))).toBeVisible();
  await capture('welcome');
});

defineScene('CHW home', 'chw', ({ capture }) => capture('home-chw'));

defineScene('admin home', 'admin', ({ capture }) => capture('home-admin'));
