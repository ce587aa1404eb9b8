export default async function stopAppTestServer() {
  await globalThis.appTestServer.stop();
}
