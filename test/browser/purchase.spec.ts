import {expect, test} from '../../dev/driver/fixtures';

test('a double tap buys one hall stage, and the balance counts down to what is left', async ({
  preview,
}) => {
  const {app} = preview;
  await preview.startPhone({gold: 500});
  await app.getByRole('tab', {name: 'Keep'}).click();
  await app.getByRole('radio', {name: 'Great Hall'}).click();

  await app.getByRole('button', {name: 'Buy Clear the courtyard'}).dblclick();

  const celebration = app.getByRole('dialog', {name: 'Clear the courtyard'});
  await expect(celebration.getByLabel('Balance: 460 gold')).toHaveText('460');
  await celebration.getByRole('button', {name: 'Done'}).click();
  await expect(app.getByText('1 of 10 restored', {exact: true})).toBeVisible();
});
