import { act, cleanup, renderRouter } from 'expo-router/testing-library';

import { startApp } from '@/startApp';
import { useOverlayState } from '@/store/overlays';

import { createFakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { createMemoryDatabase } from './sqlDatabase';
import { buildTeamDocuments } from './teamDocuments';

let stopApp = null;

afterEach(() => {
  cleanup();
  stopApp?.();
  stopApp = null;
  useOverlayState.setState(useOverlayState.getInitialState());
  jest.useRealTimers();
});

/**
 * Renders the app's real routes at `path` on fake services, with the team of `buildTeamDocuments`
 * and `documents`. A null `userId` is signed out. Resolves to the services. Timers are Jest's fake ones.
 */
export async function renderApp(userId, path, { documents = {}, isFailingSource, ...serviceOverrides } = {}) {
  const database = await createMemoryDatabase();
  const backend = createFakeBackend({
    userId,
    isFailingSource,
    documents: { ...buildTeamDocuments(), ...documents },
  });
  const services = createFakeServices({ backend, openDatabase: async () => database, ...serviceOverrides });
  stopApp = startApp(services);
  renderRouter('./app', { initialUrl: path });
  await act(async () => {});
  return services;
}
