import { Screen } from '@/components/shell/Screen';
import { NotFoundState } from '@/components/ui/NotFoundState';

export default function NotFoundRoute() {
  return (
    <Screen isCentered>
      <NotFoundState />
    </Screen>
  );
}
