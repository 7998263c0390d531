import { getApps, initializeApp } from 'firebase-admin/app';

import { createServerContext, type ServerContext } from '@functions/context';

import { createDevDependencies } from '../functions/dependencies';
import { PROJECT_ID, TOOL_ENVIRONMENT } from '../settings';

/** A server context on the emulators, for running handlers in this process. Only `PROJECT_ID` has triggers. */
export function createDevContext(
  overrides: Partial<ServerContext> = {},
  projectId = PROJECT_ID,
): ServerContext {
  Object.assign(process.env, TOOL_ENVIRONMENT);
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { ...createServerContext(app, createDevDependencies()), ...overrides };
}
