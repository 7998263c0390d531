import { groupByKind } from '../kindSections';
import { getDropIndex } from '../reordering';

test.each([
  [0, 0, 0],
  [0, 40, 0],
  [0, 41, 1],
  [0, 111, 2],
  [0, 5000, 2],
  [0, -200, 0],
  [2, -41, 1],
  [2, -106, 0],
])(
  'row %i of heights 50, 80 and 60, dragged by %i, drops at index %i',
  (startIndex, offsetY, expectedIndex) => {
    expect(getDropIndex([50, 80, 60], startIndex, offsetY)).toBe(expectedIndex);
  },
);

test('an item of two kinds is listed once, under the first requested kind', () => {
  const squat = { kinds: ['strength', 'athletic'] } as const;
  const pullUp = { kinds: ['strength'] } as const;
  const strides = { kinds: ['run'] } as const;
  expect(groupByKind([squat, pullUp, strides], ['athletic', 'strength'], ({ kinds }) => kinds)).toEqual([
    { kind: 'athletic', items: [squat] },
    { kind: 'strength', items: [pullUp] },
  ]);
});
