import {dayUsageSchema} from '..';

it.each([
  [undefined],
  [null],
  [[5]],
  [{video: '5'}],
  [{video: -1}],
  [{video: null}],
])('rejects %j as the use by app', usedMsByApp => {
  const day = {usedMsByApp, extendedAppIds: [], updatedAt: 0};
  expect(dayUsageSchema.safeParse(day).success).toBe(false);
});
