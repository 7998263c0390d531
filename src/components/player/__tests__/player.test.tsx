import { range } from 'd3-array';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import type { Assignment } from '@/logic/model/assignment';
import type { Completion } from '@/logic/model/completion';
import { getTeamDocumentPath } from '@/logic/paths';
import { DAY_MS, MINUTE_MS } from '@/logic/time';
import { useNotificationState } from '@/store/notifications';
import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments, TEAM_ID } from '@test/support/teamDocuments';

const SQUAT = { name: 'Squat', sets: 2, reps: 10, weightKg: 40, restSec: 60 };
const STRENGTH_TASK = { kind: 'strength' as const, title: 'Legs', exercises: [SQUAT] };
const RUN_TASK = { kind: 'run' as const, runPlan: { targetMeters: 10_000, intervals: [], repeats: 1 } };

function buildStaffCompletion(): Partial<Assignment> {
  const completedAt = Date.now();
  return { status: 'done', completedAt, completedBy: 'staff', staffCompletion: { completedAt } };
}

async function renderTask(
  taskSpec: Parameters<typeof buildTaskDocuments>[0],
  overrides: Partial<Assignment> = {},
  otherDocuments = {},
) {
  const { documents, assignments } = buildTaskDocuments(taskSpec);
  const assignment = { ...assignments[0]!, ...overrides };
  const assignmentPath = getTeamDocumentPath(TEAM_ID, 'assignments', assignment.id);
  const services = await renderApp('player', `/assignments/${assignment.id}`, {
    documents: { ...otherDocuments, ...documents, [assignmentPath]: assignment },
  });
  const getCompletion = () =>
    services.backend.documentsByPath.get(getTeamDocumentPath(TEAM_ID, 'completions', assignment.id));
  return {
    assignment,
    getCompletion,
    /** Stores the assignment as it was rendered, with `changes`, as the server would. */
    updateAssignment: (changes: Partial<Assignment>) =>
      act(async () =>
        services.backend.applyWrites([
          { type: 'set', path: assignmentPath, data: { ...assignment, ...changes } },
        ]),
      ),
    expectCompletion: (expected: Partial<Completion>) =>
      waitFor(() => expect(getCompletion()).toMatchObject(expected)),
    getSpokenTexts: () => jest.mocked(services.speechOutput.speakText).mock.calls.map(([text]) => text),
  };
}

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function fillField(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

test('Tasks moves an assignment to Overdue when its due time passes', async () => {
  const { documents } = buildTaskDocuments({ ...STRENGTH_TASK, dueAt: Date.now() + 5 * MINUTE_MS });
  await renderApp('player', '/', { documents });
  expect(screen.queryByLabelText('Overdue')).toBeNull();
  expect(screen.queryByRole('button', { name: /overdue$/ })).toBeNull();
  await advanceTime(7 * MINUTE_MS);
  expect(screen.getByRole('button', { name: '1 overdue' })).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Overdue')).getByText('Legs')).toBeOnTheScreen();
});

test('Tasks offers to share a streak only after the notification prompt is answered', async () => {
  const completedTasks = range(5).map((index) =>
    buildTaskDocuments({
      taskId: `task${index}`,
      dueAt: Date.now() - index * DAY_MS,
      reportsByPlayerId: { player: {} },
    }),
  );
  await renderApp('player', '/', {
    documents: Object.assign({}, ...completedTasks.map(({ documents }) => documents)),
  });
  act(() => useNotificationState.setState({ permission: 'undetermined' }));
  expect(screen.getByText('Never miss a task')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Achievement')).toBeNull();
  await pressControl('Not now');
  expect(await screen.findByLabelText('Achievement')).toBeOnTheScreen();
});

test('a plain Mark done reports no exercise results, and Undo reverses it', async () => {
  const { expectCompletion } = await renderTask(STRENGTH_TASK);
  await pressControl('Mark done');
  await expectCompletion({ undone: false, exerciseResults: [], durationSec: null, effort: null });
  expect(screen).toHavePathname('/');
  await pressControl('Undo');
  await expectCompletion({ undone: true });
});

test('a checked set starts the rest timer, and an edited unchecked set is asked about', async () => {
  const { expectCompletion, getCompletion, getSpokenTexts } = await renderTask(STRENGTH_TASK);
  await pressControl('Squat, set 1', 'checkbox');
  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  await advanceTime(61_000);
  expect(getSpokenTexts()).toEqual(['Rest is over']);

  await fillField('Squat, set 2: weight', '900');
  await pressControl('Mark done');
  expect(screen.getByText(/^Enter up to 500\skg\.$/)).toBeOnTheScreen();
  await fillField('Squat, set 2: weight', '42,5');
  await pressControl('Mark done');
  expect(getCompletion()).toBeUndefined();
  await pressControl('Count as done');
  const sets = [
    { done: true, reps: 10, weightKg: 40 },
    { done: true, reps: 10, weightKg: 42.5 },
  ];
  await expectCompletion({ exerciseResults: [{ planned: SQUAT, sets }] });
});

test('a changed weight carries to later sets in the session and the form, without a question', async () => {
  const planned = { ...SQUAT, sets: 3 };
  const { expectCompletion } = await renderTask({ ...STRENGTH_TASK, exercises: [planned] });
  await pressControl('Guide me');
  await fillField('Squat, set 1: weight', '45');
  await advanceTime(1000);
  await pressControl('Done');
  expect(screen.getAllByText('Set 2 of 3 · 10 reps · 45 kg')).toHaveLength(2);

  await pressControl('Back');
  await pressControl('Squat, set 2', 'checkbox');
  await fillField('Squat, set 2: weight', '50');
  await pressControl('Mark done');
  const sets = [
    { done: true, reps: 10, weightKg: 45 },
    { done: true, reps: 10, weightKg: 50 },
    { done: false, reps: 10, weightKg: 50 },
  ];
  await expectCompletion({ exerciseResults: [{ planned, sets }] });
});

test.each([
  ['7,5', '37:30'],
  ['7.5', '37.30'],
  ['7,50', '37,5'],
])('case 5: "%s" km in "%s" minutes is 7,500 m in 2,250 s', async (distanceText, timeText) => {
  const { expectCompletion } = await renderTask(RUN_TASK);
  await fillField('Distance', distanceText);
  await pressControl('Mark done');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  await fillField('Time', '1:30');
  expect(screen.getByText(/^Too fast for this distance/)).toBeOnTheScreen();
  await fillField('Time', timeText);
  await pressControl('Mark done');
  await expectCompletion({
    runId: null,
    runResult: { planned: RUN_TASK.runPlan, distanceM: 7500, movingSec: 2250, workIntervals: [] },
  });
});

test('clearing both fields of a refused typed run removes its errors', async () => {
  await renderTask(RUN_TASK);
  await fillField('Distance', '10');
  await fillField('Time', '1:30');
  await pressControl('Mark done');
  await fillField('Distance', '');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Too fast/)).toBeNull();
  await fillField('Time', '');
  expect(screen.queryByText('Fill this in.')).toBeNull();
});

test('ambiguous entries show their reading, and implausible ones are asked about together', async () => {
  const sprint = { name: '30 m sprint', test: { unit: 'sec', betterDirection: 'lower' } } as const;
  const jump = { name: 'Long jump', test: { unit: 'cm', betterDirection: 'higher' } } as const;
  const { getCompletion } = await renderTask({ kind: 'athletic', exercises: [sprint, jump] });
  await fillField('30 m sprint: Your result', '4:52');
  await fillField('Long jump: Your result', '1,85');
  await fillField('Time taken (optional)', '1:30');
  expect(screen.getByText('Read as 1.85 cm.')).toBeOnTheScreen();
  expect(screen.getByText(/^Read as 1 min 30 s\./)).toBeOnTheScreen();
  await pressControl('Mark done');
  expect(
    await screen.findByText('30 m sprint: 4 min 52 s Long jump: 1.85 cm Time taken: 1 min 30 s'),
  ).toBeOnTheScreen();
  await pressControl('Keep editing');
  expect(getCompletion()).toBeUndefined();

  await fillField('30 m sprint: Your result', '4,52 s');
  await fillField('Long jump: Your result', '1,85 m');
  await fillField('Time taken (optional)', '1 h 30');
  expect(screen.getByText('Read as 185 cm.')).toBeOnTheScreen();
  await pressControl('Mark done');
  await waitFor(() =>
    expect(getCompletion()).toMatchObject({
      durationSec: 5400,
      exerciseResults: [{ testValue: 4.52 }, { testValue: 185 }],
    }),
  );
});

test('a correction keeps completedAt and the recorded run', async () => {
  const run = {
    runId: 'run',
    runResult: { planned: null, distanceM: 5000, movingSec: 1500, workIntervals: [] },
  };
  const { assignment, expectCompletion } = await renderTask({
    ...RUN_TASK,
    reportsByPlayerId: { player: run },
  });
  await pressControl('Correct');
  expect(screen.queryByLabelText('Distance')).toBeNull();
  await pressControl('Effort 8', 'radio');
  await pressControl('Save');
  await expectCompletion({ ...run, effort: 8, completedAt: assignment.completedAt! });
});

test('a guided circuit speaks each step and fills in the sets and the duration', async () => {
  const { expectCompletion, getSpokenTexts } = await renderTask({
    kind: 'athletic',
    circuit: { rounds: 2, workSec: 20, restSec: 10 },
    exercises: [{ name: 'Burpees' }],
  });
  await pressControl('Guide me');
  await advanceTime(MINUTE_MS);
  expect(getSpokenTexts()).toEqual([
    'Get ready: Burpees, Round 1 of 2',
    'Go. 20 seconds',
    '5 seconds',
    'Rest 10 seconds. Next: Burpees, Round 2 of 2',
    'Go. 20 seconds',
    '5 seconds',
    'Finished. Well done',
  ]);
  await pressControl('Review');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  await pressControl('Mark done');
  await expectCompletion({ durationSec: 55 });
});

test('the timer of one exercise checks it without reporting a duration', async () => {
  await renderTask({
    exercises: [
      { name: 'Calves', durationSec: 30 },
      { name: 'Hips', durationSec: 30 },
    ],
  });
  await pressControl('Start timer for Hips');
  await advanceTime(36_000);
  await pressControl('Back to task');
  expect(screen.getByRole('checkbox', { name: 'Hips' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Calves' })).not.toBeChecked();
  expect(screen.getByLabelText('Time taken (optional)')).toHaveDisplayValue('');
});

test('pain above the limit says to stop, and a medical task cannot be shared', async () => {
  await renderTask({ kind: 'rehab', painLimit: 3, reportsByPlayerId: { player: { pain: 3 } } });
  expect(screen.queryByRole('button', { name: 'Share to team' })).toBeNull();
  await pressControl('Correct');
  expect(screen.queryByText('Stop training now')).toBeNull();
  await pressControl('Pain 4', 'radio');
  expect(screen.getByText('Stop training now')).toBeOnTheScreen();
});

test('a later date of a repeat is completed only after confirmation', async () => {
  const earlierDate = buildTaskDocuments();
  const { getCompletion, expectCompletion } = await renderTask(
    { dueAt: Date.now() + 8 * DAY_MS },
    {},
    earlierDate.documents,
  );
  await pressControl('Mark done');
  await pressControl('Cancel');
  expect(getCompletion()).toBeUndefined();
  await pressControl('Mark done');
  await pressControl('Use this date');
  await expectCompletion({ undone: false });
});

test('a completion by staff is labelled, shows its acknowledgement and cannot be undone', async () => {
  await renderTask(STRENGTH_TASK, {
    ...buildStaffCompletion(),
    latestReview: { authorId: 'coach', text: '', createdAt: Date.now(), isCurrent: true },
  });
  expect(screen.getByText('Entered by staff')).toBeOnTheScreen();
  expect(screen.getByText('Seen by Jana Weber')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as not done' })).toBeNull();
});

test('details that were added to a staff completion can be removed', async () => {
  const { expectCompletion } = await renderTask(
    { kind: 'cooldown' },
    { ...buildStaffCompletion(), completedBy: 'player', effort: 4 },
  );
  await pressControl('Remove my details');
  await pressControl('Remove');
  await expectCompletion({ undone: true });
  expect(await screen.findByText('Entered by staff')).toBeOnTheScreen();
});

test('entries outlast staff completing and reopening the assignment', async () => {
  const { updateAssignment, expectCompletion } = await renderTask({ kind: 'cooldown' });
  await pressControl('Soreness 8', 'radio');
  await updateAssignment(buildStaffCompletion());
  expect(await screen.findByText(/^What you entered is still here/)).toBeOnTheScreen();
  await pressControl('Add details');
  expect(screen.getByRole('radio', { name: 'Soreness 8' })).toBeChecked();

  await fillField('Note for your coach', 'Tight calves');
  await updateAssignment({ staffCompletion: null });
  await pressControl('Mark done');
  await expectCompletion({ soreness: 8, note: 'Tight calves' });
});

test('a cancelled assignment says so and cannot be completed', async () => {
  await renderTask(STRENGTH_TASK, { cancelledAt: Date.now() });
  expect(await screen.findByText('This task was cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});

test('a completed assignment that staff cancelled can be corrected but not undone', async () => {
  await renderTask({ reportsByPlayerId: { player: { effort: 6 } } }, { cancelReason: 'archived' });
  expect(screen.getByText(/Your result still counts/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Correct' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as not done' })).toBeNull();
});

test('a completion that is undone while staff cancel its assignment can be restored', async () => {
  const { assignment, updateAssignment, expectCompletion } = await renderTask({
    reportsByPlayerId: { player: { effort: 6 } },
  });
  await pressControl('Mark as not done');
  await updateAssignment({ cancelReason: 'unassigned' });
  await pressControl('Reopen task');
  await expectCompletion({ undone: true });
  await pressControl('Restore my result');
  await expectCompletion({ undone: false, effort: 6, completedAt: assignment.completedAt! });
  expect(screen.getByLabelText('Effort: 6')).toBeOnTheScreen();
});
