import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getRunPath } from '@/logic/paths';
import { createRunDocuments, getRunDetailPath } from '@/logic/run/documents';
import { summarizeRun } from '@/logic/run/summary';
import { DAY_MS } from '@/logic/time';
import { simulateRun } from '@dev/simulation/simulateRun';
import { APP_ROUTES, buildRoutePath } from '@test/support/appRoutes';
import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments, TEAM_ID } from '@test/support/teamDocuments';

const { task, occurrence, assignments, documents } = buildTaskDocuments({
  exercises: [{ name: 'Calf stretch', durationSec: 30 }],
  reportsByPlayerId: { teammate: { effort: 6, note: 'Tight calf' } },
});
const { run, details } = createRunDocuments(
  summarizeRun(simulateRun({ startedAt: Date.now() - DAY_MS, paceSecPerKm: 300, distanceM: 1200 })),
  {
    id: 'run',
    userId: 'player',
    teamId: TEAM_ID,
    assignmentId: null,
    taskTitle: null,
    effort: null,
    note: '',
  },
);
documents[getRunPath(run.id)] = run;
for (const detail of details) documents[getRunDetailPath(run.id, detail.id)] = detail;

const PARAMS = {
  taskId: task.id,
  occurrenceId: occurrence.id,
  assignmentId: assignments[0].id,
  playerId: 'player',
  runId: run.id,
  code: 'ABCD2345',
};

const RESULTS_BY_CALLABLE = {
  getInvite: { code: PARAMS.code, role: 'player', expiresAt: Date.now() + DAY_MS },
  previewInvite: {
    teamId: 'u19',
    teamName: 'U19',
    sport: 'Hockey',
    memberCount: 4,
    role: 'player',
    isMember: false,
  },
};

test.each(APP_ROUTES)(
  '$pattern renders for $role, also after its queries have failed',
  async ({ pattern, role }) => {
    const path = buildRoutePath(pattern, PARAMS);
    let isFailing = true;
    const { backend, crashReporter } = await renderApp(role === 'signedOut' ? null : role, path, {
      documents,
      isFailingSource: (source) => isFailing && /^(runs|teams\/.+\/)/.test(source.path),
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.queryByLabelText('Loading')).toBeNull();

    isFailing = false;
    backend.callFunction.mockImplementation(async (name) => RESULTS_BY_CALLABLE[name]);
    await act(async () => screen.queryAllByText('Try again').forEach((button) => fireEvent.press(button)));
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.queryAllByText('This didn’t load')).toEqual([]);
    expect(crashReporter.reportError).not.toHaveBeenCalled();
    expect(screen).toHavePathname(path);
    expect(screen.getAllByRole('heading')[0]).toBeVisible();
    expect(screen.queryByText('Off the track')).toBeNull();
    expect(findBareStrings(screen.toJSON())).toEqual([]);
  },
);

/** A browser tolerates a string outside `Text`; a phone throws. */
function findBareStrings(node) {
  if (Array.isArray(node)) return node.flatMap(findBareStrings);
  if (typeof node === 'string') return [node];
  return /Text|TSpan/.test(node.type) ? [] : findBareStrings(node.children ?? []);
}
