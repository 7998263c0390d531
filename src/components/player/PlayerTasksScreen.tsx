import { Greeting } from '../shell/Greeting';
import { Screen } from '../shell/Screen';

export function PlayerTasksScreen() {
  return (
    <Screen isTab>
      <Greeting />
    </Screen>
  );
}
