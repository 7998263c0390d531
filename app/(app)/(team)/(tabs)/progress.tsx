import { Screen } from '@/components/shell/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

export default function ProgressRoute() {
  return (
    <Screen isTab>
      <Skeleton />
    </Screen>
  );
}
