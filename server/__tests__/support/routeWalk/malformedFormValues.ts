/** No field of a URL-encoded or multipart form accepts these. Each element is one occurrence of the field. */
export const MALFORMED_FORM_VALUES = {
  repeatedField: ['1', '2'],
  nulCharacter: ['a\0b'],
  hugeNumber: ['9'.repeat(6000)],
};
