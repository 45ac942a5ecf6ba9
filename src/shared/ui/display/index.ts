export {
  DisplayContext,
  useDisplay,
  type ColorScheme,
  type Display,
} from './DisplayContext';
export {PhoneDisplayProvider} from './PhoneDisplayProvider';
