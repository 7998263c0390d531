import { AppText } from '@/components/ui/AppText';

import { useSpokenTexts } from '../fakes/speechOutput';

export function RunSection() {
  return useSpokenTexts((state) => state.texts).map((text, index) => <AppText key={index}>{text}</AppText>);
}
