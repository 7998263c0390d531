import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments } from '@test/support/teamDocuments';

const CALF_RAISE = { name: 'Calf raise', sets: 2, reps: 12 };

function buildRehabTask() {
  return buildTaskDocuments({
    title: 'Ankle stability',
    kind: 'rehab',
    painLimit: 4,
    exercises: [CALF_RAISE],
    reportsByPlayerId: {
      player: {
        pain: 6,
        note: 'Swollen again',
        exerciseResults: [{ planned: CALF_RAISE, sets: [{ done: true, reps: 9 }, { done: false }] }],
      },
    },
  });
}

test('Task Results opens the linked row and uploads a reply', async () => {
  const { documents, occurrence } = buildRehabTask();
  const { backend } = await renderApp('assistant', `/results/${occurrence.id}?playerId=player`, {
    documents,
  });
  expect(await screen.findByText('1 × 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 2 completed')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Reply' }));
  fireEvent.changeText(await screen.findByLabelText('Your reply'), ' Skip tomorrow. ');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send reply' })));

  expect(backend.commitWrites).toHaveBeenCalledWith('assistant', [
    {
      type: 'set',
      path: `teams/u17/reviews/${occurrence.id}_player_assistant`,
      data: expect.objectContaining({ playerId: 'player', authorId: 'assistant', text: 'Skip tomorrow.' }),
    },
  ]);
  expect(screen.getByText('Nobody needs attention')).toBeOnTheScreen();
});

test('a recorded run opens its summary', async () => {
  const runResult = { planned: null, distanceM: 5000, movingSec: 1498, workIntervals: [] };
  const { documents, occurrence } = buildTaskDocuments({
    kind: 'run',
    reportsByPlayerId: { player: { runId: 'run1', runResult } },
  });
  await renderApp('coach', `/results/${occurrence.id}`, { documents });
  const runLink = await screen.findByRole('link', { name: 'Open the recorded run of Mia Kern' });
  expect(runLink).toHaveTextContent('5:00');
  await act(async () => fireEvent.press(runLink));
  expect(screen).toHavePathname('/runs/run1');
});

test('the alerts screen gives each reason and clears an acknowledged result', async () => {
  await renderApp('coach', '/alerts', { documents: buildRehabTask().documents });
  expect(await screen.findByText('Pain 6/10, limit 4')).toBeOnTheScreen();
  expect(screen.getByText('Only 1 of 2 sets')).toBeOnTheScreen();
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Acknowledge Ankle stability of Mia Kern' })),
  );
  expect(await screen.findByText('Nobody needs attention')).toBeOnTheScreen();
});

test('an unknown occurrence shows the not-found state', async () => {
  await renderApp('coach', '/results/unknown');
  expect(await screen.findByText('Off the track')).toBeOnTheScreen();
});
