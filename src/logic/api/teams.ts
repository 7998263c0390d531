import { z } from 'zod';

import { type CallableContracts, teamInputSchema } from './contract';
import { documentIdSchema } from '../model/common';
import { teamDetailsSchema } from '../model/team';
import {
  grantableRoleSchema,
  inviteCodeSchema,
  type InvitePreview,
  type InviteSummary,
} from '../teams/invite';

const detailsInputSchema = teamInputSchema.extend(teamDetailsSchema.shape);
const memberInputSchema = teamInputSchema.extend({ userId: documentIdSchema });
const inviteInputSchema = teamInputSchema.extend({ role: grantableRoleSchema });
const codeInputSchema = z.object({ code: inviteCodeSchema });

export const teamContracts = {
  /** The client chooses `teamId`, so a retry creates no second team. */
  createTeam: { access: 'signedIn', input: detailsInputSchema, output: z.void() },
  updateTeam: { access: 'owner', input: detailsInputSchema, output: z.void() },
  deleteTeam: { access: 'owner', input: teamInputSchema, output: z.void() },
  /** The live invite for `role`, created if there is none. Role `assistant` is for the owner only. */
  getInvite: { access: 'staff', input: inviteInputSchema, output: z.custom<InviteSummary>() },
  /** Revokes the live invite for `role` and creates another. Role `assistant` is for the owner only. */
  regenerateInvite: { access: 'staff', input: inviteInputSchema, output: z.custom<InviteSummary>() },
  previewInvite: { access: 'signedIn', input: codeInputSchema, output: z.custom<InvitePreview>() },
  /** A caller who is already a member keeps their role. */
  joinTeam: { access: 'signedIn', input: codeInputSchema, output: z.custom<{ teamId: string }>() },
  changeRole: {
    access: 'owner',
    input: memberInputSchema.extend({ role: grantableRoleSchema }),
    output: z.void(),
  },
  /** See `canRemoveMember`. */
  removeMember: { access: 'staff', input: memberInputSchema, output: z.void() },
  /** Refused for the owner. */
  leaveTeam: { access: 'member', input: teamInputSchema, output: z.void() },
  /** Makes `userId` the coach and the caller an assistant. */
  transferOwnership: { access: 'owner', input: memberInputSchema, output: z.void() },
} as const satisfies CallableContracts;
