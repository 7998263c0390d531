import { CormorantGaramond_700Bold } from '@expo-google-fonts/cormorant-garamond/700Bold';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

/** Keyed by the names in `FONT_FAMILY`. */
export const FONT_SOURCES = {
  CormorantGaramond_700Bold,
  Sora_400Regular,
  Sora_700Bold,
  SpaceGrotesk_700Bold,
};
