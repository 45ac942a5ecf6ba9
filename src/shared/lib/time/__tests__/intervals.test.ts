import {clipIntervals, mergeIntervals, subtractIntervals} from '..';

function toIntervals(...pairs) {
  return pairs.map(([start, end]) => ({start, end}));
}

it('merges intervals that overlap, touch or nest', () => {
  expect(mergeIntervals(toIntervals([8, 9], [0, 3], [3, 6], [4, 5]))).toEqual(
    toIntervals([0, 6], [8, 9]),
  );
});

it('clips intervals to a range and drops those that only touch it', () => {
  expect(
    clipIntervals(toIntervals([0, 2], [3, 9]), {start: 2, end: 5}),
  ).toEqual(toIntervals([3, 5]));
});

it('subtracts an exclusion that spans two intervals', () => {
  expect(
    subtractIntervals(toIntervals([0, 4], [6, 10]), toIntervals([3, 7])),
  ).toEqual(toIntervals([0, 3], [7, 10]));
});

it('subtracts several unsorted exclusions from one interval', () => {
  expect(
    subtractIntervals(toIntervals([0, 10]), toIntervals([8, Infinity], [2, 3])),
  ).toEqual(toIntervals([0, 2], [3, 8]));
});
