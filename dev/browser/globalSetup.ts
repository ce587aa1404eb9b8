import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { createServerProxy, PREVIEW_CONFIG_FILE } from '../preview/viteOptions';
import { startServerProcess } from '../server/startServerProcess';

/** Serves a build of the preview in front of a seeded dev server, and returns the teardown. */
export default async function startPreview(): Promise<() => Promise<void>> {
  const outDir = await mkdtemp(join(tmpdir(), 'patiowright-preview-'));
  const viteConfig = { configFile: PREVIEW_CONFIG_FILE, logLevel: 'error', build: { outDir } } as const;

  await build(viteConfig);
  const server = await startServerProcess({ isSeeded: true });
  const previewServer = await preview({
    ...viteConfig,
    preview: { host: '127.0.0.1', port: 0, proxy: createServerProxy(server.baseUrl) },
  });
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return async () => {
    await previewServer.close();
    await server.stop();
    await rm(outDir, { recursive: true });
  };
}
