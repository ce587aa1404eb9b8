import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { preview } from 'vite';
import { createServerProxy, PREVIEW_CONFIG_FILE } from '../preview/viteOptions';

type PreviewServer = { origin: string; stop: () => Promise<void> };

/** Serves a production build of the preview on a free loopback port, in front of the API at `serverUrl`. */
export async function servePreview(serverUrl: string): Promise<PreviewServer> {
  const outDir = await mkdtemp(join(tmpdir(), 'patiowright-preview-'));
  // The build has its own process, because tsx corrupts a helper function whose source Vite copies into the bundle.
  const buildFlags = ['--config', PREVIEW_CONFIG_FILE, '--outDir', outDir, '--logLevel', 'error'];
  execFileSync('npx', ['vite', 'build', ...buildFlags], { stdio: 'inherit' });
  const server = await preview({
    configFile: PREVIEW_CONFIG_FILE,
    logLevel: 'error',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: createServerProxy(serverUrl) },
  });

  async function stop(): Promise<void> {
    await server.close();
    await rm(outDir, { recursive: true });
  }

  return { origin: new URL(server.resolvedUrls?.local[0] ?? '').origin, stop };
}
