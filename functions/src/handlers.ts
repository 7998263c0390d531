import { groups } from 'd3-array';
import { z } from 'zod';

import { CALLABLE_CONTRACTS, type CallableInput, type CallableName, type CallableOutput } from '@/logic/api';
import { AppError } from '@/logic/errors';

import { accountFeature } from './account';
import { assignmentFeature } from './assignments';
import { authorizeCaller } from './authorization';
import type { ServerContext } from './context';
import type { CallableHandlers, Feature, Job, Trigger } from './feature';
import { feedFeature } from './feed';
import { notificationFeature } from './notifications';
import { signInFeature } from './signIn';
import { taskFeature } from './tasks';
import { teamFeature } from './teams';

const FEATURES: Feature[] = [
  signInFeature,
  teamFeature,
  taskFeature,
  assignmentFeature,
  feedFeature,
  notificationFeature,
  accountFeature,
];

export const CALLABLES: CallableHandlers = Object.assign({}, ...FEATURES.map((feature) => feature.callables));
export const TRIGGERS: Record<string, Trigger> = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.triggers),
);
export const JOBS: Record<string, Job> = Object.assign({}, ...FEATURES.map((feature) => feature.jobs));

/** The triggers on one collection share a function, such as `onCompletionsWritten`, so a write costs one invocation. */
export const TRIGGER_GROUPS = Object.fromEntries(
  groups(Object.values(TRIGGERS), ({ document }) => document).map(([document, triggers]) => {
    const collectionId = document.split('/').at(-2) ?? '';
    return [
      `on${collectionId.charAt(0).toUpperCase()}${collectionId.slice(1)}Written`,
      { document, triggers },
    ];
  }),
);

const MAX_INPUT_LENGTH = 64 * 1024;

/** Parses the input, checks the caller's access and runs the handler. Throws `AppError` for every refusal. */
export async function invokeCallable<Name extends CallableName>(
  context: ServerContext,
  userId: string | null,
  name: Name,
  rawInput: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const { access, input: inputSchema } = CALLABLE_CONTRACTS[name];
  const inputLength = JSON.stringify(rawInput ?? null).length;
  if (inputLength > MAX_INPUT_LENGTH) {
    throw new AppError(
      'invalidInput',
      `The input must be at most ${MAX_INPUT_LENGTH} characters of JSON, received ${inputLength}`,
    );
  }
  const { data: input, error } = inputSchema.safeParse(rawInput);
  if (error) throw new AppError('invalidInput', z.prettifyError({ issues: error.issues.slice(0, 5) }));

  const caller = await authorizeCaller(context, access, userId, (input as { teamId: string }).teamId);
  // TypeScript cannot correlate the contract and the handler through the generic `name`.
  const handleCall = CALLABLES[name] as (...args: unknown[]) => Promise<CallableOutput<Name>>;
  return handleCall(context, input, caller);
}
