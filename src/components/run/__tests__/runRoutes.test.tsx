import { range } from 'd3-array';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { AppError } from '@/logic/errors';
import { createRunSubject } from '@/logic/feed/postSubjects';
import { createRunDocuments, getRunDetailPath } from '@/logic/run/documents';
import { summarizeRun } from '@/logic/run/summary';
import { MINUTE_MS } from '@/logic/time';
import { updatePreferences } from '@/store/preferences';
import { simulateRun } from '@dev/simulation/simulateRun';
import { renderApp } from '@test/support/renderApp';
import { buildFixes, FOUR_BY_400_PLAN, STARTED_AT } from '@test/support/runFixes';
import { createRunTestServices } from '@test/support/runServices';
import { buildPostDocument, buildRunDocument } from '@test/support/statisticsDocuments';
import { buildTaskDocuments, buildTeamDocuments, TEAM_ID } from '@test/support/teamDocuments';

const MEMBERSHIP_PATH = `teams/${TEAM_ID}/memberships/player`;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(async () => {});
}

/** Ends on the summary of the unsaved run. */
async function recordTaskRun(durationSec) {
  const { documents, assignments } = buildTaskDocuments({
    title: 'Track session',
    kind: 'run',
    runPlan: FOUR_BY_400_PLAN,
  });
  const services = await renderApp('player', `/runs/record?assignmentId=${assignments[0].id}`, { documents });
  services.locationSource.setCurrentTimeMs(STARTED_AT);
  await pressButton('Start');
  await act(() => services.locationSource.deliverFixes(buildFixes([durationSec, 4])));
  expect(screen.getByText('Interval 1 of 4')).toBeOnTheScreen();
  await pressButton('Finish');
  await pressButton('Finish run');
  return { ...services, taskPath: `/assignments/${assignments[0].id}` };
}

function listDocuments({ documentsByPath }, pathPattern) {
  return [...documentsByPath].filter(([path]) => pathPattern.test(path)).map(([, document]) => document);
}

const listRuns = (backend) => listDocuments(backend, /^runs\/[^/]+$/);
const listCompletions = (backend) => listDocuments(backend, /\/completions\//);

const openPath = (path) => act(async () => router.navigate(path));

async function enterRating(effort, note) {
  fireEvent.press(await screen.findByRole('radio', { name: `Effort ${effort}` }));
  fireEvent.changeText(screen.getByLabelText('Note for your coach'), note);
  await act(async () => {});
}

function dropRunSnapshots(backend) {
  const { subscribeToQuery } = backend;
  backend.subscribeToQuery = (source, observer) =>
    source.path.startsWith('runs') ? () => {} : subscribeToQuery(source, observer);
}

/** Ends on the completed task. */
async function saveRatedTaskRun({ isConnected = true, hasRunSnapshots = true } = {}) {
  const services = await recordTaskRun(90);
  if (!hasRunSnapshots) dropRunSnapshots(services.backend);
  await act(async () => services.connectivityMonitor.setConnected(isConnected));
  await enterRating(9, 'Knee hurt');
  await pressButton('Save');
  await openPath(services.taskPath);
  return services;
}

async function correctRating(effort, note) {
  await pressButton('Correct');
  await enterRating(effort, note);
  await pressButton('Save');
}

async function reopenTask() {
  await pressButton('Mark as not done');
  await pressButton('Reopen task');
}

function refuseWrites(backend, isRefused) {
  backend.commitWrites.mockImplementation(async (_userId, writes) => {
    if (writes.some(isRefused)) throw new AppError('forbidden', 'The rules refused the write');
    backend.applyWrites(writes);
  });
}

function renderRecorder({ location = {}, steps = {} }) {
  const { locationSource, stepCounter } = createRunTestServices();
  return renderApp('player', '/runs/record', {
    locationSource: { ...locationSource, ...location },
    stepCounter: { ...stepCounter, ...steps },
  });
}

describe('saving', () => {
  test('a run keeps the effort and note that were submitted while it was unsaved', async () => {
    const { backend, taskPath } = await recordTaskRun(90);
    await enterRating(5, '');
    await openPath(taskPath);
    expect(screen.getByRole('button', { name: 'Review and save' })).toBeOnTheScreen();
    await enterRating(8, 'Windy');
    await pressButton('Mark done');
    await openPath(taskPath);
    await pressButton('Review and save');
    await pressButton('Save');
    const [run] = listRuns(backend);
    expect(run).toMatchObject({ effort: 8, note: 'Windy' });
    expect(listCompletions(backend)).toMatchObject([{ runId: run.id, effort: 8, note: 'Windy' }]);
  });

  test('a run whose completion is refused becomes a free run', async () => {
    const { backend } = await recordTaskRun(90);
    refuseWrites(backend, ({ path }) => path.includes('/completions/'));
    await pressButton('Save');
    expect(listRuns(backend)).toMatchObject([
      { teamId: TEAM_ID, assignmentId: null, free: true, distanceM: 360 },
    ]);
    expect(screen.getByText(/“Track session” .* kept as a free run/)).toBeOnTheScreen();
    expect(screen.getByText('Run saved')).toBeOnTheScreen();
  });

  test('the task is reported as completed only once the server has accepted it', async () => {
    const { backend } = await recordTaskRun(90);
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    backend.commitWrites.mockImplementation(() => response);
    await pressButton('Save');
    expect(screen.queryByText(/^Run saved/)).toBeNull();
    await act(async () => resolveResponse());
    expect(screen.getByText('Run saved and task completed')).toBeOnTheScreen();
  });

  test('a player whose removal is known is told before saving, and nothing is refused', async () => {
    const { backend } = await recordTaskRun(90);
    await act(async () =>
      backend.applyWrites([{ type: 'merge', path: MEMBERSHIP_PATH, data: { active: false } }]),
    );
    refuseWrites(backend, ({ data }) => data.teamId === TEAM_ID);
    expect(screen.getByText('You are no longer in this team')).toBeOnTheScreen();
    await pressButton('Save');
    expect(listRuns(backend)).toMatchObject([{ teamId: null, free: true }]);
    expect(screen.getByText('Saved as a free run')).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t be saved/)).toBeNull();
  });

  test('the run of a removed member is uploaded without a team', async () => {
    const { backend } = await recordTaskRun(90);
    refuseWrites(backend, ({ data }) => data.teamId === TEAM_ID);
    await pressButton('Save');
    expect(listRuns(backend)).toMatchObject([
      { teamId: null, assignmentId: null, free: true, distanceM: 360 },
    ]);
    expect(listDocuments(backend, /\/details\//)).toHaveLength(3);
  });

  test('an uploaded run that was never opened is listed offline, with its route, chart and correction', async () => {
    const { backend, connectivityMonitor } = await saveRatedTaskRun({ hasRunSnapshots: false });
    await correctRating(3, '');
    expect(listRuns(backend)).toMatchObject([{ effort: 3 }]);
    await act(async () => connectivityMonitor.setConnected(false));
    // Closes the idle listeners, so that only SQLite holds the run.
    await act(async () => jest.advanceTimersByTime(3 * MINUTE_MS));
    await openPath('/progress');
    await pressButton(/360\sm/);
    expect(screen.getByRole('button', { name: 'Open the route full screen' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open the speed chart full screen' })).toBeOnTheScreen();
    expect(screen.getByText('Effort 3 of 10')).toBeOnTheScreen();
  });

  test('a run of 59 s is saved as a free run and completes nothing', async () => {
    const { backend } = await recordTaskRun(59);
    expect(screen.getByText('Too short for this task')).toBeOnTheScreen();
    await pressButton('Save');
    expect(listRuns(backend)).toMatchObject([{ free: true }]);
    expect(listCompletions(backend)).toEqual([]);
  });

  test('a run of 40 m has no pace and no splits, and cannot be shared', async () => {
    await recordTaskRun(10);
    expect(screen.getByLabelText('per km: –')).toBeOnTheScreen();
    expect(screen.queryByText('Per km')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Share to team' })).toBeNull();
  });

  test('sharing an unsaved run saves it, completes its task and posts it', async () => {
    const { backend } = await recordTaskRun(90);
    await pressButton('Share to team');
    await pressButton('Post to feed');
    const [{ id: runId }] = listRuns(backend);
    expect(listCompletions(backend)).toMatchObject([{ runId, completedAt: STARTED_AT + 90_000 }]);
    expect(listDocuments(backend, /\/posts\//)).toMatchObject([{ runId }]);
    expect(screen).toHavePathname('/');
  });
});

describe('changing the report of a saved run', () => {
  test.each([
    ['is uploaded', true],
    ['awaits upload', false],
  ])('an offline correction reaches a run that %s', async (_description, isConnected) => {
    const { backend, connectivityMonitor } = await saveRatedTaskRun({ isConnected });
    await act(async () => connectivityMonitor.setConnected(false));
    await correctRating(3, '');
    await pressButton(/^Your recorded run/);
    expect(screen.getByText('Effort 3 of 10')).toBeOnTheScreen();
    expect(screen.queryByText('Knee hurt')).toBeNull();
    await act(async () => connectivityMonitor.setConnected(true));
    expect(listRuns(backend)).toMatchObject([{ distanceM: 360, effort: 3, note: '' }]);
  });

  test('a run whose corrected completion is refused still becomes a free run', async () => {
    const { backend, connectivityMonitor } = await saveRatedTaskRun({ isConnected: false });
    await correctRating(3, '');
    refuseWrites(backend, ({ path }) => path.includes('/completions/'));
    await act(async () => connectivityMonitor.setConnected(true));
    expect(listRuns(backend)).toMatchObject([{ free: true, effort: 3 }]);
  });

  test('an undo withdraws the note from the run', async () => {
    const { backend } = await saveRatedTaskRun();
    await reopenTask();
    expect(listRuns(backend)).toMatchObject([{ effort: 9, note: '' }]);
  });

  test('the run of a reopened task completes it again as of the end of the run', async () => {
    const { backend } = await saveRatedTaskRun();
    await reopenTask();
    await pressButton('Use your recorded run');
    const [run] = listRuns(backend);
    expect(run.note).toBe('Knee hurt');
    expect(listCompletions(backend)).toMatchObject([
      {
        undone: false,
        runId: run.id,
        completedAt: STARTED_AT + 90_000,
        effort: 9,
        runResult: { distanceM: 360 },
      },
    ]);
    expect(screen.queryByRole('button', { name: 'Use your recorded run' })).toBeNull();
  });

  test('the run can be added to a task that was marked done without it', async () => {
    const { backend, taskPath } = await saveRatedTaskRun();
    await reopenTask();
    await pressButton('Mark done');
    const [{ completedAt }] = listCompletions(backend);
    await openPath(taskPath);
    await pressButton('Use your recorded run');
    expect(listCompletions(backend)).toMatchObject([{ runId: listRuns(backend)[0].id, completedAt }]);
  });
});

describe('sharing', () => {
  test('a run task posts its figures once, and is then marked as shared everywhere', async () => {
    const { backend } = await saveRatedTaskRun();
    await pressButton('Share to team');
    await pressButton('Post to feed');
    expect(listDocuments(backend, /\/posts\//)).toMatchObject([
      { achievement: { type: 'run', distanceM: 360, movingSec: 90, paceSecPerKm: 250 } },
    ]);
    expect(screen.getByText('Shared')).toBeOnTheScreen();
    await pressButton(/^Your recorded run/);
    expect(screen.getByText('Shared')).toBeOnTheScreen();
    await openPath('/feed');
    await pressButton('Share');
    expect(await screen.findByText('Shared')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Track session/ })).toBeNull();
  });

  test('a post beyond the first page counts until it is deleted', async () => {
    const run = buildRunDocument({ id: 'run', endedAt: STARTED_AT });
    const postEntries = range(25).map((index) => [
      `teams/${TEAM_ID}/posts/${index}`,
      buildPostDocument({ ...(index === 0 && createRunSubject(run)), createdAt: STARTED_AT + index }),
    ]);
    const { backend } = await renderApp('player', '/runs/run', {
      documents: { 'runs/run': run, ...Object.fromEntries(postEntries) },
    });
    expect(screen.getByText('Shared')).toBeOnTheScreen();
    await act(async () => backend.applyWrites([{ type: 'delete', path: postEntries[0][0] }]));
    expect(screen.getByRole('button', { name: 'Share to team' })).toBeEnabled();
  });
});

test('the start screen shows the instructions and exercises of the task', async () => {
  const { documents, assignments } = buildTaskDocuments({
    kind: 'run',
    description: 'Jog for ten minutes before you start.',
    exercises: [{ name: 'High knees', sets: 2, reps: 20 }],
  });
  await renderApp('player', `/runs/record?assignmentId=${assignments[0].id}`, { documents });
  expect(screen.getByText('Jog for ten minutes before you start.')).toBeOnTheScreen();
  expect(screen.getByText(/^High knees\s·\s2\s×\s20/)).toBeOnTheScreen();
});

describe('permissions', () => {
  test('"while using", "always" and motion are requested in turn, and the last two do not block', async () => {
    const requestedNames = [];
    const createAccessCheck = (name, requestResult) => async (mode) => {
      if (mode === 'read') return 'undetermined';
      requestedNames.push(name);
      return requestResult;
    };
    await renderRecorder({
      location: {
        checkAccess: createAccessCheck('foreground', 'granted'),
        checkBackgroundAccess: createAccessCheck('background', 'denied'),
      },
      steps: { checkAccess: createAccessCheck('motion', 'denied') },
    });
    await pressButton('Continue');
    expect(requestedNames).toEqual(['foreground', 'background', 'motion']);
    expect(screen.getByText(/^Recording can stop while your screen is locked/)).toBeOnTheScreen();
    expect(screen.getByText(/^Steps aren’t counted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test.each([
    ['denied', 'Homestretch can’t use your location'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
  ])(
    'location access %s blocks Start until it is granted in the settings',
    async (initialAccess, expectedTitle) => {
      let access = initialAccess;
      await renderRecorder({
        location: { checkAccess: async () => access, openSettings: async () => (access = 'granted') },
      });
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
      await pressButton('Open settings');
      expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
    },
  );
});

test('case 20: each kilometre is spoken with its own split, in the current language', async () => {
  const { locationSource, speechOutput } = await renderApp('player', '/runs/record');
  const fixes = buildFixes([300, 1000 / 300], [340, 1000 / 330]);
  locationSource.setCurrentTimeMs(STARTED_AT);
  await pressButton('Start');
  await act(() => locationSource.deliverFixes(fixes.slice(0, 400)));
  await act(async () => updatePreferences({ language: 'de' }));
  await act(() => locationSource.deliverFixes(fixes.slice(400)));
  expect(speechOutput.speakText.mock.calls).toEqual([
    ['Kilometre 1 in 5 minutes', 'en'],
    ['Kilometer 2, 5 Minuten 30 Sekunden', 'de'],
  ]);
});

test.each([
  [
    'a target time',
    { intervals: [{ workSec: 120, restSec: 0 }], repeats: 1 },
    'Easy run',
    'Target reached, 2 minutes',
  ],
  [
    'a target distance',
    { targetMeters: 400, intervals: [], repeats: 1 },
    'Easy run',
    'Target reached, 400 metres',
  ],
  [
    'intervals',
    { intervals: [{ workSec: 60, restSec: 0 }], repeats: 2 },
    'Interval 1 of 2',
    'All intervals done',
  ],
])(
  'the end of %s is spoken and leaves the ring full',
  async (_description, runPlan, expectedTitle, expectedSpeech) => {
    const { documents, assignments } = buildTaskDocuments({ title: 'Easy run', kind: 'run', runPlan });
    const { locationSource, speechOutput } = await renderApp(
      'player',
      `/runs/record?assignmentId=${assignments[0].id}`,
      { documents },
    );
    locationSource.setCurrentTimeMs(STARTED_AT);
    await pressButton('Start');
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    await act(() => locationSource.deliverFixes(buildFixes([130, 4])));
    expect(speechOutput.speakText).toHaveBeenLastCalledWith(expectedSpeech, 'en');
    expect(screen.UNSAFE_getByType(ProgressRing).props.progress).toBe(1);
  },
);

test('staff see the trimmed route and the interval history, but no actions', async () => {
  const summary = summarizeRun(
    simulateRun({ startedAt: STARTED_AT, paceSecPerKm: 240, plan: FOUR_BY_400_PLAN }),
  );
  const { run, details } = createRunDocuments(summary, {
    id: 'run',
    userId: 'player',
    teamId: TEAM_ID,
    assignmentId: 'assignment',
    taskTitle: 'Track session',
    effort: 7,
    note: 'Windy',
  });
  const detailEntries = details.map((detail) => [getRunDetailPath('run', detail.id), detail]);
  await renderApp('coach', '/runs/run', {
    documents: { 'runs/run': run, ...Object.fromEntries(detailEntries) },
  });
  expect(screen.getByText('For privacy, the first and last 200 m are not shown.')).toBeOnTheScreen();
  expect(screen.getByText('Effort 7 of 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(More actions|Share)/ })).toBeNull();
  await pressButton('Interval history');
  expect(screen.getAllByText(/^Rest 1:00/)).toHaveLength(4);
});

test.each([
  ['left the team', { active: false }],
  ['became an assistant', { role: 'assistant' }],
])('Team Picker leads to the runs of a player who %s', async (_description, changes) => {
  await renderApp('player', '/teams', {
    documents: {
      [MEMBERSHIP_PATH]: { ...buildTeamDocuments()[MEMBERSHIP_PATH], ...changes },
      'runs/run': buildRunDocument({ id: 'run' }),
    },
  });
  expect(screen.getByText('Your runs')).toBeOnTheScreen();
  await pressButton(/^Free run/);
  expect(screen).toHavePathname('/runs/run');
  expect(screen.getByLabelText('km: 5.00')).toBeOnTheScreen();
});
