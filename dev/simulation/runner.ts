import type { RunState } from '@/logic/run/engine';
import type { GpsFix } from '@/logic/run/events';
import { offsetPosition, type PlanarOffset } from '@/logic/run/geodesy';
import { getCurrentPhase } from '@/logic/run/intervals';

/** Tempelhofer Feld, a park in Berlin. */
const ORIGIN = { lat: 52.4736, lon: 13.4017 };
const DEFAULT_ERROR_CORRELATION = 0.98;

interface RunnerOptions {
  /** Selects the shape of the course and the noise. */
  seed: number;
  lapLengthM: number;
  /** The standard deviation of the GPS error on each axis. */
  noiseM: number;
  /** The share of the previous error that each second keeps: 0 is white noise, and near 1 slow drift. */
  errorCorrelation?: number;
}

/** A simulated runner with a GPS receiver and a pedometer, as plain data. */
export interface Runner extends RunnerOptions {
  elapsedSec: number;
  distanceM: number;
  stepCount: number;
  speedMps: number;
  position: PlanarOffset;
  positionError: PlanarOffset;
}

export function createRunner(options: RunnerOptions): Runner {
  const position = { eastM: 0, northM: 0 };
  return {
    ...options,
    elapsedSec: 0,
    distanceM: 0,
    stepCount: 0,
    speedMps: 0,
    position,
    positionError: position,
  };
}

/** A uniform value between 0 and 1, exclusive, that depends only on `keys`. */
export function getUniformNoise(...keys: number[]): number {
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash = Math.imul(hash ^ key, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return ((hash >>> 0) + 0.5) / 2 ** 32;
}

/** A standard normal value, by the Box-Muller transform. */
function getNormalNoise({ seed, elapsedSec }: Runner, channel: number): number {
  const radius = Math.sqrt(-2 * Math.log(getUniformNoise(seed, elapsedSec, channel, 0)));
  return radius * Math.cos(2 * Math.PI * getUniformNoise(seed, elapsedSec, channel, 1));
}

/** One full turn per lap, with bends that make the loop irregular. */
function getHeading({ seed, distanceM, lapLengthM }: Runner): number {
  const lapAngle = (2 * Math.PI * distanceM) / lapLengthM;
  const getBend = (frequency: number) =>
    Math.sin(frequency * lapAngle + 2 * Math.PI * getUniformNoise(seed, frequency));
  return lapAngle - 0.8 * Math.sin(2 * lapAngle) + 0.45 * getBend(5) + 0.25 * getBend(9);
}

/** The runner one second later. A `targetSpeedMps` of 0 stands still. */
export function advanceRunner(runner: Runner, targetSpeedMps: number): Runner {
  const {
    seed,
    elapsedSec,
    noiseM,
    errorCorrelation = DEFAULT_ERROR_CORRELATION,
    position,
    positionError,
  } = runner;
  const speedMps =
    targetSpeedMps * (1 + 0.03 * Math.sin(elapsedSec / 9 + seed) + 0.03 * Math.sin(elapsedSec / 83 + seed));
  const heading = getHeading(runner);
  const driftError = (errorM: number, channel: number) =>
    errorCorrelation * errorM +
    noiseM * Math.sqrt(1 - errorCorrelation ** 2) * getNormalNoise(runner, channel);
  return {
    ...runner,
    elapsedSec: elapsedSec + 1,
    distanceM: runner.distanceM + speedMps,
    stepCount: runner.stepCount + (speedMps > 0 ? 2.2 + 0.18 * speedMps : 0),
    speedMps,
    position: {
      eastM: position.eastM + speedMps * Math.cos(heading),
      northM: position.northM + speedMps * Math.sin(heading),
    },
    positionError: { eastM: driftError(positionError.eastM, 0), northM: driftError(positionError.northM, 1) },
  };
}

export function measureFix(runner: Runner, t: number): GpsFix {
  const { position, positionError, noiseM, speedMps } = runner;
  return {
    t,
    ...offsetPosition(ORIGIN, {
      eastM: position.eastM + positionError.eastM,
      northM: position.northM + positionError.northM,
    }),
    accuracyM: 3 + noiseM * (1 + Math.abs(getNormalNoise(runner, 2))),
    speed: Math.abs(speedMps + 0.05 * noiseM * getNormalNoise(runner, 3)),
  };
}

/** A runner who follows the announcements stands during a rest and after the last interval. */
export function shouldStand({ intervalProgress }: RunState): boolean {
  return intervalProgress.phases.length > 0 && getCurrentPhase(intervalProgress)?.kind !== 'work';
}
