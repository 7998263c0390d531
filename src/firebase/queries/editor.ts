import { templateSchema } from '@/logic/model/task';

import { createTeamCollectionQuery } from '../liveQuery';

export function createTemplatesQuery(teamId: string) {
  return createTeamCollectionQuery(teamId, 'templates', { schema: templateSchema });
}
