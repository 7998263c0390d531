import { z } from 'zod';

export const INVITE_CODE_LENGTH = 8;
/** Without 0, O, 1, I and L, which are easily confused. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LIFETIME_DAYS = 14;

/** The roles that an invite or a role change can give. `coach` moves only with ownership. */
export const grantableRoleSchema = z.enum(['player', 'assistant']);
export type GrantableRole = z.infer<typeof grantableRoleSchema>;

/** What staff see of an invite. */
export interface InviteSummary {
  code: string;
  role: GrantableRole;
  expiresAt: number;
}

/** What the holder of a code sees before joining. */
export interface InvitePreview {
  teamId: string;
  teamName: string;
  sport: string;
  memberCount: number;
  role: GrantableRole;
  isMember: boolean;
}

function normalizeInviteCode(text: string): string {
  const codeText = /\bjoin\/([a-z0-9-]+)/i.exec(text)?.[1] ?? text;
  return codeText.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Accepts any letter case, spaces, dashes, a link, or a message that contains a link. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`));

/** "ABCD2345" gives "ABCD-2345". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export function getInviteLink(linkOrigin: string, code: string): string {
  return `${linkOrigin}/join/${code}`;
}
