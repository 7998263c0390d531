import { computeAxisTicks, computeBarLayout } from '../barChartLayout';

test.each([
  [0, [0, 1]],
  [0.4, [0, 1]],
  [2, [0, 1, 2]],
  [11.8, [0, 5, 10, 15]],
  [5800, [0, 2000, 4000, 6000]],
])('the axis for a maximum of %d has the ticks %j', (maxValue, expectedTicks) => {
  expect(computeAxisTicks(maxValue)).toEqual(expectedTicks);
});

test('labels are thinned out from the last bar when they do not all fit', () => {
  expect(computeBarLayout(Array(6).fill('28 Dec'), 480).labeledIndexes).toEqual([5, 4, 3, 2, 1, 0]);
  expect(computeBarLayout(Array(14).fill('28 Dec'), 280).labeledIndexes).toEqual([13, 10, 7, 4, 1]);
});
