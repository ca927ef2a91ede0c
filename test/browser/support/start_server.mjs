import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

/** Serves the preview on a free loopback port, as `npm run dev` does. */
export default async function startServer() {
  // Jest sets 'test', which would put Reanimated in its Jest mode in the page.
  process.env.NODE_ENV = 'development';
  const configUrl = new URL('../../../dev/vite.config.mjs', import.meta.url);
  const server = await createServer({
    configFile: fileURLToPath(configUrl),
    logLevel: 'warn',
    // A dependency missing from a stale cache would reload a page under test.
    cacheDir: '../node_modules/.vite/test',
    optimizeDeps: {force: true},
    // So would an edit. Vite drops `watch: null` when it merges the config file.
    server: {port: 0, watch: {ignored: ['**']}},
  });
  await server.listen();
  globalThis.previewServer = server;
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
}
