import type {Locator} from '@playwright/test';
import type {PreviewDriver} from '../../dev/driver/PreviewDriver';
import {expect, test} from '../../dev/driver/fixtures';

const watchedApps = {'com.example.clips': {dailyCapMin: 30}};

test.use({viewport: {width: 390, height: 844}});

/** Taps the same point twice, with no check of what is under it the second time. */
async function doubleTap(preview: PreviewDriver, button: Locator) {
  await button.hover();
  await preview.page.mouse.down();
  await Promise.all([
    preview.page.mouse.up(),
    preview.page.mouse.down(),
    preview.page.mouse.up(),
  ]);
  await preview.waitUntilIdle();
}

test('a double tap that closes a sheet does not press the button under it', async ({
  preview,
}) => {
  const {app} = preview;
  await preview.startPhone({watchedApps});
  await app.getByRole('button', {name: 'Clips'}).click();
  await app.getByRole('button', {name: 'Add curfew'}).click();

  await doubleTap(preview, app.getByRole('button', {name: 'Done'}));

  await expect(app.getByRole('button', {name: 'Save'})).toBeEnabled();
});

test('a sheet keeps its button on screen after a rotation that makes it fill the window', async ({
  preview,
}) => {
  const {app, page} = preview;
  await preview.startPhone({watchedApps});
  await preview.runInPage(({setDisplay}) => setDisplay({fontScale: 1.2}));
  await app.getByRole('button', {name: 'Lock now'}).click();
  await preview.waitUntilIdle();

  await page.setViewportSize({width: 640, height: 320});

  await expect(app.getByRole('button', {name: 'Lock 1 app'})).toBeInViewport({
    ratio: 1,
  });
});
