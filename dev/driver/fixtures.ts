import {test as baseTest, expect} from '@playwright/test';
import {PreviewDriver} from './PreviewDriver';

export {expect};

/** A test on a page of its own. A console error, a warning or a page error fails it. */
export const test = baseTest.extend<{preview: PreviewDriver}>({
  preview: [
    async ({page}, runTest) => {
      const preview = await PreviewDriver.openPreview(page);
      await runTest(preview);
      expect(preview.takeConsoleProblems()).toEqual([]);
    },
    {auto: true},
  ],
});

// Reanimated announces the setting that these tests turn on.
const REDUCED_MOTION_NOTICE = 'Reduced motion setting is enabled';

/** The same for the many catalogue states: a worker loads one page, with animations removed. */
export const catalogueTest = baseTest.extend<
  {preview: PreviewDriver},
  {workerPreview: PreviewDriver}
>({
  workerPreview: [
    async ({browser}, runTests, {project}) => {
      const context = await browser.newContext({
        baseURL: project.use.baseURL,
        deviceScaleFactor: project.use.deviceScaleFactor,
        reducedMotion: 'reduce',
      });
      context.setDefaultTimeout(project.use.actionTimeout ?? 0);
      await runTests(await PreviewDriver.openPreview(await context.newPage()));
      await context.close();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  preview: async ({workerPreview}, runTest) => {
    await runTest(workerPreview);
    const problems = workerPreview
      .takeConsoleProblems()
      .filter(problem => !problem.includes(REDUCED_MOTION_NOTICE));
    expect(problems).toEqual([]);
  },
});
