import { Screen } from '@/components/shell/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

export default function TeamPickerRoute() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
