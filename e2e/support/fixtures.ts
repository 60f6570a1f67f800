import { test as base } from '@playwright/test';

import { createChw, createOrganization, type Account } from '@/dev/api/accounts';

import { API_URL } from './addresses';
import { Phone, type PhoneOptions } from './Phone';

export { expect } from '@playwright/test';

interface Fixtures {
  /** The admin of an organization that exists only for this test. */
  admin: Account;
  /** A CHW in the organization of `admin`. */
  chw: Account;
  /** Opens a fresh install. Each call is another phone, with its own storage and network. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Opens a fresh install, signs in and waits for the first download. */
  openSignedInPhone: (account: Account, options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  admin: async ({}, provide) => provide(await createOrganization(API_URL)),

  chw: async ({ admin }, provide) => provide(await createChw(admin)),

  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await Phone.open(browser, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },

  openSignedInPhone: ({ openPhone }, provide) =>
    provide(async (account, options) => {
      const phone = await openPhone(options);
      await phone.signIn(account);
      return phone;
    }),
});
