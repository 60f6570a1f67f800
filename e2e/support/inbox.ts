import { INBOX_URL } from './addresses';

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
