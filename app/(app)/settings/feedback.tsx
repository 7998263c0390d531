import { FeedbackScreen } from '@/components/settings/FeedbackScreen';

export default function FeedbackRoute() {
  return <FeedbackScreen />;
}
