export * from './AppStatusChip';
export * from './AppStatusRing';
export * from './useLockEndFormat';
