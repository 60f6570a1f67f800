import type { Phone } from './Phone';

/** Searches the patient list on screen, and opens the patient. */
export async function openPatient(phone: Phone, name: string): Promise<void> {
  await phone.getField(phone.t('patients.search')).fill(name);
  await phone.page.getByRole('button', { name }).first().click();
}
