/** Includes the direction marks that a number copied from a contacts app carries. */
const SEPARATORS = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PATTERN = /^\+?\d{7,15}$/;
const GROUP_BOUNDARY = /(?=(?:\d{3}){1,3}$)/;
const PREFIX_LENGTH = 3;

/** Removes spaces, dashes, dots and brackets. */
export function normalizePhone(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '');
}

export function isValidPhone(normalizedPhone: string): boolean {
  return PHONE_PATTERN.test(normalizedPhone);
}

/** Groups the last digits in threes: "+254 700 000 042", "0700 000 042". */
export function formatPhone(phone: string): string {
  return phone.slice(0, PREFIX_LENGTH) + phone.slice(PREFIX_LENGTH).split(GROUP_BOUNDARY).join(' ');
}
