import { range } from 'd3-array';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AppError } from '@/logic/errors';
import { DAY_MS, MINUTE_MS } from '@/logic/time';
import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments, TEAM_ID } from '@test/support/teamDocuments';

const TITLE = 'Hips and hamstrings';

const queryButton = (name) => screen.queryByRole('button', { name });

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('the empty state links to the templates, and to the invite while the team has no players', async () => {
  const { backend } = await renderApp('coach', '/');
  expect(queryButton('Start from a template')).toBeOnTheScreen();
  expect(queryButton('Invite players')).toBeNull();

  await act(async () =>
    backend.applyWrites(
      ['player', 'teammate'].map((userId) => ({
        type: 'delete',
        path: `teams/${TEAM_ID}/memberships/${userId}`,
      })),
    ),
  );
  await pressButton('Invite players');
  expect(screen).toHavePathname('/roster/invite');
});

test('an open task moves to Overdue when its due time passes', async () => {
  const { documents } = buildTaskDocuments({
    dueAt: Date.now() + 5 * MINUTE_MS,
    reportsByPlayerId: { player: {} },
  });
  await renderApp('coach', '/', { documents });
  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Overdue' })).toBeNull();
  await act(async () => jest.advanceTimersByTime(6 * MINUTE_MS));
  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test.each([
  [{ type: 'players', playerIds: ['player'] }, ['player'], 'Mia Kern'],
  [{ type: 'players', playerIds: ['player', 'teammate'] }, ['player', 'teammate'], 'Mia Kern and Ada Obi'],
  [{ type: 'players', playerIds: ['player', 'teammate'] }, ['teammate'], 'Ada Obi'],
  [{ type: 'players', playerIds: ['a', 'b', 'c', 'd'] }, ['a', 'b', 'c', 'd'], '4 players'],
  [{ type: 'players', playerIds: ['player'] }, [], 'Nobody assigned'],
  [{ type: 'groups', groupIds: ['deleted'] }, [], 'Deleted group · Nobody assigned'],
])('a card for %j with assignments for %j says "%s"', async (assignees, playerIds, expectedText) => {
  const { documents, occurrence } = buildTaskDocuments();
  occurrence.assignees = assignees;
  occurrence.resultsByPlayerId = Object.fromEntries(playerIds.map((id) => [id, { status: 'open' }]));
  await renderApp('coach', '/', { documents });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('0/0')).toBeNull();
});

describe('history beyond the first page', () => {
  const buildHistory = () =>
    Object.assign(
      {},
      ...range(1, 31).map(
        (dayCount) =>
          buildTaskDocuments({
            taskId: `task${dayCount}`,
            title: `Session ${dayCount}`,
            dueAt: Date.now() - (dayCount + 1) * DAY_MS,
          }).documents,
      ),
    );

  test('loads on request until none is left', async () => {
    await renderApp('coach', '/', { documents: buildHistory() });
    await pressButton('Show earlier tasks');
    expect(queryButton('Show earlier tasks')).toBeNull();
  });

  test('is reached by a search', async () => {
    await renderApp('coach', '/', { documents: buildHistory() });
    fireEvent.changeText(screen.getByLabelText('Search tasks'), 'session 30');
    expect(await screen.findByText('Session 30')).toBeOnTheScreen();
    expect(screen.queryByText('Session 1')).toBeNull();
  });
});

test('a refused move keeps its sheet open with the reason', async () => {
  const { documents, occurrence } = buildTaskDocuments({ dueAt: Date.now() + 5 * DAY_MS });
  const { backend } = await renderApp('coach', '/', { documents });
  backend.callFunction.mockRejectedValue(
    new AppError('staleRevision', 'expectedRevision must be 2, received 1'),
  );
  await pressButton(`More actions for ${TITLE}`);
  await pressButton('Move');
  fireEvent.press(await screen.findByRole('radio', { name: 'Tomorrow' }));
  await pressButton(/^Move to/);

  expect(backend.callFunction).toHaveBeenLastCalledWith(
    'saveOccurrence',
    expect.objectContaining({ taskId: 'task', localDate: occurrence.localDate, expectedRevision: 1 }),
  );
  expect(screen.getByText('Someone else changed this task in the meantime.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
});

test('the current week starts at today, and shows its earlier days on request or for a search', async () => {
  const { documents } = buildTaskDocuments({ dueAt: Date.parse('2027-01-11T17:00Z') });
  await renderApp('coach', '/', { documents });
  jest.setSystemTime(Date.parse('2027-01-14T12:00Z'));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Week' })));
  expect(screen.getByText('Today · Thu, 14 Jan')).toBeOnTheScreen();
  expect(screen.queryByText('Wed, 13 Jan')).toBeNull();
  await pressButton('Show 1 earlier task');
  expect(screen.getByText(TITLE)).toBeOnTheScreen();

  await pressButton('Hide earlier days');
  expect(screen.queryByText(TITLE)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Search tasks'), 'hips');
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a failed week copy is retried with the same request id', async () => {
  const { documents } = buildTaskDocuments({ dueAt: Date.now() });
  const { backend } = await renderApp('assistant', '/', { documents });
  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
  await pressButton('Copy week');
  await pressButton('Copy to the following week');
  expect(screen.getByText('Homestretch can’t be reached. Try again later.')).toBeOnTheScreen();
  const failedCall = backend.callFunction.mock.lastCall;
  expect(failedCall).toEqual([
    'copyWeek',
    expect.objectContaining({ requestId: expect.any(String), weekCount: 1 }),
  ]);

  backend.callFunction.mockResolvedValue({ taskCount: 1 });
  await pressButton('Copy to the following week');
  expect(backend.callFunction.mock.lastCall).toEqual(failedCall);
  expect(screen.getByText('1 task added')).toBeOnTheScreen();
});

test('a week copy starts without rescheduled tasks and sends the ticked ones', async () => {
  const copy = buildTaskDocuments({ taskId: 'copy', title: 'Sprints', dueAt: Date.now() });
  copy.occurrence.rescheduledFromId = 'original_2025-03-05';
  const documents = { ...copy.documents, ...buildTaskDocuments({ dueAt: Date.now() }).documents };
  const { backend } = await renderApp('coach', '/', { documents });
  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
  await pressButton('Copy week');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Hips/, checked: true }));
  expect(queryButton('Copy to the following week')).toBeDisabled();
  fireEvent.press(screen.getByRole('checkbox', { name: /^Sprints, Rescheduled/, checked: false }));
  await pressButton('Copy to the following week');
  expect(backend.callFunction).toHaveBeenLastCalledWith(
    'copyWeek',
    expect.objectContaining({ taskIds: ['copy'] }),
  );
});

test('the archive lists only archived tasks, restores one and opens its results', async () => {
  const archived = buildTaskDocuments({ taskId: 'archived', title: 'Old plan' });
  archived.task.archived = true;
  const documents = { ...archived.documents, ...buildTaskDocuments().documents };
  const { backend } = await renderApp('coach', '/tasks/archive', { documents });
  backend.callFunction.mockResolvedValue({ revision: 2 });
  expect(queryButton(`Restore ${TITLE}`)).toBeNull();
  await pressButton('Restore Old plan');
  expect(backend.callFunction).toHaveBeenLastCalledWith('setTaskArchived', {
    teamId: TEAM_ID,
    taskId: 'archived',
    archived: false,
  });
  await pressButton(/Whole team/);
  expect(screen).toHavePathname(`/results/${archived.occurrence.id}`);
});
