export * from './model';
export * from './ui/LockNowSheet';
export * from './ui/ManualLockCountdown';
