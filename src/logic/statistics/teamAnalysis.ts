import { group } from 'd3-array';

import { findLoadSpike, type LoadSpike } from './loadSpike';
import { isInRange, type Period } from './periods';
import { computeRateTrend, type RateSummary, summarizeRate } from './rates';
import {
  computeVolume,
  computeWeeklyVolumes,
  listSessions,
  type TrainingSession,
  type Volume,
} from './volume';
import type { Run } from '../model/run';
import type { TaskKind } from '../model/taskContent';
import { type Group, isActivePlayer, type Membership } from '../model/team';
import { indexById } from '../objects';
import type { DatedResult } from '../results/datedResults';

/** A null field filters nothing. */
export interface AnalysisFilter {
  group: Group | null;
  kind: TaskKind | null;
}

interface AnalysisOptions {
  period: Period;
  filter: AnalysisFilter;
  currentTimeMs: number;
}

interface TrainingRecords {
  results: readonly DatedResult[];
  /** undefined while they load. */
  freeRuns: readonly Run[] | undefined;
}

export interface PlayerAnalysis {
  playerId: string;
  /** null once the account is deleted. */
  displayName: string | null;
  isFormerPlayer: boolean;
  /** All loaded results and sessions of the filtered kind, also those outside the period. */
  results: readonly DatedResult[];
  sessions: TrainingSession[];
  ratio: RateSummary;
  volume: Volume;
  freeRuns: Run[];
  /** Considers all kinds, whatever the filter. null until the free runs have loaded. */
  loadSpike: LoadSpike | null;
}

export function includesFreeRuns(kind: AnalysisFilter['kind']): boolean {
  return kind === null || kind === 'run';
}

function computePeriodVolume(sessions: readonly TrainingSession[], period: Period): Volume {
  return computeVolume(sessions.filter(({ endedAt }) => isInRange(endedAt, period)));
}

function analyzePlayer(
  playerId: string,
  membership: Membership | undefined,
  records: TrainingRecords,
  { period, filter: { kind }, currentTimeMs }: AnalysisOptions,
): PlayerAnalysis {
  const isActive = membership !== undefined && isActivePlayer(membership);
  const results = kind ? records.results.filter((result) => result.kind === kind) : records.results;
  const allFreeRuns = records.freeRuns ?? [];
  const freeRuns = includesFreeRuns(kind) ? allFreeRuns : [];
  const allSessions = listSessions(records.results, allFreeRuns);
  const sessions = kind ? listSessions(results, freeRuns) : allSessions;
  return {
    playerId,
    displayName: membership?.displayName ?? null,
    isFormerPlayer: !isActive,
    results,
    sessions,
    ratio: summarizeRate(results, period, currentTimeMs),
    volume: computePeriodVolume(sessions, period),
    freeRuns: freeRuns.filter(({ endedAt }) => isInRange(endedAt, period)),
    loadSpike:
      isActive && records.freeRuns
        ? findLoadSpike(
            { joinedAt: membership.joinedAt, assignments: records.results, sessions: allSessions },
            period.weeks,
          )
        : null,
  };
}

export type TeamAnalysis = ReturnType<typeof analyzeTeam>;

/** Covers the active players, and former ones who have a result in the period. */
export function analyzeTeam(
  memberships: readonly Membership[],
  records: TrainingRecords,
  options: AnalysisOptions,
) {
  const { period, filter, currentTimeMs } = options;
  const membershipsById = indexById(memberships);
  const resultsByPlayerId = group(records.results, ({ playerId }) => playerId);
  const runsByPlayerId = group(records.freeRuns ?? [], ({ userId }) => userId);
  const playerIds = new Set([
    ...memberships.filter(isActivePlayer).map(({ userId }) => userId),
    ...resultsByPlayerId.keys(),
  ]);
  const players = [...playerIds]
    .filter((playerId) => filter.group?.playerIds.includes(playerId) ?? true)
    .map((playerId) =>
      analyzePlayer(
        playerId,
        membershipsById.get(playerId),
        {
          results: resultsByPlayerId.get(playerId) ?? [],
          freeRuns: records.freeRuns && (runsByPlayerId.get(playerId) ?? []),
        },
        options,
      ),
    );
  const results = players.flatMap((player) => player.results);
  const sessions = players.flatMap((player) => player.sessions);
  return {
    ...options,
    players: players.filter(
      (player) => !player.isFormerPlayer || player.ratio.totalCount > 0 || player.volume.sessionCount > 0,
    ),
    ratio: summarizeRate(results, period, currentTimeMs),
    trend: computeRateTrend(results, period, currentTimeMs),
    volume: computePeriodVolume(sessions, period),
    weeklyRates: period.weeks.map((week) => ({ ...week, ...summarizeRate(results, week, currentTimeMs) })),
    weeklyVolumes: computeWeeklyVolumes(sessions, period.weeks),
  };
}
