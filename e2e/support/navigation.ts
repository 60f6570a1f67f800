import type { Phone } from './Phone';

/** Opens the row of the More tab whose text contains `label`. */
export async function openFromMore(phone: Phone, label: string): Promise<void> {
  await phone.openTab(phone.t('navigation.more'));
  await phone.getRow(label).click();
}

/** Opens a user's screen from an admin's CHWs tab. */
export async function openChw(phone: Phone, fullName: string): Promise<void> {
  await phone.openTab(phone.t('navigation.chws'));
  await phone.getRow(fullName).click();
}
