import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type OverlayStatus = {
  hasCoverWindow: boolean;
  isActivityVisible: boolean;
  isStandalone: boolean;
};

export interface Spec extends TurboModule {
  showBlockOverlay(
    title: string,
    homeLabel: string,
    openLabel: string,
    openHint: string,
  ): Promise<void>;
  /** Resolves once `readOverlayStatus` reflects the request. */
  openStandaloneOverlay(): Promise<void>;
  hideCoverWindow(): void;
  hideBlockOverlay(): void;
  navigateHome(): void;
  readOverlayStatus(): OverlayStatus;
  readonly onOverlayChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OverlayHost');
