import { TEST_USERS } from './testUsers';

export interface SamplePlayer {
  userId: string;
  displayName: string;
  email: string;
  /** From 0 to 1; scales paces, weights and test values. */
  fitness: number;
  /** The share of assignments that the player completes. */
  completionRate: number;
}

function buildPlayer(displayName: string, fitness: number, completionRate: number): SamplePlayer {
  const userId = displayName.toLowerCase().replace(' ', '-');
  return { userId, displayName, email: `${userId}@example.com`, fitness, completionRate };
}

export const INJURED_PLAYER = buildPlayer('Tia Moss', 0.6, 1);
export const INACTIVE_PLAYER = buildPlayer('Nora Lind', 0.4, 0.75);
export const TIRED_PLAYER = buildPlayer('Ella Berg', 0.2, 1);

export const SAMPLE_PLAYERS: SamplePlayer[] = [
  { ...TEST_USERS.player, fitness: 0.95, completionRate: 1 },
  buildPlayer('Ada Obi', 0.85, 0.97),
  buildPlayer('Lea Voss', 0.75, 0.9),
  buildPlayer('Ines Roa', 0.6, 0.95),
  buildPlayer('Zoe Hart', 0.55, 0.97),
  buildPlayer('Sara Demir', 0.45, 0.8),
  buildPlayer('Hana Sato', 0.7, 1),
  buildPlayer('Pia Novak', 0.35, 0.92),
  buildPlayer('Luisa Costa', 0.5, 0.95),
  TIRED_PLAYER,
  INACTIVE_PLAYER,
  INJURED_PLAYER,
];
