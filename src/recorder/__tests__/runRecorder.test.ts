import { computeLiveMetrics } from '@/logic/run/liveMetrics';
import { summarizeRun } from '@/logic/run/summary';
import { migrateDatabase } from '@/sync/migrations';
import { buildFixes, STARTED_AT } from '@test/support/runFixes';
import { createRunTestServices } from '@test/support/runServices';
import { createMemoryDatabase } from '@test/support/sqlDatabase';

import { createRunRecorder } from '../runRecorder';
import { createRunStorage } from '../runStorage';

const FREE_RUN = { runId: 'run', teamId: 'u17', assignment: null };
const TIMED_RUN = {
  ...FREE_RUN,
  assignment: { taskContent: { runPlan: { intervals: [{ workSec: 120, restSec: 60 }], repeats: 2 } } },
};

let database;
let locationSource;
let stepCounter;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await migrateDatabase(database);
  ({ locationSource, stepCounter } = createRunTestServices());
  setElapsedSec(0);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function setElapsedSec(elapsedSec) {
  locationSource.setCurrentTimeMs(STARTED_AT + elapsedSec * 1000);
}

/** A new app process on the same device: it shares only the database and the location task. */
function launchProcess(userId = 'player') {
  jest.clearAllTimers();
  const app = { run: undefined, announcements: [], errors: [] };
  app.recorder = createRunRecorder({
    storage: createRunStorage(userId, async () => database),
    locationSource,
    stepCounter,
    getNotification: () => ({ title: 'title', body: 'body' }),
    onRunChanged: (run) => (app.run = run),
    onAnnouncement: ({ type }) => app.announcements.push(type),
    onError: (error) => app.errors.push(error),
  });
  locationSource.defineBackgroundTask(app.recorder.handleFixes);
  return app;
}

async function startRun(fields, fixes = []) {
  const app = launchProcess();
  await app.recorder.startRun(fields);
  for (const fix of fixes) await locationSource.deliverFixes([fix]);
  return app;
}

async function relaunchAt(elapsedSec, userId) {
  setElapsedSec(elapsedSec);
  const app = launchProcess(userId);
  await app.recorder.restoreRun();
  return app;
}

const getDistanceM = ({ run }) => Math.round(computeLiveMetrics(run.state).distanceM);

test('case 23: an app killed at 2,000 m offers to resume the same run', async () => {
  const fixes = buildFixes([700, 4]);
  await startRun(FREE_RUN, fixes.slice(0, 501));

  const app = await relaunchAt(600);
  expect(app.run).toMatchObject({
    session: { runId: 'run' },
    state: { status: 'paused' },
    isInterrupted: true,
  });
  expect(getDistanceM(app)).toBe(2000);
  expect(app.announcements).toEqual([]);
  expect(await locationSource.hasStartedUpdates()).toBe(false);

  await app.recorder.resumeRun();
  await locationSource.deliverFixes(fixes.slice(600));
  await app.recorder.finishRun();
  expect(summarizeRun(app.run.state).metrics).toMatchObject({
    distanceM: 2400,
    movingSec: 600,
    pausedSec: 100,
  });
});

test('a headless start continues the run and repeats no announcement', async () => {
  const fixes = buildFixes([180, 3]);
  await startRun(TIMED_RUN, fixes.slice(0, 130));

  const app = launchProcess();
  for (const fix of fixes.slice(130)) await locationSource.deliverFixes([fix]);
  expect(app.announcements).toEqual(['work']);
  expect(getDistanceM(app)).toBe(540);
});

test('without fixes the timer announces a boundary, and a relaunch does not repeat it', async () => {
  const app = await startRun(TIMED_RUN);
  setElapsedSec(120);
  await jest.advanceTimersByTimeAsync(500);
  expect(app.announcements).toEqual(['work', 'rest']);

  const relaunchedApp = await relaunchAt(121);
  await jest.advanceTimersByTimeAsync(500);
  expect(relaunchedApp.run.state.status).toBe('recording');
  expect(relaunchedApp.announcements).toEqual([]);
});

test('overlapping and repeated deliveries store each fix once', async () => {
  const fixes = buildFixes([100, 3]);
  const app = await startRun(FREE_RUN);
  await Promise.all(
    [fixes.slice(0, 60), fixes.slice(0, 60), fixes.slice(40)].map(locationSource.deliverFixes),
  );
  expect(getDistanceM(app)).toBe(300);
  expect(await database.selectRows("SELECT COUNT(*) AS fixCount FROM run_events WHERE type = 'fix'")).toEqual(
    [{ fixCount: 101 }],
  );
});

test('location updates continue through Pause and stop at Finish', async () => {
  const { recorder } = await startRun(FREE_RUN, buildFixes([10, 3]));
  await recorder.pauseRun();
  expect(await locationSource.hasStartedUpdates()).toBe(true);
  await recorder.finishRun();
  expect(await locationSource.hasStartedUpdates()).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('a finished run is offered again, with its step history, until it is cleared', async () => {
  jest
    .spyOn(stepCounter, 'readHistory')
    .mockImplementation(async (timesMs) => timesMs.map((t) => ({ t, count: (t - STARTED_AT) * 0.003 })));
  const { recorder } = await startRun(TIMED_RUN, buildFixes([150, 3]));
  await recorder.finishRun();

  const app = await relaunchAt(90_000);
  expect(summarizeRun(app.run.state).metrics).toMatchObject({
    distanceM: 450,
    steps: 450,
    intervals: [{ steps: 360 }, { steps: 90 }],
  });
  await app.recorder.clearRun();
  expect((await relaunchAt(90_001)).run).toBeNull();
  expect(await database.selectRows('SELECT * FROM run_events')).toEqual([]);
});

describe('deleting events', () => {
  async function countEvents() {
    const [{ rowCount }] = await database.selectRows('SELECT count(*) AS rowCount FROM run_events');
    return rowCount;
  }

  test('clearing a long run resolves first, and its events are deleted afterwards', async () => {
    const app = await startRun(FREE_RUN);
    await locationSource.deliverFixes(buildFixes([3600, 3]));
    await app.recorder.clearRun();
    expect(app.run).toBeNull();
    expect(await countEvents()).toBeGreaterThan(0);
    await jest.advanceTimersByTimeAsync(0);
    expect(await countEvents()).toBe(0);
  });

  test('a launch finishes an interrupted deletion and keeps the run of another user', async () => {
    await startRun(FREE_RUN, buildFixes([10, 3]));
    await createRunStorage('teammate', async () => database).appendEvents('cleared', [
      { type: 'tick', t: STARTED_AT },
    ]);
    await relaunchAt(20, 'teammate');
    await jest.advanceTimersByTimeAsync(0);
    expect(await database.selectRows('SELECT DISTINCT run_id FROM run_events')).toEqual([{ run_id: 'run' }]);
  });
});

test('a second start does not replace the active run', async () => {
  const app = await startRun(FREE_RUN);
  await app.recorder.startRun({ ...FREE_RUN, runId: 'second' });
  expect(app.run.session.runId).toBe('run');
});

test('another user sees no run, and the orphaned location task is stopped', async () => {
  await startRun(FREE_RUN, buildFixes([10, 3]));
  expect((await relaunchAt(11, 'teammate')).run).toBeNull();
  expect(await locationSource.hasStartedUpdates()).toBe(false);
});

test('a muted run stays silent after a headless start', async () => {
  const { recorder } = await startRun(TIMED_RUN);
  await recorder.setMuted(true);
  const app = launchProcess();
  await locationSource.deliverFixes(buildFixes([130, 3]));
  expect(getDistanceM(app)).toBe(390);
  expect(app.announcements).toEqual([]);
});

test('a full disk interrupts nothing, and the events are stored once there is room', async () => {
  const fixes = buildFixes([100, 3]);
  const app = await startRun(FREE_RUN);
  jest.spyOn(database, 'runStatements').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await locationSource.deliverFixes(fixes.slice(0, 50));
  expect(app.run.hasStorageError).toBe(true);

  await locationSource.deliverFixes(fixes.slice(50));
  expect(app.run.hasStorageError).toBe(false);
  expect(app.errors).toHaveLength(1);
  expect(getDistanceM(await relaunchAt(500))).toBe(300);
});

test('a run that cannot be stored does not start', async () => {
  jest.spyOn(database, 'runStatements').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(startRun(FREE_RUN)).rejects.toMatchObject({ reason: 'storageFull' });
  expect(await locationSource.hasStartedUpdates()).toBe(false);
});
