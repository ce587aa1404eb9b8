import { rmSync } from 'node:fs';
import { SCREENSHOT_DIRECTORY } from './paths';

rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
