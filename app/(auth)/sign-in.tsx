import { Screen } from '@/components/shell/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

export default function SignInRoute() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
