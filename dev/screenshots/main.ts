import {spawnSync} from 'node:child_process';

// Usage: npm run screenshots [-- FILTER [PLAYWRIGHT_OPTION...]]. FILTER is a regular expression.
const [filter = '.', ...playwrightOptions] = process.argv.slice(2);

const {status} = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots',
    `--grep=${filter}`,
    ...playwrightOptions,
  ],
  {stdio: 'inherit'},
);
process.exit(status ?? 1);
