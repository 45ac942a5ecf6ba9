import type {PreviewDriver} from '../../dev/driver/PreviewDriver';
import {expect, test} from '../../dev/driver/fixtures';

async function grantPermission(
  {app, screen}: PreviewDriver,
  switchName: string,
) {
  await app.getByRole('button', {name: 'Open settings'}).click();
  await screen.getByRole('switch', {name: switchName}).click();
  await screen.getByRole('button', {name: 'Navigate up'}).click();
  await app.getByRole('button', {name: 'Continue'}).click();
}

async function openClips({page, screen}: PreviewDriver) {
  await page.getByRole('button', {name: 'System home'}).click();
  await screen.getByRole('button', {name: 'Clips'}).click();
}

function evaluateExpression(expression: string) {
  return expression
    .split('+')
    .map(term =>
      term.split('×').reduce((product, factor) => product * Number(factor), 1),
    )
    .reduce((sum, term) => sum + term);
}

test('goes from a fresh install to a locked app', async ({preview}) => {
  const {app, overlay} = preview;

  await test.step('finish onboarding', async () => {
    await app.getByRole('button', {name: 'Begin'}).click();
    await grantPermission(preview, 'Permit usage access');
    await grantPermission(preview, 'Allow display over other apps');
  });

  await test.step('add an app', async () => {
    await app.getByRole('button', {name: 'Add apps'}).click();
    await app.getByRole('checkbox', {name: 'Clips'}).click();
    await app.getByRole('button', {name: 'Add 1 app'}).click();
  });

  await test.step('set a sitting limit', async () => {
    await app.getByRole('button', {name: 'Set limits myself'}).click();
    await app.getByRole('switch', {name: 'Sitting limit'}).click();
    await app.getByLabel('Sitting limit in minutes').fill('1');
    await app.getByRole('checkbox', {name: 'Riddle'}).click();
    await app.getByRole('checkbox', {name: 'Memory'}).click();
    await app.getByRole('button', {name: 'Save'}).click();
    await expect(app.getByText('Rules saved')).toBeVisible();
  });

  await test.step('use the app up to its limit', async () => {
    await openClips(preview);
    await preview.advanceTime(65_000);
    await expect(overlay.getByText('1 min sitting limit')).toBeVisible();
  });

  await test.step('solve the quest', async () => {
    await overlay.getByRole('button', {name: 'Accept the quest'}).click();
    const expression = await overlay
      .getByText(/^\d+ [+×] \d+ \+ \d+$/)
      .innerText();
    for (const digit of String(evaluateExpression(expression))) {
      await overlay.getByRole('button', {name: digit}).click();
    }
    await overlay.getByRole('button', {name: 'Answer'}).click();
  });

  await test.step('choose the lock duration', async () => {
    await overlay.getByRole('radio', {name: '30 min'}).click();
    await overlay.getByRole('button', {name: 'Lock until 14:36'}).click();
    await expect(overlay.getByRole('timer', {name: '30:00'})).toBeVisible();
  });

  await test.step('find the app locked', async () => {
    await openClips(preview);
    await preview.advanceTime(60_000);
    await expect(overlay.getByRole('timer', {name: '29:00'})).toBeVisible();
    await expect(overlay.getByText('Locked until 14:36')).toBeVisible();
  });
});
