import { initializeApp } from 'firebase-admin/app';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CallableName } from '@/logic/api';
import { AppError, ERROR_CODE_BY_REASON } from '@/logic/errors';

import { createServerContext, type ServerDependencies } from './context';
import { CALLABLES, invokeCallable, JOBS, TRIGGER_GROUPS } from './handlers';

const JOB_TIMEOUT_SECONDS = 1800;

/** `createDependencies` runs on each invocation, because secrets have no value while a function is deployed. */
export function createFunctions(createDependencies: () => ServerDependencies): Record<string, unknown> {
  const app = initializeApp();
  const createContext = () => createServerContext(app, createDependencies());
  const functions: Record<string, unknown> = {};

  for (const name of Object.keys(CALLABLES) as CallableName[]) {
    functions[name] = onCall(async (request) => {
      try {
        return await invokeCallable(createContext(), request.auth?.uid ?? null, name, request.data);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        throw new HttpsError(ERROR_CODE_BY_REASON[error.reason], error.message, { reason: error.reason });
      }
    });
  }
  for (const [name, { document, triggers }] of Object.entries(TRIGGER_GROUPS)) {
    functions[name] = onDocumentWritten({ document, retry: true }, async ({ params, data }) => {
      const event = { params, before: data?.before.data(), after: data?.after.data() };
      for (const { handleEvent } of triggers) await handleEvent(createContext(), event);
    });
  }
  for (const [name, { schedule, runJob }] of Object.entries(JOBS)) {
    functions[name] = onSchedule({ schedule, timeZone: 'UTC', timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
      runJob(createContext()),
    );
  }
  return functions;
}
