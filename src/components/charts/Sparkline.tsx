import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { type ColorName, useColors } from '@/theme';

const SIZE = { width: 44, height: 22 };
const STROKE_WIDTH = 2;

/** The shape of a series. Decorative: state its change as text beside it. */
export function Sparkline({ values, color }: { values: readonly number[]; color: ColorName }) {
  const scaleX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, SIZE.width - STROKE_WIDTH]);
  const scaleY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [SIZE.height - STROKE_WIDTH, STROKE_WIDTH],
  );
  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        <Polyline
          points={values.map((value, index) => `${scaleX(index)},${scaleY(value)}`).join(' ')}
          fill="none"
          stroke={useColors()[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
