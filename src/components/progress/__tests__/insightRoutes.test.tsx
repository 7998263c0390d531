import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getRunPath, getTeamDocumentPath } from '@/logic/paths';
import { DAY_MS } from '@/logic/time';
import { enqueueUpload } from '@/store/session';
import { renderApp } from '@test/support/renderApp';
import { buildPostDocument, buildRunDocument } from '@test/support/statisticsDocuments';
import { buildTaskDocuments, buildTeamDocuments, TEAM_ID } from '@test/support/teamDocuments';

/** One task a day from two days ago backwards. `player` completed all of them and `teammate` none. */
function buildHistory(taskCount: number) {
  const tasks = Array.from({ length: taskCount }, (_, index) =>
    buildTaskDocuments({
      taskId: `task-${index}`,
      title: `Session ${index + 1}`,
      dueAt: Date.now() - (index + 2) * DAY_MS,
      reportsByPlayerId: { player: {} },
    }),
  );
  return Object.assign({}, ...tasks.map(({ documents }) => documents));
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('My Progress counts a streak that is longer than one page, and pages the history', async () => {
  await renderApp('player', '/progress', { documents: buildHistory(102) });
  expect(await screen.findByLabelText('tasks in a row: 102')).toBeOnTheScreen();
  expect(screen.queryByText('Session 6')).toBeNull();
  await pressButton('Show more');
  expect(screen.getByText('Session 25')).toBeOnTheScreen();

  expect(screen.getByText('100 tasks in a row')).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText('100 tasks in a row')).toBeNull();
});

test('My Progress includes and marks a run that awaits upload', async () => {
  const { connectivityMonitor } = await renderApp('player', '/progress');
  const run = buildRunDocument({ distanceM: 6200, best1KmSec: 232 });
  const path = getRunPath(run.id);
  await act(async () => {
    connectivityMonitor.setConnected(false);
    await enqueueUpload({ clientId: path, label: 'Run', writes: [{ type: 'set', path, data: run }] });
  });
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Best 1 km: 3:52/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Kilometres per week.*: 6.2/)).toBeOnTheScreen();
});

test('a post that is deleted before its upload never reaches the server', async () => {
  const { backend, connectivityMonitor } = await renderApp('player', '/feed', { documents: buildHistory(1) });
  await act(async () => connectivityMonitor.setConnected(false));
  await pressButton('Share');
  await pressButton(/Session 1/);
  await pressButton('Post to feed');
  await pressButton('More actions for Post by Mia Kern');
  await pressButton('Delete post');
  await pressButton('Delete post');
  await act(async () => connectivityMonitor.setConnected(true));
  expect(screen.getByText('Nothing shared yet')).toBeOnTheScreen();
  expect([...backend.documentsByPath.keys()].filter((path) => path.includes('/posts/'))).toEqual([]);
});

test('the feed skips a malformed post and counts a reaction before the server does', async () => {
  const documents = {
    [getTeamDocumentPath(TEAM_ID, 'posts', 'valid')]: buildPostDocument({ id: 'valid' }),
    [getTeamDocumentPath(TEAM_ID, 'posts', 'malformed')]: {
      ...buildPostDocument(),
      achievement: { type: 'run' },
    },
  };
  await renderApp('teammate', '/feed', { documents });
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Thumbs up, 0 reactions' })));
  expect(screen.getByRole('checkbox', { name: 'Thumbs up, 1 reaction' })).toBeChecked();
});

test('a stored post of a run under 50 m shows no pace', async () => {
  const post = buildPostDocument({
    achievement: { type: 'run', taskTitle: null, distanceM: 2.1, movingSec: 1, paceSecPerKm: 476 },
  });
  await renderApp('teammate', '/feed', {
    documents: { [getTeamDocumentPath(TEAM_ID, 'posts', post.id)]: post },
  });
  expect(screen.getByLabelText('per km: –')).toBeOnTheScreen();
});

test('a row of Team Analysis opens the player page on the same period', async () => {
  await renderApp('coach', '/progress', { documents: buildHistory(2) });
  expect(screen.getByLabelText('2 of 4 tasks: 50%')).toBeOnTheScreen();
  await pressButton('Mia Kern · 100% · 2 of 2 tasks');
  expect(screen).toHavePathname('/players/player');
  expect(screen.getByLabelText('2 of 2 due so far: 100%')).toBeOnTheScreen();
});

test('the player page lists upcoming tasks, dates a late one, and starts a task for that player', async () => {
  const lateTask = buildTaskDocuments({ taskId: 'late', dueAt: Date.parse('2025-03-05T11:00Z') });
  Object.assign(lateTask.assignments[0], { status: 'late', completedAt: Date.now() });
  const documents = { ...lateTask.documents, ...buildTaskDocuments({ title: 'Sprints' }).documents };
  const { backend } = await renderApp('coach', '/players/player', { documents });
  expect(screen.getByText(/^Late · .+ · due Wed, 5 Mar$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sprints/ })).toHaveTextContent(/Open · /);

  backend.callFunction.mockResolvedValue({ revision: 1 });
  await pressButton('Assign task');
  await pressButton('Assign to 1 player');
  expect(backend.callFunction).toHaveBeenCalledWith(
    'saveTask',
    expect.objectContaining({ assignees: { type: 'players', playerIds: ['player'] } }),
  );
});

test('the page of a former player keeps results and leaves out runs', async () => {
  const path = getTeamDocumentPath(TEAM_ID, 'memberships', 'player');
  const documents = { ...buildHistory(2), [path]: { ...buildTeamDocuments()[path], active: false } };
  await renderApp('coach', '/players/player', { documents });
  expect(screen.getByLabelText('2 of 2 due so far: 100%')).toBeOnTheScreen();
  expect(screen.getByText('Former player')).toBeOnTheScreen();
  expect(screen.queryByText('Personal bests')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Assign task' })).toBeNull();
});
