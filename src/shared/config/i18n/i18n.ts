import {createInstance} from 'i18next';
import {en} from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: en}},
  // The default defers loading with setTimeout, which is frozen when the app starts with no screen.
  initAsync: false,
  // React Native renders no HTML, so escaping would show entities in app labels.
  interpolation: {escapeValue: false},
});

i18n.init();
