import { render, screen } from '@testing-library/react-native';

import { RunPlanBar } from '../RunPlanBar';

test.each([
  [{ targetMeters: 5000, intervals: [], repeats: 1 }, false],
  [{ intervals: [{ workSec: 1800, restSec: 0 }], repeats: 1 }, false],
  [{ intervals: [{ workMeters: 400, restSec: 60 }], repeats: 4 }, true],
])('the plan %j has a bar: %s', (plan, hasBar) => {
  render(<RunPlanBar plan={plan} />);
  expect(screen.toJSON() !== null).toBe(hasBar);
});
