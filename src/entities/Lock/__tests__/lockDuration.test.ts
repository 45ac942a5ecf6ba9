import {generateRandomLockDurationMs} from '..';

it('spreads the random lock evenly over 60 to 180 minutes in steps of 15', () => {
  const draws = [0, 0.12, 0.23, 0.34, 0.45, 0.56, 0.67, 0.78, 0.999];
  const durationsMin = draws.map(
    draw => generateRandomLockDurationMs(() => draw) / 60_000,
  );
  expect(durationsMin).toEqual([60, 75, 90, 105, 120, 135, 150, 165, 180]);
});
