import { Greeting } from '../shell/Greeting';
import { Screen } from '../shell/Screen';

export function StaffTasksScreen() {
  return (
    <Screen isTab>
      <Greeting />
    </Screen>
  );
}
