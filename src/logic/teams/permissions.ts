import type { Role } from '../model/team';

const REMOVABLE_ROLES: Record<Role, readonly Role[]> = {
  coach: ['assistant', 'player'],
  assistant: ['player'],
  player: [],
};

export function canRemoveMember(removerRole: Role, memberRole: Role): boolean {
  return REMOVABLE_ROLES[removerRole].includes(memberRole);
}
