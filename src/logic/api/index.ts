import type { z } from 'zod';

import { accountContracts } from './account';
import { assignmentContracts } from './assignments';
import { feedContracts } from './feed';
import { notificationContracts } from './notifications';
import { signInContracts } from './signIn';
import { taskContracts } from './tasks';
import { teamContracts } from './teams';

/** Every callable function: its access level, input schema and result type. */
export const CALLABLE_CONTRACTS = {
  ...signInContracts,
  ...teamContracts,
  ...taskContracts,
  ...assignmentContracts,
  ...feedContracts,
  ...notificationContracts,
  ...accountContracts,
};

type Contracts = typeof CALLABLE_CONTRACTS;
export type CallableName = keyof Contracts;
export type CallableAccess<Name extends CallableName> = Contracts[Name]['access'];
export type CallableInput<Name extends CallableName> = z.input<Contracts[Name]['input']>;
export type ParsedCallableInput<Name extends CallableName> = z.output<Contracts[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<Contracts[Name]['output']>;
