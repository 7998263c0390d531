import { View } from 'react-native';

import { getInitials } from '@/logic/text';
import { type ColorName, useColors } from '@/theme';

import { AppText } from './AppText';

const LARGE_SIZE = 64;

/** Initials in a ring, for a person or a team. */
export function Avatar({
  name,
  size = 36,
  color = 'accent',
}: {
  name: string;
  size?: number;
  color?: ColorName;
}) {
  const borderColor = useColors()[color];
  const isLarge = size >= LARGE_SIZE;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: isLarge ? 3 : 1.5,
        borderColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <AppText
        variant={isLarge ? 'figureMedium' : size > 40 ? 'figure' : 'figureSmall'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
