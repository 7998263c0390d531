import { AppText } from '@/components/ui/AppText';

import { useInbox } from './useInbox';

export function PushSection() {
  return useInbox('push').map((message, index) => <AppText key={index}>{message.title}</AppText>);
}
