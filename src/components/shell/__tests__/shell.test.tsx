import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { showToast } from '@/store/overlays';
import { updatePreferences } from '@/store/preferences';
import { renderApp } from '@test/support/renderApp';

test('a signed-out user is redirected to sign-in', async () => {
  await renderApp(null, '/team');
  expect(screen).toHavePathname('/sign-in');
});

test('the tab bar switches between the four tabs', async () => {
  await renderApp('coach', '/');
  expect(screen.getAllByRole('tab')).toHaveLength(4);
  fireEvent.press(screen.getByRole('tab', { name: 'Team' }));
  expect(screen).toHavePathname('/team');
});

test('a toast follows its own navigation, but not one that the user starts afterwards', async () => {
  await renderApp('coach', '/');
  await act(async () => {
    showToast({ message: 'Saved' });
    router.navigate('/feed');
  });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Team' })));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a language change applies without a restart', async () => {
  await renderApp('player', '/');
  await act(async () => updatePreferences({ language: 'de' }));
  expect(screen.getByRole('tab', { name: 'Aufgaben' })).toBeOnTheScreen();
});

test('the offline label follows the connection', async () => {
  const { connectivityMonitor } = await renderApp('player', '/');
  await act(async () => connectivityMonitor.setConnected(false));
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  await act(async () => connectivityMonitor.setConnected(true));
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('an unknown path shows the not-found screen', async () => {
  await renderApp('player', '/no/such/page');
  expect(screen.getByText('Off the track')).toBeOnTheScreen();
});
