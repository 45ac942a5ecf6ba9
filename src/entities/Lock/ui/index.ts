export * from './formatLockCause';
export * from './formatUpcomingTime';
export * from './LockCountdown';
export * from './OutlastingNotice';
