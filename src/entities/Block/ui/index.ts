export * from './AppStatusChip';
export * from './AppStatusRing';
