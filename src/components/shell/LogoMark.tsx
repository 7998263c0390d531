import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_STROKE_WIDTH } from '@/theme/logo';

export function LogoMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={LOGO_CORNER_RADIUS} fill={colors.accentFill} />
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={colors.onAccentFill}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
