import { fileURLToPath } from 'node:url';

// This file and the production bundles in dist/ are all one level below the package root.
export const FONTS_DIRECTORY = fileURLToPath(new URL('../fonts', import.meta.url));
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const STATIC_DIRECTORY = fileURLToPath(new URL('../static', import.meta.url));
export const PDF_THREAD_PATH = fileURLToPath(new URL('../dist/pdfThread.js', import.meta.url));
