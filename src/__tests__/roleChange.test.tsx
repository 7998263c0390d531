import { act, screen } from 'expo-router/testing-library';

import { createOccurrenceQuery } from '@/firebase/queries/core';
import { getTeamDocumentPath } from '@/logic/paths';
import { getSession } from '@/store/session';
import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments, TEAM_ID } from '@test/support/teamDocuments';

const TEAMMATE_NOTE = 'Tight calf';
const { occurrence, documents } = buildTaskDocuments({
  reportsByPlayerId: { teammate: { effort: 6, note: TEAMMATE_NOTE } },
});

const waitForCacheWrites = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function changeRole({ backend }, role) {
  const path = getTeamDocumentPath(TEAM_ID, 'memberships', 'assistant');
  await act(async () => backend.applyWrites([{ type: 'merge', path, data: { role } }]));
  await waitForCacheWrites();
}

test("an assistant who becomes a player keeps no teammate's note in SQLite or in memory", async () => {
  const services = await renderApp('assistant', `/results/${occurrence.id}`, { documents });
  const database = await services.openDatabase();
  const readCache = async () =>
    JSON.stringify(await database.selectRows('SELECT data_json FROM query_cache'));
  await waitForCacheWrites();
  expect(await readCache()).toContain(TEAMMATE_NOTE);

  await changeRole(services, 'player');
  expect(await readCache()).not.toContain(TEAMMATE_NOTE);
  expect(
    getSession().queryRegistry.getQueryState(createOccurrenceQuery(TEAM_ID, occurrence.id)).data,
  ).toBeUndefined();
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Your role has changed to Player.')).toBeOnTheScreen();
});

test('staff drafts outlast a handover but not the staff role, and other drafts stay', async () => {
  const staffKeys = [
    `taskEditor:${TEAM_ID}:new`,
    `group:${TEAM_ID}:new`,
    `review:${TEAM_ID}:a`,
    `team:${TEAM_ID}`,
    'reply:a',
  ];
  const otherKeys = ['feedback', 'team:new', 'assignment:a:report'];
  const services = await renderApp('assistant', '/', { documents });
  const { draftStore } = getSession();
  const draftKeys = [...staffKeys, ...otherKeys];
  act(() => draftKeys.forEach((key) => draftStore.writeDraft(key, 'text')));
  const listKeptKeys = () =>
    draftKeys.filter(
      (key) => draftStore.readDraft(key) ?? services.keyValueStorage.getItem(`draft:assistant:${key}`),
    );

  await changeRole(services, 'coach');
  expect(listKeptKeys()).toEqual(draftKeys);
  await changeRole(services, 'player');
  expect(listKeptKeys()).toEqual(otherKeys);
});
