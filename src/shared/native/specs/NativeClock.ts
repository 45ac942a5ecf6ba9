import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type ClockReading = {
  wallMs: number;
  monotonicMs: number;
  bootCount: number;
  isAutomaticTime: boolean;
  is24HourFormat: boolean;
};

export interface Spec extends TurboModule {
  readClock(): ClockReading;
  getUtcOffsetMin(epochMs: number): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Clock');
