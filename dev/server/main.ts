import {parseArgs} from 'node:util';
import {startServer} from './startServer';

async function runCommand(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '8193'},
      'max-workers': {type: 'string'},
      'reset-cache': {type: 'boolean'},
    },
  });
  console.log(`Blocker Quests preview: ${await startServer(values)}`);
}

function describeError(error: NodeJS.ErrnoException & {port?: number}): string {
  return error.code === 'EADDRINUSE'
    ? `port ${error.port} is in use. Stop the process that listens on it, or choose another with "npm run dev -- --port N".`
    : error.message;
}

runCommand().catch(error => {
  console.error(`Could not start the preview: ${describeError(error)}`);
  process.exit(1);
});
