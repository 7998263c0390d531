import type { CallableInput, CallableName, CallableOutput } from '@/logic/api';
import { getServices } from '@/services';

/** Calls a Cloud Function. Rejects with an `AppError`, whose reason is `unavailable` when offline. */
export function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  return getServices().backend.callFunction(name, input);
}
