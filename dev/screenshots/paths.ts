import { join } from 'node:path';

export const SCREENSHOT_DIRECTORY = join(__dirname, '../../build/screenshots');
export const CONTACT_SHEET_DIRECTORY = join(SCREENSHOT_DIRECTORY, 'contact-sheets');
