import path from 'node:path';
import {parseArgs} from 'node:util';
import {loadConfig, runServer} from 'metro';
import {serveStaticFile} from './staticFiles';

const HOST = '127.0.0.1';

/**
 * Runs Metro through its own API. `react-native start` would also download React Native DevTools
 * and check the registry for updates.
 */
async function startServer(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '8193'},
      'max-workers': {type: 'string'},
      'reset-cache': {type: 'boolean'},
    },
  });
  const config = await loadConfig({
    ...values,
    config: path.join(__dirname, '../metro.config.js'),
  });
  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [serveStaticFile],
    waitForBundler: true,
  });
  console.log(`Blocker Quests preview: http://${HOST}:${config.server.port}/`);
}

startServer().catch((error: Error) => {
  console.error(`Could not start the preview: ${error.message}`);
  process.exit(1);
});
