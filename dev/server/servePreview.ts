import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { createServerProxy, PREVIEW_CONFIG_FILE } from '../preview/viteOptions';

type PreviewServer = { origin: string; stop: () => Promise<void> };

/** Serves a production build of the preview on a free loopback port, in front of the API at `serverUrl`. */
export async function servePreview(serverUrl: string): Promise<PreviewServer> {
  const outDir = await mkdtemp(join(tmpdir(), 'patiowright-preview-'));
  const viteConfig = { configFile: PREVIEW_CONFIG_FILE, logLevel: 'error', build: { outDir } } as const;
  await build(viteConfig);
  const server = await preview({
    ...viteConfig,
    preview: { host: '127.0.0.1', port: 0, proxy: createServerProxy(serverUrl) },
  });

  async function stop(): Promise<void> {
    await server.close();
    await rm(outDir, { recursive: true });
  }

  return { origin: new URL(server.resolvedUrls?.local[0] ?? '').origin, stop };
}
