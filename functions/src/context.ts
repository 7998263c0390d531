import { type App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { MailSender } from './mail/mailSender';
import type { PushSender } from './notifications/pushSender';

/** What an entry point hands in. */
export interface ServerDependencies {
  mailSender: MailSender;
  /** null where the operator runs no push gateway. */
  pushSender: PushSender | null;
  /** The makers' address, which receives feedback. */
  feedbackAddress: string;
}

/** Passed to every handler. Handlers read the time from here, so tests and seed data can choose it. */
export interface ServerContext extends ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  currentTimeMs: number;
}

export function createServerContext(
  app: App,
  dependencies: ServerDependencies,
  currentTimeMs = Date.now(),
): ServerContext {
  return { ...dependencies, firestore: getFirestore(app), auth: getAuth(app), currentTimeMs };
}
