import path from 'node:path';
import {catalogueTest} from '../driver/fixtures';
import {
  LAYOUT_VARIANTS,
  loadCatalogue,
  THEME_VARIANTS,
  visitVariants,
} from './catalogue';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

for (const state of loadCatalogue()) {
  catalogueTest(state.name, async ({preview}) => {
    const variants = state.isMain
      ? [...THEME_VARIANTS, ...LAYOUT_VARIANTS]
      : THEME_VARIANTS;
    await visitVariants(preview, state, variants, async variant => {
      await preview.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${state.name}.${variant.name}.png`),
        style: '.navigation {visibility: hidden}',
      });
    });
  });
}
