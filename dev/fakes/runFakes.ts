import { create } from 'zustand';

import { createSerialRunner } from '@/logic/async';
import type { GpsFix } from '@/logic/run/events';
import type {
  BackgroundAccess,
  FixHandler,
  LocationAccess,
  LocationSource,
  RunServices,
  StepAccess,
  StepCounter,
} from '@/services/run';
import { useLiveRunState } from '@/store/liveRun';

import { advanceRunner, createRunner, measureFix, type Runner, shouldStand } from '../simulation/runner';

export const RUN_PROFILES = ['intervals', 'steady', 'poorSignal', 'standing'] as const;

export interface SimulatorSettings {
  /** `device` passes every call to the real adapters. */
  source: 'simulator' | 'device';
  /** `intervals` stands still in the rests of the run's plan. */
  profile: (typeof RUN_PROFILES)[number];
  /** Simulated seconds per second. At 0 only `advanceTime` moves the clock. */
  timeScale: number;
  locationAccess: LocationAccess;
  backgroundAccess: BackgroundAccess;
  stepAccess: StepAccess;
}

const FULL_ACCESS = {
  locationAccess: 'granted',
  backgroundAccess: 'granted',
  stepAccess: 'granted',
} as const;
const SPEED_MPS_BY_PROFILE = { intervals: 4, steady: 1000 / 300, poorSignal: 1000 / 300, standing: 0 };
const LAP_LENGTH_M = 1700;
const MAX_BATCH_SIZE = 5;
const MAX_BATCHES_PER_SEC = 12;

export const useSimulatorSettings = create<SimulatorSettings>(() => ({
  source: 'simulator',
  profile: 'intervals',
  timeScale: 1,
  ...FULL_ACCESS,
}));

const getSettings = useSimulatorSettings.getState;

/** In each minute of a poor signal, 10 s of fixes are inaccurate and one is about 200 m off. */
function measureProfileFix(runner: Runner, t: number): GpsFix {
  const fix = measureFix(runner, t);
  if (getSettings().profile !== 'poorSignal') return fix;
  const second = runner.elapsedSec % 60;
  return { ...fix, accuracyM: second >= 50 ? 40 : 18, lat: fix.lat + (second === 25 ? 0.002 : 0) };
}

function createSimulator() {
  const runSerially = createSerialRunner();
  let runner = createRunner({ seed: 1, noiseM: 2, lapLengthM: LAP_LENGTH_M });
  let recording: { handleFixes: FixHandler; clockMs: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function simulateFix(t: number): GpsFix {
    const { profile } = getSettings();
    const state = useLiveRunState.getState().run?.state;
    const isResting = profile === 'intervals' && state && shouldStand(state);
    runner = advanceRunner(runner, isResting ? 0 : SPEED_MPS_BY_PROFILE[profile]);
    return measureProfileFix(runner, t);
  }

  function advanceTime(durationSec: number): Promise<void> {
    return runSerially(async () => {
      for (let remainingSec = durationSec; remainingSec > 0 && recording; remainingSec -= MAX_BATCH_SIZE) {
        const { clockMs, handleFixes } = recording;
        const length = Math.min(remainingSec, MAX_BATCH_SIZE);
        recording.clockMs += length * 1000;
        await handleFixes(Array.from({ length }, (_, index) => simulateFix(clockMs + (index + 1) * 1000)));
      }
    });
  }

  function scheduleBatch(): void {
    clearTimeout(timer);
    const { timeScale } = getSettings();
    if (!recording || timeScale === 0) return;
    const batchSec = Math.ceil(timeScale / MAX_BATCHES_PER_SEC);
    timer = setTimeout(() => void advanceTime(batchSec).then(scheduleBatch), (1000 * batchSec) / timeScale);
  }
  useSimulatorSettings.subscribe(scheduleBatch);

  const locationSource: LocationSource = {
    checkAccess: async () => getSettings().locationAccess,
    async checkBackgroundAccess(mode) {
      if (mode === 'request') useSimulatorSettings.setState({ backgroundAccess: 'granted' });
      return getSettings().backgroundAccess;
    },
    // Simulates a user who grants everything in the system settings.
    openSettings: async () => useSimulatorSettings.setState(FULL_ACCESS),
    getCurrentTimeMs: () => recording?.clockMs ?? Date.now(),
    observeFixes(listener) {
      const previewTimer = setInterval(() => listener(measureProfileFix(runner, Date.now())), 1000);
      return () => clearInterval(previewTimer);
    },
    defineBackgroundTask() {},
    async startUpdates(handleFixes) {
      // After a reload, an accelerated run is ahead of the real clock.
      const runTimeMs = useLiveRunState.getState().run?.state.currentTimeMs ?? 0;
      recording ??= { handleFixes, clockMs: Math.max(Date.now(), runTimeMs) };
      scheduleBatch();
    },
    async stopUpdates() {
      recording = null;
    },
    hasStartedUpdates: async () => recording !== null,
  };

  const stepCounter: StepCounter = {
    checkAccess: async () => getSettings().stepAccess,
    startCounting() {},
    stopCounting() {},
    readSamples: async (_startedAt, t) =>
      getSettings().stepAccess === 'granted' ? [{ t, count: Math.floor(runner.stepCount) }] : [],
    readHistory: async () => null,
  };

  return { locationSource, stepCounter, advanceTime };
}

function switchBySource<Service extends object>(fake: Service, adapter: Service): Service {
  return new Proxy(fake, {
    get: (_target, key) => Reflect.get(getSettings().source === 'device' ? adapter : fake, key),
  });
}

/** A simulated runner, controlled by the dev panel and, as `runSimulator`, by browser tests. */
export function createRunFakes(adapters: RunServices): Partial<RunServices> {
  const { locationSource, stepCounter, advanceTime } = createSimulator();
  Object.assign(globalThis, { runSimulator: { advanceTime, updateSettings: useSimulatorSettings.setState } });
  return {
    locationSource: switchBySource(locationSource, adapters.locationSource),
    stepCounter: switchBySource(stepCounter, adapters.stepCounter),
  };
}
