import { fireEvent, render, screen } from '@testing-library/react-native';

import { ZoomableChart } from '../chart/ZoomableChart';

const CHART = {
  bucketSec: 5,
  speedsMps: Array(120).fill(4),
  steps: Array(120).fill(15),
  pauses: [{ startSec: 360, durationSec: 45 }],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the buttons zoom and move the time axis, and the readout follows', async () => {
  render(<ZoomableChart chart={CHART} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  expect(screen.getByLabelText('km/h: 14.4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps/min: 180')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  expect(await screen.findByText('2:30 – 7:30')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Later' }));
  expect(await screen.findByText('3:45 – 8:45')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pause: 0:45')).toBeOnTheScreen();
});
