import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {loadConfig, runServer} from 'metro';
import {serveStaticFile} from './staticFiles';

const HOST = '127.0.0.1';

/** Named as on Metro's command line. */
interface ServerOptions {
  /** "0" selects a free port. */
  port: string;
  'max-workers'?: string;
  'reset-cache'?: boolean;
}

/**
 * Serves the preview and returns its URL. It runs Metro through its own API, because
 * `react-native start` would also download React Native DevTools and check the registry for updates.
 */
export async function startServer(options: ServerOptions): Promise<string> {
  const config = await loadConfig({
    ...options,
    config: path.join(__dirname, '../metro.config.js'),
  });
  const {httpServer} = await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [serveStaticFile],
    waitForBundler: true,
  });
  const {port} = httpServer.address() as AddressInfo;
  return `http://${HOST}:${port}/`;
}
