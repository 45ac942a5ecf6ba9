import {expect, test} from '../../dev/driver/fixtures';

test.use({viewport: {width: 1440, height: 960}});

test('opens on a fresh install with the app in front', async ({preview}) => {
  const settings = await preview.runInPage(
    ({harness}) => harness.app.store.getState().settings,
  );

  expect(settings.onboardingDone).toBe(false);
  await expect(preview.app).toBeVisible();
});

test('hides the app from role queries while another app is in front', async ({
  page,
  preview,
}) => {
  await preview.startPhone();

  await page.getByRole('button', {name: 'System home'}).click();
  await page.getByRole('button', {name: 'Clips'}).click();

  await expect(page.getByRole('heading', {name: 'Clips'})).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('keeps the selected tab while the app is in the background', async ({
  page,
  preview,
}) => {
  await preview.startPhone();
  await page.getByRole('tab', {name: 'Keep'}).click();

  await page.getByRole('button', {name: 'System home'}).click();
  await page.getByRole('button', {name: 'Blocker Quests'}).click();

  await expect(page.getByRole('tab', {selected: true})).toContainText('Keep');
});

test('recreates the app after its process is killed', async ({
  page,
  preview,
}) => {
  await preview.startPhone();
  await page.getByRole('tab', {name: 'Keep'}).click();

  await page.getByRole('button', {name: 'Kill process'}).click();
  await page.getByRole('button', {name: 'Blocker Quests'}).click();

  await expect(page.getByRole('tab', {selected: true})).toContainText('Apps');
});

test('loads the demo data from the panel', async ({page, preview}) => {
  await page.getByRole('button', {name: 'Load demo data'}).click();
  await page.getByRole('tab', {name: 'Apps'}).waitFor();

  const state = await preview.runInPage(({harness}) =>
    harness.app.store.getState(),
  );

  expect(Object.keys(state.watchedApps)).toHaveLength(4);
  expect(state.pendingChanges).toHaveLength(2);
  expect(state.questAttempts).toHaveLength(16);
  expect(state.inventory.ownedItemIds).toHaveLength(10);
});

test('enlarges the text when the text size is raised', async ({
  page,
  preview,
}) => {
  await preview.startPhone();
  const label = preview.app.getByRole('tab').getByText('Keep');
  const readFontSize = () =>
    label.evaluate(element => parseFloat(getComputedStyle(element).fontSize));
  const initialFontSize = await readFontSize();

  await page.getByRole('button', {name: '200%'}).click();

  await expect.poll(readFontSize).toBeGreaterThan(initialFontSize);
});

test('folds the panel away in a phone-sized window', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({width: 360, height: 740});

  await expect(page.getByRole('complementary')).toBeHidden();
  expect(await preview.app.boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 360,
    height: 740,
  });
});
