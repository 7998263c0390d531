import type { CallableAccess, CallableName, CallableOutput, ParsedCallableInput } from '@/logic/api';

import type { Caller } from './authorization';
import type { ServerContext } from './context';

/** Runs after the input was parsed and the contract's access level checked. */
export type CallableHandler<Name extends CallableName> = (
  context: ServerContext,
  input: ParsedCallableInput<Name>,
  caller: Caller<CallableAccess<Name>>,
) => Promise<CallableOutput<Name>>;

export type CallableHandlers = { [Name in CallableName]: CallableHandler<Name> };

export interface DocumentEvent {
  params: Record<string, string>;
  before: Record<string, unknown> | undefined;
  after: Record<string, unknown> | undefined;
}

/** Events repeat and arrive out of order, so a handler reads the current state itself. It is retried when it throws. */
export interface Trigger {
  /** A path pattern, such as `users/{userId}`. */
  document: string;
  handleEvent(context: ServerContext, event: DocumentEvent): Promise<void>;
}

export interface Job {
  /** In cron syntax, in UTC. */
  schedule: string;
  runJob(context: ServerContext): Promise<void>;
}

/** The key of a callable or a job becomes the name of a deployed function. */
export interface Feature {
  callables?: Partial<CallableHandlers>;
  triggers?: Record<string, Trigger>;
  jobs?: Record<string, Job>;
}
