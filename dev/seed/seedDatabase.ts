import type { ServerContext } from '@functions/context';

import { createTestTeam } from './teamBuilder';
import { TEST_USERS } from './testUsers';

export async function seedDatabase(context: ServerContext): Promise<void> {
  await createTestTeam(context, {
    teamId: 'u17',
    coach: TEST_USERS.coach,
    assistants: [TEST_USERS.assistant],
    players: [TEST_USERS.player],
  });
}
