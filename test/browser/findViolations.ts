import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTRAST_RULE = 'color-contrast';

// Android scrolls a ScrollView by swipe or TalkBack gesture, with no tab stop.
const BROWSER_ONLY_RULE = 'scrollable-region-focusable';

const TRANSPARENT_VIEW_STYLE = `
  [data-paints='false'] {visibility: hidden}
  [data-paints='true'] {visibility: visible}`;

function createAxe(page: Page): AxeBuilder {
  // Legacy mode opens no second page, which only a page with frames needs.
  return new AxeBuilder({page})
    .include('.activity')
    .options({resultTypes: ['violations']})
    .setLegacyMode();
}

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  const {violations, incomplete} = await axe.analyze();
  const crashedRule = incomplete.find(result => result.error);
  if (crashedRule) {
    throw new Error(`axe could not run the rule ${crashedRule.id}`);
  }
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Runs in the page. Marks whether each visible element draws anything itself. */
function markPaintingElements(): void {
  for (const element of document.querySelectorAll('.activity:not([inert]) *')) {
    const {backgroundColor, backgroundImage, overflow} =
      getComputedStyle(element);
    const isTransparentView =
      element instanceof HTMLDivElement &&
      // axe throws for text inside a hidden scroll container.
      !/auto|scroll/.test(overflow) &&
      backgroundColor === 'rgba(0, 0, 0, 0)' &&
      backgroundImage === 'none' &&
      !Array.from(element.childNodes).some(node => node instanceof Text);
    element.setAttribute('data-paints', String(!isTransparentView));
  }
}

/** Checks roles, labels, states and target sizes. */
export function findStructureViolations(page: Page): Promise<string[]> {
  return listViolations(
    createAxe(page)
      .withTags(WCAG_AA_TAGS)
      .disableRules([CONTRAST_RULE, BROWSER_ONLY_RULE]),
  );
}

/**
 * axe skips text that any element overlaps, and Paper's transparent portal views overlap the whole
 * screen, so those are hidden meanwhile. It still cannot judge text over an illustration.
 */
export async function findContrastViolations(page: Page): Promise<string[]> {
  await page.evaluate(markPaintingElements);
  const styleTag = await page.addStyleTag({content: TRANSPARENT_VIEW_STYLE});
  const violations = await listViolations(
    createAxe(page).withRules(CONTRAST_RULE),
  );
  await styleTag.evaluate((element: Element) => element.remove());
  return violations;
}
