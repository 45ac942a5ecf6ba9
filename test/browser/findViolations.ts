import type {Page} from '@playwright/test';
import axe, {type RunOptions} from 'axe-core';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTRAST_RULE = 'color-contrast';

// Android scrolls a ScrollView by swipe or TalkBack gesture, with no tab stop.
const BROWSER_ONLY_RULE = 'scrollable-region-focusable';

const TRANSPARENT_VIEW_STYLE = `
  [data-paints='false'] {visibility: hidden}
  [data-paints='true'] {visibility: visible}`;

/** Evaluating axe's source costs more than a check, so each page loads it once. */
async function loadAxe(page: Page): Promise<void> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({content: axe.source});
  }
}

async function listViolations(
  page: Page,
  options: RunOptions,
): Promise<string[]> {
  await loadAxe(page);
  const {violations, incomplete} = await page.evaluate(async runOptions => {
    const results = await window.axe!.run('.activity', {
      ...runOptions,
      resultTypes: ['violations'],
    });
    // The other results are large, and slow to serialise.
    return {violations: results.violations, incomplete: results.incomplete};
  }, options);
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
  return listViolations(page, {
    runOnly: {type: 'tag', values: WCAG_AA_TAGS},
    rules: {
      [CONTRAST_RULE]: {enabled: false},
      [BROWSER_ONLY_RULE]: {enabled: false},
    },
  });
}

/**
 * axe skips text that any element overlaps, and Paper's transparent portal views overlap the whole
 * screen, so those are hidden meanwhile. It still cannot judge text over an illustration.
 */
export async function findContrastViolations(page: Page): Promise<string[]> {
  await page.evaluate(markPaintingElements);
  const styleTag = await page.addStyleTag({content: TRANSPARENT_VIEW_STYLE});
  const violations = await listViolations(page, {
    runOnly: {type: 'rule', values: [CONTRAST_RULE]},
  });
  await styleTag.evaluate((element: Element) => element.remove());
  return violations;
}
