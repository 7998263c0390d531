import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from '../ui/AppText';

/** A label that is centred on its column and can be wider than it. */
export function ChartLabel({ text, width, color }: { text: string; width: number; color: ColorName }) {
  return (
    <View style={{ width, alignSelf: 'center' }}>
      <AppText variant="figureSmall" color={color} align="center" numberOfLines={1} allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}
