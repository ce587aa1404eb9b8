import { servePreview } from '../server/servePreview';
import { startServerProcess } from '../server/startServerProcess';

/** Serves a build of the preview in front of a seeded dev server, and returns the teardown. */
export default async function startPreview(): Promise<() => Promise<void>> {
  const server = await startServerProcess({ isSeeded: true });
  try {
    const preview = await servePreview(server.baseUrl);
    process.env.PREVIEW_URL = preview.origin;
    return () => preview.stop().finally(server.stop);
  } catch (error) {
    await server.stop();
    throw error;
  }
}
