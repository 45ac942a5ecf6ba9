export type {Foreground, SettingsPage} from './ActivityStack';
export type {ApplicationStart} from './AndroidSystem';
export {
  DEFAULT_APPS,
  LAUNCHER_PACKAGE_NAME,
  PHONE_PACKAGE_NAME,
  SETTINGS_PACKAGE_NAME,
  type InstalledApp,
} from './AppCatalog';
export type {AppSession} from './DeviceHarness';
export type {DeviceState} from './deviceState';
export {NO_FAULTS, type Faults} from './faults';
export type {Measurements, WriteRecord} from './measurements';
export type {Permissions, SimulatedDeviceOptions} from './options';
export {createSeededRandom} from './seededRandom';
export {SimulatedDevice, type RebootOptions} from './SimulatedDevice';
export {countBytes, type KillTiming} from './SimulatedStorage';
export type {TimePickerDialog} from './SimulatedTimePicker';
export type {RecordedEvent} from './UsageHistory';
