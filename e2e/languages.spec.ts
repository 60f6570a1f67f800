import { LANGUAGE_NAMES } from '@/lib/i18n/languages';

import { expect, test } from './support/fixtures';
import { openFromMore } from './support/navigation';
import { createTranslator } from './support/translate';

const english = createTranslator('en');

test('Acceptance check 1: first launch in French', async ({ openPhone }) => {
  const french = createTranslator('fr');
  // A missing translation falls back to English, which the assertions below would accept.
  for (const key of ['auth.welcome', 'auth.signIn', 'auth.password'] as const) {
    expect(french(key)).not.toBe(english(key));
  }

  const phone = await openPhone({ locale: 'fr-SN' });

  await expect(phone.getText(french('auth.welcome'))).toBeVisible();
  await phone.getButton(french('common.continue')).click();
  await expect(phone.getButton(french('auth.signIn'))).toBeVisible();
  await expect(phone.getField(french('auth.password'))).toBeVisible();
});

test('Acceptance check 2: unsupported locale', async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'de-DE' });

  await expect(phone.getText(english('auth.welcome'))).toBeVisible();
  await phone.getButton(english('common.continue')).click();
  await expect(phone.getButton(english('auth.signIn'))).toBeVisible();
});

test('Acceptance check 10: language switch', async ({ chw, openSignedInPhone }) => {
  const swahili = createTranslator('sw');
  for (const key of ['settings.signOut', 'navigation.today', 'today.empty'] as const) {
    expect(swahili(key)).not.toBe(english(key));
  }
  const phone = await openSignedInPhone(chw);

  await openFromMore(phone, english('settings.language'));
  await phone.chooseOption(LANGUAGE_NAMES.sw);

  await expect(phone.getButton(swahili('settings.signOut'))).toBeVisible();
  await phone.openTab(swahili('navigation.today'));
  await expect(phone.getText(swahili('today.empty'))).toBeVisible();
  await phone.restart();
  await expect(phone.getText(swahili('today.empty'))).toBeVisible();
});
