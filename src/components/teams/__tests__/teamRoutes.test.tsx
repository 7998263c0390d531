import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AppError } from '@/logic/errors';
import { createUser } from '@/logic/model/user';
import { MINUTE_MS } from '@/logic/time';
import { renderApp } from '@test/support/renderApp';
import { buildTeamDocuments, TEAM_ID } from '@test/support/teamDocuments';

const CODE = 'ABCD2345';
const OUTSIDER_DOCUMENTS = { 'users/outsider': createUser('outsider', 'Zoe Hart', 'en', 0) };
const STAFF_DOCUMENTS = {
  'teams/u17/groups/backs': { id: 'backs', teamId: TEAM_ID, name: 'Backs', playerIds: ['player'] },
  'teams/u17/absences/flu': {
    id: 'flu',
    teamId: TEAM_ID,
    playerId: 'player',
    startDate: '2025-03-03',
    endDate: '2025-03-09',
    createdAt: 0,
  },
};

function pressButton(name: string | RegExp): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('a malformed email is refused beside the field without a call', async () => {
  const { backend } = await renderApp(null, '/sign-in');
  fireEvent.changeText(screen.getByLabelText('Email'), 'coach@example');
  await pressButton('Email me a code');
  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(backend.callFunction).not.toHaveBeenCalledWith('requestCode', expect.anything());
});

test('a signed-in user without a name enters one and reaches the Team Picker', async () => {
  const { backend } = await renderApp('outsider', '/');
  fireEvent.changeText(screen.getByLabelText('Your name'), '  Zoe   Hart ');
  await pressButton('Continue');
  expect(backend.documentsByPath.get('users/outsider')).toMatchObject({ displayName: 'Zoe Hart' });
  expect(screen).toHavePathname('/teams');
});

test('a refused team keeps what was typed and names the limit', async () => {
  const { backend } = await renderApp('coach', '/teams/new');
  fireEvent.changeText(screen.getByLabelText('Team name'), 'U');
  fireEvent.changeText(screen.getByLabelText('Sport'), 'Rugby');
  await pressButton('Create team');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();

  backend.callFunction.mockRejectedValueOnce(new AppError('teamLimit', 'The user is in 20 teams'));
  fireEvent.changeText(screen.getByLabelText('Team name'), 'U19');
  await pressButton('Create team');
  expect(backend.callFunction).toHaveBeenLastCalledWith('createTeam', {
    teamId: expect.any(String),
    name: 'U19',
    sport: 'Rugby',
    timeZone: 'Europe/Berlin',
  });
  expect(screen.getByText(/up to 20 teams/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('U19');
});

test('the time zone search finds countries and German city names, and says what to try otherwise', async () => {
  await renderApp('coach', '/teams/new');
  await pressButton(/^Time zone/);
  const searchField = await screen.findByLabelText('Search by major city');
  for (const searchText of ['Germany', 'München']) {
    fireEvent.changeText(searchField, 'Kleinkleckersdorf');
    expect(await screen.findByText(/Search for the capital or a large city/)).toBeOnTheScreen();
    fireEvent.changeText(searchField, searchText);
    expect(await screen.findByText('Berlin')).toBeOnTheScreen();
  }
});

test('after joining, the team opens only once the memberships listener has it', async () => {
  const { backend } = await renderApp('outsider', '/join', { documents: OUTSIDER_DOCUMENTS });
  const preview = {
    teamId: TEAM_ID,
    teamName: 'U17',
    sport: 'Football',
    memberCount: 4,
    role: 'player',
    isMember: false,
  };
  backend.callFunction.mockResolvedValueOnce(preview).mockResolvedValueOnce({ teamId: TEAM_ID });
  fireEvent.changeText(screen.getByLabelText('Team code or link'), 'abcd-2345');
  await pressButton('Find team');
  await pressButton('Join team');
  expect(backend.callFunction).toHaveBeenLastCalledWith('joinTeam', { code: CODE });
  expect(screen).toHavePathname(`/join/${CODE}`);

  const data = {
    ...buildTeamDocuments()['teams/u17/memberships/player'],
    id: 'outsider',
    userId: 'outsider',
  };
  await act(async () => backend.applyWrites([{ type: 'set', path: 'teams/u17/memberships/outsider', data }]));
  expect(screen).toHavePathname('/');
});

test('an assistant retries a failed invite and shares the player link, with no role toggle', async () => {
  const { backend, contentSharer } = await renderApp('assistant', '/roster/invite');
  backend.callFunction.mockResolvedValueOnce({ code: CODE, role: 'player', expiresAt: Date.now() });
  await pressButton('Try again');
  await pressButton('Share link');
  expect(contentSharer.shareText).toHaveBeenCalledWith(
    'Join U17 on Homestretch: https://homestretch.example/join/ABCD2345\nTeam code: ABCD-2345',
  );
  expect(screen.queryByRole('radio', { name: 'Assistant' })).toBeNull();
});

test('while the server is unreachable, the last invite of a role is shown until it expires', async () => {
  const { backend } = await renderApp('coach', '/roster/invite');
  const selectRole = (name: string) => act(async () => fireEvent.press(screen.getByRole('radio', { name })));
  backend.callFunction.mockResolvedValueOnce({
    code: CODE,
    role: 'player',
    expiresAt: Date.now() + 5 * MINUTE_MS,
  });
  await pressButton('Try again');
  await selectRole('Assistant');
  expect(screen.queryByText('ABCD-2345')).toBeNull();

  await selectRole('Player');
  expect(await screen.findByText('ABCD-2345')).toBeOnTheScreen();
  expect(screen.getByText(/^Saved link/)).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(6 * MINUTE_MS));
  expect(screen.queryByText('ABCD-2345')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
});

test.each([
  ['coach', ['Omar Haddad', 'Ada Obi', 'Mia Kern'], 1],
  ['assistant', ['U17', 'Ada Obi', 'Mia Kern'], 1],
  ['player', ['U17'], 0],
])('the Roster gives the %s menus for %j', async (userId, names, groupLabelCount) => {
  await renderApp(userId, '/team', { documents: STAFF_DOCUMENTS });
  const menuButtons = screen.getAllByRole('button', { name: /^More actions/ });
  expect(menuButtons).toHaveLength(names.length);
  names.forEach((name, index) => expect(menuButtons[index]).toHaveAccessibleName(`More actions for ${name}`));
  expect(screen.queryAllByText('Player · Backs')).toHaveLength(groupLabelCount);
});

test.each([
  ['coach', '/roster/edit'],
  ['assistant', '/team'],
])('Edit Team leaves the %s at %s', async (userId, pathname) => {
  await renderApp(userId, '/roster/edit');
  expect(screen).toHavePathname(pathname);
});

test.each([
  ['/roster/groups', '1 player · Mia'],
  ['/roster/absences', '3 Mar – 9 Mar 2025 · 7 days'],
])('%s lists "%s"', async (path, text) => {
  await renderApp('coach', path, { documents: STAFF_DOCUMENTS });
  expect(screen.getByText(text)).toBeOnTheScreen();
});
