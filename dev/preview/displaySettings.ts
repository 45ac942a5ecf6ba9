import {Observable} from './observable';

export interface DisplaySettings {
  colorScheme: 'light' | 'dark';
  orientation: 'portrait' | 'landscape';
  fontScale: number;
  /** What `AccessibilityInfo` reports. Nothing is spoken. */
  isScreenReaderEnabled: boolean;
}

const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = {
  colorScheme: 'light',
  orientation: 'portrait',
  fontScale: 1,
  isScreenReaderEnabled: false,
};

export const displaySettings = new Observable(DEFAULT_DISPLAY_SETTINGS);

export function updateDisplaySettings(changes: Partial<DisplaySettings>): void {
  displaySettings.setValue({...displaySettings.getValue(), ...changes});
}
