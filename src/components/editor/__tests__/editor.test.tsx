import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AppError } from '@/logic/errors';
import { HOUR_MS } from '@/logic/time';
import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments } from '@test/support/teamDocuments';

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function typeTitle(title: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), title));
}

test('a template is assigned to the whole team', async () => {
  const { backend } = await renderApp('coach', '/tasks/new?showTemplates=1');
  backend.callFunction.mockResolvedValue({ revision: 1 });
  await pressButton(/Legs and core/);
  await pressButton('Assign to 2 players');
  expect(backend.callFunction).toHaveBeenCalledWith(
    'saveTask',
    expect.objectContaining({
      expectedRevision: 0,
      assignees: { type: 'team' },
      taskContent: expect.objectContaining({ title: 'Legs and core', kind: 'strength' }),
    }),
  );
  expect(screen).toHavePathname('/');
});

test('a failed save keeps the form, a retry reuses the task id, and a second task needs confirmation', async () => {
  const { backend } = await renderApp('coach', '/tasks/new');
  await typeTitle('Core');
  await pressButton('Assign to 2 players');
  expect(screen.getByText('Homestretch can’t be reached. Try again later.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Core');

  backend.callFunction
    .mockRejectedValueOnce(new AppError('staleRevision', 'expectedRevision is 0, stored revision is 1'))
    .mockResolvedValueOnce({ revision: 1 });
  await typeTitle('Core and back');
  await pressButton('Assign to 2 players');
  await pressButton('Assign as a second task');
  const taskIds = backend.callFunction.mock.calls
    .filter(([name]) => name === 'saveTask')
    .map(([, input]) => input.taskId);
  expect(taskIds).toHaveLength(3);
  expect(taskIds[1]).toBe(taskIds[0]);
  expect(taskIds[2]).not.toBe(taskIds[0]);
});

test('an empty title is reported beside the field and the button, and the suggestion restores it', async () => {
  const { backend } = await renderApp('coach', '/tasks/new');
  await typeTitle('');
  await pressButton('Assign to 2 players');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Still to check: Title')).toBeOnTheScreen();
  expect(backend.callFunction).not.toHaveBeenCalledWith('saveTask', expect.anything());
  await pressButton('Use “Strength session”');
  expect(screen.queryByText('Still to check: Title')).toBeNull();
});

test('an assistant edits a task at its current revision', async () => {
  const { documents, task } = buildTaskDocuments();
  const { backend } = await renderApp('assistant', '/tasks/task/edit', { documents });
  backend.callFunction.mockResolvedValue({ revision: 2 });
  await typeTitle('Hips only');
  await pressButton('Save changes');
  expect(backend.callFunction).toHaveBeenCalledWith(
    'saveTask',
    expect.objectContaining({
      taskId: 'task',
      expectedRevision: 1,
      taskContent: expect.objectContaining({ title: 'Hips only' }),
      schedule: { dueAt: task.dueAt, repeatDays: null, repeatUntil: null },
    }),
  );
});

describe('after someone else saved the task', () => {
  async function saveConflictingTitle(otherChanges: object) {
    const { backend } = await renderApp('coach', '/tasks/task/edit', {
      documents: buildTaskDocuments().documents,
    });
    await typeTitle('Hips only');
    const data = { ...otherChanges, revision: 2 };
    await act(async () => backend.applyWrites([{ type: 'merge', path: 'teams/u17/tasks/task', data }]));
    backend.callFunction
      .mockRejectedValueOnce(new AppError('staleRevision', 'expectedRevision must be 2, received 1'))
      .mockResolvedValueOnce({ revision: 3 });
    await pressButton('Save changes');
    return backend;
  }

  test('"Keep both" saves changes to different fields at the new revision', async () => {
    const backend = await saveConflictingTitle({ description: 'Bring a mat' });
    expect(await screen.findByLabelText('With both changes')).toHaveTextContent(/Hips only.*Bring a mat/);
    await pressButton('Keep both');
    expect(backend.callFunction).toHaveBeenCalledWith(
      'saveTask',
      expect.objectContaining({
        expectedRevision: 2,
        taskContent: expect.objectContaining({ title: 'Hips only', description: 'Bring a mat' }),
      }),
    );
  });

  test('changes to the same field leave the choice of one version', async () => {
    await saveConflictingTitle({ title: 'Hamstrings only' });
    expect(await screen.findByRole('button', { name: 'Save my version' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Keep both' })).toBeNull();
  });
});

test.each([
  ['/tasks/task/edit', 'This is already past'],
  ['/tasks/unknown/edit', 'Off the track'],
  ['/tasks/new?duplicateOccurrenceId=unknown', 'Off the track'],
])('%s shows "%s" instead of the form', async (path, expectedHeading) => {
  const { documents } = buildTaskDocuments({ dueAt: Date.now() - HOUR_MS });
  await renderApp('coach', path, { documents });
  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a player is redirected away from the editor', async () => {
  await renderApp('player', '/tasks/new');
  expect(screen).toHavePathname('/');
});
