import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {catalogueTest, expect} from '../../dev/driver/fixtures';
import {
  loadCatalogue,
  THEME_VARIANTS,
  visitVariants,
} from '../../dev/screenshots/catalogue';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Android scrolls a ScrollView by swipe or TalkBack gesture, with no tab stop.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .include('.activity')
    .options({resultTypes: ['violations']})
    .withTags(WCAG_AA_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The page has no frames, so axe needs no second page to merge results in.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

for (const state of loadCatalogue()) {
  catalogueTest(`${state.name} meets WCAG AA`, async ({preview}) => {
    await visitVariants(preview, state, THEME_VARIANTS, async variant => {
      expect.soft(await findViolations(preview.page), variant.name).toEqual([]);
    });
  });
}
