import {catalogueTest, expect} from '../../dev/driver/fixtures';
import {
  loadCatalogue,
  THEME_VARIANTS,
  visitVariants,
} from '../../dev/screenshots/catalogue';
import {
  findContrastViolations,
  findStructureViolations,
} from './findViolations';

for (const state of loadCatalogue()) {
  catalogueTest(`${state.name} meets WCAG AA`, async ({preview}) => {
    const {page} = preview;
    await visitVariants(preview, state, THEME_VARIANTS, async ({name}) => {
      expect.soft(await findContrastViolations(page), name).toEqual([]);
      // The theme changes nothing but colours.
      if (name === 'light') {
        expect.soft(await findStructureViolations(page)).toEqual([]);
      }
    });
  });
}

catalogueTest('the contrast check reports faint text', async ({preview}) => {
  await preview.startPhone();
  const label = preview.app.getByRole('tab').getByText('Keep');
  await label.evaluate(element => (element.style.opacity = '0.2'));

  const violations = await findContrastViolations(preview.page);

  expect(violations).toContainEqual(expect.stringContaining('>Keep<'));
});

catalogueTest(
  'the structure check reports a tab with no tab list',
  async ({preview}) => {
    await preview.startPhone();
    const tabList = preview.app.getByRole('tablist');
    await tabList.evaluate(element => element.removeAttribute('role'));

    const violations = await findStructureViolations(preview.page);

    expect(violations).toContainEqual(
      expect.stringContaining('aria-required-parent'),
    );
  },
);
