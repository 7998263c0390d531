import type { Feature } from '../feature';
import { deleteAbsence, saveAbsence } from './absences';
import { applyCompletion, applyReview, setAssignmentExcused, setStaffCompletion } from './completions';
import { deleteGroup, saveGroup } from './groups';
import { markMissedAssignments } from './missedJob';

export const assignmentFeature: Feature = {
  callables: { setAssignmentExcused, setStaffCompletion, saveGroup, deleteGroup, saveAbsence, deleteAbsence },
  triggers: {
    applyCompletion: { document: 'teams/{teamId}/completions/{assignmentId}', handleEvent: applyCompletion },
    applyReview: { document: 'teams/{teamId}/reviews/{reviewId}', handleEvent: applyReview },
  },
  jobs: { markMissedAssignments: { schedule: '0 * * * *', runJob: markMissedAssignments } },
};
