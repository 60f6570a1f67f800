import { expect } from '@playwright/test';

import { INBOX_URL } from './addresses';

/** An invite or reset code that stands alone on its line. */
export const CODE_PATTERN = /^[A-Z0-9]{4}(-[A-Z0-9]{4})+$/;

export interface Mail {
  subject: string;
  text: string;
  to: { address: string }[];
}

/** Returns the mail that the SMTP sink has received for `email` so far. Use it with `expect.poll`. */
export async function listMail(email: string): Promise<Mail[]> {
  const response = await fetch(`${INBOX_URL}/api/email`);
  const messages = (await response.json()) as Mail[];
  return messages.filter((message) => message.to.some((recipient) => recipient.address === email));
}

/** Waits for a mail to `email` with a `hodi://<route>` link, and returns the link and the code in its text. */
export async function waitForCodeMail(
  email: string,
  route: 'invite' | 'reset-password',
): Promise<{ link: string; code: string }> {
  const linkPattern = new RegExp(`hodi://${route}\\S+`);
  const findText = async () => (await listMail(email)).find(({ text }) => linkPattern.test(text))?.text ?? '';
  await expect.poll(findText).toMatch(linkPattern);
  const text = await findText();
  return { link: linkPattern.exec(text)![0], code: new RegExp(CODE_PATTERN, 'm').exec(text)![0] };
}
