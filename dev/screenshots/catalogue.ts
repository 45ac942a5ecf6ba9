import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {PreviewDriver} from '../driver/PreviewDriver';
import type {DisplaySettings} from '../preview/displaySettings';
import type {ScreenState} from './screenState';

export interface Variant {
  name: string;
  viewport: {width: number; height: number};
  display: Pick<DisplaySettings, 'colorScheme' | 'fontScale'>;
}

const LIGHT: Variant = {
  name: 'light',
  viewport: {width: 390, height: 844},
  display: {colorScheme: 'light', fontScale: 1},
};

export const THEME_VARIANTS: Variant[] = [
  LIGHT,
  {...LIGHT, name: 'dark', display: {colorScheme: 'dark', fontScale: 1}},
];

export const LAYOUT_VARIANTS: Variant[] = [
  {...LIGHT, name: '320dp', viewport: {width: 320, height: 640}},
  {...LIGHT, name: 'landscape', viewport: {width: 844, height: 390}},
  {...LIGHT, name: 'text200', display: {colorScheme: 'light', fontScale: 2}},
];

const STATES_DIRECTORY = path.join(__dirname, 'states');

/** Returns every state under `states/`, named `<file>-<state>`. */
export function loadCatalogue(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName => {
    const filePath = path.join(STATES_DIRECTORY, fileName);
    const {states}: {states: ScreenState[]} = require(filePath);
    return states.map(state => ({
      ...state,
      name: `${path.parse(fileName).name}-${state.name}`,
    }));
  });
}

/** Shows `state` in each of `variants`, and calls `visitVariant` once the screen is at rest. */
export async function visitVariants(
  preview: PreviewDriver,
  state: ScreenState,
  variants: Variant[],
  visitVariant: (variant: Variant) => Promise<void>,
): Promise<void> {
  for (const [index, variant] of variants.entries()) {
    await preview.page.setViewportSize(variant.viewport);
    await preview.runInPage(({setDisplay}, display) => setDisplay(display), {
      isScreenReaderEnabled: false,
      ...variant.display,
    });
    if (index === 0 || state.isTransient) {
      await preview.startPhone(state.setup);
      await state.arrange(preview);
      // A phone has no hover state.
      await preview.page.mouse.move(0, 0);
    }
    await preview.waitUntilIdle();
    await visitVariant(variant);
  }
}
