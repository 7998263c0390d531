import type { Feature, Trigger } from '../feature';
import { removePost } from './removePost';
import { syncPostStats } from './syncPostStats';

const POST_PATH = 'teams/{teamId}/posts/{postId}';

const handleEvent: Trigger['handleEvent'] = (context, { params }) =>
  syncPostStats(context, params.teamId!, params.postId!);

export const feedFeature: Feature = {
  callables: { removePost },
  triggers: {
    applyPost: { document: POST_PATH, handleEvent },
    applyReaction: { document: `${POST_PATH}/reactions/{userId}`, handleEvent },
  },
};
