/** The key of a draft that only staff write starts with its type and its team's id. `team:new` has no team yet. */
const STAFF_DRAFT_KEY_PATTERN = /^(?:taskEditor|group|review|team(?!:new$)):([^:]+)/;
/** Earlier versions stored a reply under this prefix, without its team. */
export const LEGACY_REPLY_KEY_PREFIX = 'reply:';

/** True for a staff draft of a team outside `staffTeamIds`. */
export function isRevokedStaffDraft(draftKey: string, staffTeamIds: readonly string[]): boolean {
  if (draftKey.startsWith(LEGACY_REPLY_KEY_PREFIX)) return staffTeamIds.length === 0;
  const teamId = STAFF_DRAFT_KEY_PATTERN.exec(draftKey)?.[1];
  return teamId !== undefined && !staffTeamIds.includes(teamId);
}
