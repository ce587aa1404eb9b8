const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_JSON_BODY_BYTES = 256 * KILOBYTE;
export const MAX_IMAGE_BYTES = 25 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const MAX_AUDIO_BYTES = 10 * MEGABYTE;

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_ASK_TEXT_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 40;
