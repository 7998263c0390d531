import { randomUUID } from 'node:crypto';

import type { Membership, Role, Team } from '@/logic/model/team';
import { createUser } from '@/logic/model/user';
import { getUserPath } from '@/logic/paths';
import type { ServerContext } from '@functions/context';
import { getTeamCollection, getTeamRef } from '@functions/documents';

export interface TestUser {
  userId: string;
  displayName: string;
  email: string;
}

/** A display name, or a user with a fixed id and email. */
type UserSpec = string | TestUser;

export async function createTestUser(context: ServerContext, spec: UserSpec): Promise<TestUser> {
  const userId = randomUUID().replaceAll('-', '').slice(0, 28);
  const user =
    typeof spec === 'string' ? { userId, displayName: spec, email: `${randomUUID()}@example.com` } : spec;
  await Promise.all([
    context.auth.createUser({ uid: user.userId, email: user.email, emailVerified: true }),
    context.firestore
      .doc(getUserPath(user.userId))
      .set(createUser(user.userId, user.displayName, 'en', context.currentTimeMs)),
  ]);
  return user;
}

/** Writes a user and a membership directly. Existing tasks are not reconciled. */
export async function addTestMember(
  context: ServerContext,
  teamId: string,
  role: Role,
  spec: UserSpec,
): Promise<TestUser> {
  const user = await createTestUser(context, spec);
  const { userId, displayName } = user;
  const membership: Membership = {
    id: userId,
    teamId,
    userId,
    displayName,
    role,
    active: true,
    joinedAt: context.currentTimeMs,
    removedAt: null,
  };
  await getTeamCollection(context, teamId, 'memberships').doc(userId).set(membership);
  return user;
}

export interface TestTeam {
  teamId: string;
  team: Team;
  coach: TestUser;
  assistants: TestUser[];
  players: TestUser[];
}

export interface TeamSpec {
  teamId?: string;
  name?: string;
  timeZone?: string;
  coach?: UserSpec;
  assistants?: UserSpec[];
  players?: UserSpec[];
}

export async function createTestTeam(context: ServerContext, spec: TeamSpec = {}): Promise<TestTeam> {
  const { teamId = randomUUID(), name = 'U17', timeZone = 'Europe/Berlin' } = spec;
  const addMembers = (role: Role, users: UserSpec[]) =>
    Promise.all(users.map((user) => addTestMember(context, teamId, role, user)));
  const [coach, assistants, players] = await Promise.all([
    addTestMember(context, teamId, 'coach', spec.coach ?? 'Jana Weber'),
    addMembers('assistant', spec.assistants ?? []),
    addMembers('player', spec.players ?? ['Mia Kern', 'Ada Obi', 'Lea Voss']),
  ]);
  const team: Team = {
    id: teamId,
    name,
    sport: 'Football',
    timeZone,
    ownerId: coach.userId,
    createdAt: context.currentTimeMs,
    deletedAt: null,
  };
  await getTeamRef(context, teamId).set(team);
  return { teamId, team, coach, assistants, players };
}
