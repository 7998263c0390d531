import { randomUUID } from 'node:crypto';

import { createDevContext } from '@dev/server/devContext';

/**
 * A server context on an empty emulator project of its own, closed after the test file. No trigger
 * fires there: tests call the handlers in `TRIGGERS` and `JOBS` themselves.
 */
export function createIsolatedContext(overrides = {}) {
  const context = createDevContext({ pushSender: null, ...overrides }, `demo-${randomUUID().slice(0, 13)}`);
  openContexts.push(context);
  return context;
}

const openContexts = [];

afterAll(() => Promise.all(openContexts.map((context) => context.firestore.terminate())));
