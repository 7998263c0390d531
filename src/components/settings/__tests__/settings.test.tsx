import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createCompletionUpload } from '@/hooks/useOwnAssignments';
import { EMPTY_REPORT } from '@/logic/model/completion';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { getRunRecorder } from '@/store/liveRun';
import { enqueueUpload } from '@/store/session';
import { createAccountTestServices } from '@test/support/accountServices';
import { createFakeBackend } from '@test/support/fakeBackend';
import { renderApp } from '@test/support/renderApp';
import { buildTaskDocuments, buildTeamDocuments } from '@test/support/teamDocuments';

/** The installed version is 1.9.0. */
function renderPhone(path, { documents = {}, appVersion = null, hasPushGateway = true, ...options } = {}) {
  const backend = createFakeBackend({
    userId: 'player',
    documents: { ...buildTeamDocuments(), ...documents },
  });
  backend.callFunction.mockImplementation(async (name) =>
    name === 'getAppStatus' ? { appVersion, hasPushGateway } : undefined,
  );
  const services = createAccountTestServices({ platform: 'ios', permission: 'granted', ...options });
  return renderApp('player', path, { ...services, backend });
}

const pressButton = async (name) => {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
};
const getStoredUser = (backend) => backend.documentsByPath.get('users/player');

function buildTaskWithSecondTeam() {
  const { documents, assignments } = buildTaskDocuments();
  const teamDocuments = buildTeamDocuments();
  documents['teams/u19'] = { ...teamDocuments['teams/u17'], id: 'u19', name: 'U19' };
  documents['teams/u19/memberships/player'] = {
    ...teamDocuments['teams/u17/memberships/player'],
    teamId: 'u19',
  };
  return { documents, assignments };
}

describe('notifications', () => {
  test('permission is asked on request only, and then the token is claimed and stored', async () => {
    const { backend, notificationScheduler } = await renderPhone('/settings', { permission: 'undetermined' });
    expect(notificationScheduler.requestPermission).not.toHaveBeenCalled();
    await pressButton('Turn on notifications');
    expect(backend.callFunction).toHaveBeenCalledWith('claimPushToken', { token: 'device-token' });
    expect(getStoredUser(backend)).toMatchObject({ pushToken: 'device-token', pushPlatform: 'ios' });
  });

  test('a failed registration shows a notice until a retry succeeds', async () => {
    const { pushGateway } = await renderPhone('/settings', { permission: 'undetermined' });
    pushGateway.register.mockResolvedValueOnce(null);
    await pressButton('Turn on notifications');
    expect(screen.getByText(/couldn’t register/)).toBeOnTheScreen();
    await pressButton('Try again');
    expect(screen.queryByText(/couldn’t register/)).toBeNull();
  });

  test('a foreground message is displayed only if it is for the signed-in user', async () => {
    const { pushGateway, notificationScheduler } = await renderPhone('/settings');
    for (const userId of ['teammate', 'player'])
      pushGateway.receiveMessage({ title: userId, body: '', data: { userId, teamId: 'u17' } });
    expect(notificationScheduler.showNotification.mock.calls.map(([{ title }]) => title)).toEqual(['player']);
  });

  test('a tap from a cold start selects the team and opens the task', async () => {
    const { documents, assignments } = buildTaskWithSecondTeam();
    await renderPhone('/', {
      documents,
      launchData: { userId: 'player', teamId: 'u17', assignmentId: assignments[0].id },
    });
    expect(screen).toHavePathname(`/assignments/${assignments[0].id}`);
  });

  test('a tap switches from the open team to that of the notification', async () => {
    const { documents, assignments } = buildTaskWithSecondTeam();
    const { notificationScheduler } = await renderPhone('/', {
      documents,
      launchData: { userId: 'player', teamId: 'u19' },
    });
    expect(screen.getByRole('button', { name: 'U19, switch team' })).toBeOnTheScreen();
    await act(async () =>
      notificationScheduler.tapNotification({
        userId: 'player',
        teamId: 'u17',
        assignmentId: assignments[0].id,
      }),
    );
    expect(screen).toHavePathname(`/assignments/${assignments[0].id}`);
    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });

  test('without a gateway the reminders are local alarms, which an offline completion cancels', async () => {
    const dueAt = Date.now() + DAY_MS;
    const { documents, assignments } = buildTaskDocuments({ dueAt, title: 'Core' });
    const services = await renderPhone('/settings', { documents, hasPushGateway: false });
    const getAlarms = () => services.notificationScheduler.replaceAlarms.mock.lastCall[0];
    expect(getAlarms()).toMatchObject([
      { fireAt: dueAt - HOUR_MS, title: 'Core', body: 'Due in 60 minutes.' },
      { fireAt: dueAt, title: 'Core', body: 'Due now. Tap to open it.' },
    ]);
    expect(services.pushGateway.register).not.toHaveBeenCalled();

    await act(async () => services.connectivityMonitor.setConnected(false));
    await act(() => enqueueUpload(createCompletionUpload(assignments[0], EMPTY_REPORT)));
    expect(getAlarms()).toEqual([]);
  });

  test('with a gateway no local alarm is set', async () => {
    const { notificationScheduler } = await renderPhone('/settings', {
      documents: buildTaskDocuments().documents,
    });
    expect(notificationScheduler.replaceAlarms.mock.calls).toEqual([[[]]]);
  });
});

test('an offline sign-out warns of pending uploads, and the token is invalidated on reconnect', async () => {
  const { connectivityMonitor, pushGateway, notificationScheduler, keyValueStorage } =
    await renderPhone('/settings');
  await act(async () => connectivityMonitor.setConnected(false));
  await act(async () => fireEvent(screen.getByLabelText('Replies from coaches'), 'valueChange', false));
  pushGateway.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await pressButton('Sign out');
  expect(await screen.findByText(/^1 change hasn’t been uploaded/)).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  expect(screen).toHavePathname('/sign-in');
  expect(notificationScheduler.clearNotifications).toHaveBeenCalled();

  await act(async () => connectivityMonitor.setConnected(true));
  expect(pushGateway.unregister).toHaveBeenCalledTimes(2);
  expect(keyValueStorage.listKeys().map(keyValueStorage.getItem).join()).not.toMatch(
    /device-token|player|u17/,
  );
});

describe('updates', () => {
  const MANDATORY_VERSION = { platform: 'ios', latest: '1.10.0', mandatory: true, storeUrl: null };

  test('a mandatory update blocks the app', async () => {
    await renderPhone('/settings', { appVersion: MANDATORY_VERSION });
    expect(screen.getByText('Time to update')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('a failed check is silent, and a mandatory update waits for pending uploads', async () => {
    const { backend, connectivityMonitor } = await renderApp(
      'player',
      '/settings',
      createAccountTestServices({ platform: 'ios' }),
    );
    expect(screen.queryByRole('alert')).toBeNull();

    let finishUpload;
    backend.commitWrites.mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
    await act(async () => connectivityMonitor.setConnected(false));
    await act(async () => fireEvent(screen.getByLabelText('Replies from coaches'), 'valueChange', false));
    backend.callFunction.mockResolvedValue({ appVersion: MANDATORY_VERSION, hasPushGateway: true });
    await act(async () => connectivityMonitor.setConnected(true));
    expect(screen.getByText(/^Version 1.10.0 is required/)).toBeOnTheScreen();
    await act(async () => finishUpload());
    expect(screen.getByText('Time to update')).toBeOnTheScreen();
  });

  test('a mandatory update leaves an active run alone, and sign-out warns of the run', async () => {
    const { backend, connectivityMonitor } = await renderApp(
      'player',
      '/settings',
      createAccountTestServices({ platform: 'ios' }),
    );
    await act(async () => connectivityMonitor.setConnected(false));
    await act(() => getRunRecorder().startRun({ runId: 'run', teamId: 'u17', assignment: null }));
    backend.callFunction.mockResolvedValue({ appVersion: MANDATORY_VERSION, hasPushGateway: true });
    await act(async () => connectivityMonitor.setConnected(true));
    expect(screen.getByText(/^Version 1.10.0 is required/)).toBeOnTheScreen();
    await pressButton('Sign out');
    expect(await screen.findByText(/current run isn’t saved/)).toBeOnTheScreen();
  });

  test('the installed version shows no notice, even if it is mandatory', async () => {
    await renderPhone('/settings', { appVersion: { ...MANDATORY_VERSION, latest: '1.9.0' } });
    expect(screen.getAllByText(/Version/).map(({ props }) => props.children)).toEqual([
      'Homestretch · Version 1.9.0',
    ]);
  });
});

test('feedback over the length limit or the hourly limit is refused and kept', async () => {
  const { backend } = await renderApp('player', '/settings');
  async function sendFeedback(text) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    await pressButton('Send feedback');
  }
  await pressButton(/Contact the makers/);
  await sendFeedback('x'.repeat(1001));
  expect(screen.getByText('Use up to 1,000 characters.')).toBeOnTheScreen();
  for (const text of 'abcde') {
    await sendFeedback(text);
    await pressButton(/Contact the makers/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  }
  await sendFeedback('sixth');
  expect(screen.getByText(/5 messages an hour/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('sixth');
  expect([...backend.documentsByPath.keys()].filter((path) => path.startsWith('feedback/'))).toHaveLength(5);
});

test('the privacy page names what teammates never see', async () => {
  await renderApp('player', '/settings/privacy');
  expect(screen.getByText(/never see your results/)).toBeOnTheScreen();
});

test('an owner cannot delete the account and is led to the team', async () => {
  await renderApp('coach', '/settings/delete-account');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await pressButton(/U17/);
  expect(screen).toHavePathname('/roster/edit');
});
