import {expect, test} from '../../dev/driver/fixtures';

// The preview has no keyboard. This is the part of a landscape window that one leaves free, plus the bottom inset.
const ABOVE_KEYBOARD = {width: 844, height: 190};

test.use({viewport: {width: 844, height: 390}});

test('the erase dialog shows its whole field above a keyboard', async ({
  preview,
}) => {
  const {app, page} = preview;
  await preview.startPhone({});
  await app.getByRole('tab', {name: 'Settings'}).click();
  await app.getByRole('button', {name: 'Erase all data'}).click();
  const field = app.getByLabel('Type ERASE to confirm');

  await page.setViewportSize(ABOVE_KEYBOARD);
  await preview.waitUntilIdle();
  await field.scrollIntoViewIfNeeded();

  await expect(field).toBeInViewport({ratio: 0.99});
});

test('a riddle shows its field and its button above a keyboard', async ({
  preview,
}) => {
  const {overlay, page} = preview;
  await preview.startPhone({
    watchedApps: {
      'com.example.clips': {sittingLimitMin: 1, questTypes: ['riddle']},
    },
  });
  await preview.spendTimeInApp('com.example.clips', 65_000);
  await overlay.getByRole('button', {name: 'Accept the quest'}).click();

  await page.setViewportSize(ABOVE_KEYBOARD);

  await expect(overlay.getByLabel('Your answer')).toBeInViewport({ratio: 0.99});
  await expect(overlay.getByRole('button', {name: 'Answer'})).toBeInViewport({
    ratio: 0.99,
  });
});
