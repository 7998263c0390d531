import { deleteTeam, resumeTeamDeletions } from './deletion';
import { copyDisplayName } from './displayName';
import { getInvite, regenerateInvite } from './invites';
import { joinTeam, previewInvite } from './joinTeam';
import { leaveTeam, removeMember } from './removal';
import { changeRole, transferOwnership } from './roles';
import { createTeam, updateTeam } from './teamDetails';
import type { Feature } from '../feature';

export const teamFeature: Feature = {
  callables: {
    createTeam,
    updateTeam,
    deleteTeam,
    getInvite,
    regenerateInvite,
    previewInvite,
    joinTeam,
    changeRole,
    removeMember,
    leaveTeam,
    transferOwnership,
  },
  triggers: { copyDisplayName },
  jobs: { resumeTeamDeletions },
};
