import { FeedScreen } from '@/components/feed/FeedScreen';

export default function FeedRoute() {
  return <FeedScreen />;
}
