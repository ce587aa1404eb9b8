import { defineConfig } from 'vite';
import createPreviewConfig from '../../../../dev/preview/vite.config.mts';

export default defineConfig(environment => ({
  ...createPreviewConfig(environment),
  root: import.meta.dirname,
  logLevel: 'error',
  build: { minify: false, reportCompressedSize: false, rolldownOptions: { shimMissingExports: true } },
  preview: { host: '127.0.0.1', port: 0 },
}));
