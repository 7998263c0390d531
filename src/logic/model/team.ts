import { z } from 'zod';

import { LIMITS } from '../limits';
import { isKnownTimeZone, type LocalDate } from '../time';
import { createLineSchema } from './common';

export const teamDetailsSchema = z.object({
  name: createLineSchema(LIMITS.teamNameMinLength, LIMITS.teamNameLength),
  sport: createLineSchema(1, LIMITS.sportLength),
  timeZone: z.string().max(64).refine(isKnownTimeZone, 'timeZone must be an IANA time zone name'),
});
export type TeamDetails = z.infer<typeof teamDetailsSchema>;

export interface Team extends TeamDetails {
  id: string;
  ownerId: string;
  createdAt: number;
  /** Set when deletion starts; the document is removed last. */
  deletedAt: number | null;
}

export type Role = 'coach' | 'assistant' | 'player';

export interface Membership {
  /** Equal to `userId`. */
  id: string;
  teamId: string;
  userId: string;
  displayName: string;
  role: Role;
  active: boolean;
  joinedAt: number;
  /** Time of removal by staff. Only an invite created after it admits the user again. */
  removedAt: number | null;
}

export interface Group {
  id: string;
  teamId: string;
  name: string;
  playerIds: string[];
}

/** A date range, inclusive and in team time, in which a player's assignments are excused. */
export interface Absence {
  id: string;
  teamId: string;
  playerId: string;
  startDate: LocalDate;
  endDate: LocalDate;
  createdAt: number;
}

export function isStaffRole(role: Role): boolean {
  return role !== 'player';
}

export function isActivePlayer(membership: Membership): boolean {
  return membership.active && membership.role === 'player';
}
