import { render, screen } from '@testing-library/react-native';

import BarPlot from '../BarPlot';

// The chart library starts a timer that it does not clear on unmount.
jest.useFakeTimers();

test('a plot labels both axes and each value, an unknown one with a dash', () => {
  const bars = [
    { label: '28 Dec', value: null, description: '' },
    { label: '4 Jan', value: 11.84, description: '' },
  ];
  render(<BarPlot bars={bars} fractionDigits={1} width={320} height={154} />);
  for (const text of ['0', '5', '10', '15', '28 Dec', '4 Jan', '–', '11.8']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
