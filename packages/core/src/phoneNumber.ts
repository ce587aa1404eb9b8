/** Drops the punctuation and any extension, whose digits would otherwise become part of the number. */
export function getDialableNumber(phone: string): string {
  return phone.replace(/[a-z].*$/i, '').replace(/[^\d+]/g, '');
}
