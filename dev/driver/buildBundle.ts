import {request, type FullConfig} from '@playwright/test';

/** Has Metro build the bundle before any test's timeout starts, and reports a build error once. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const baseURL = config.projects[0]?.use.baseURL;
  const context = await request.newContext({baseURL, timeout: 0});
  const response = await context.get('/dev/index.bundle?platform=web');
  if (!response.ok()) {
    const {message} = await response.json();
    throw new Error(`The preview bundle failed to build: ${message}`);
  }
  await context.dispose();
}
