export * from './formatLockCause';
export * from './LockCountdown';
export * from './LockDurationPicker';
export * from './LockRing';
export * from './OutlastingNotice';
