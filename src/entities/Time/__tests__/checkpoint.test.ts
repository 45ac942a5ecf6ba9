import {createCheckpoint, getElapsedTime} from '..';

const READING = {
  wallMs: 1_000_000,
  monotonicMs: 500_000,
  bootCount: 1,
  isAutomaticTime: true,
  is24HourFormat: true,
};

it('counts at least the uptime after a reboot that set the clock back', () => {
  const readingAfterBoot = {
    ...READING,
    wallMs: 900_000,
    monotonicMs: 30_000,
    bootCount: 2,
  };
  expect(getElapsedTime(createCheckpoint(READING, 0), readingAfterBoot)).toBe(
    30_000,
  );
});
