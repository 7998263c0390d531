import { AppError, type ErrorReason, isErrorReason } from '@/logic/errors';

const REASON_BY_SDK_CODE: Record<string, ErrorReason> = {
  'permission-denied': 'forbidden',
  'invalid-argument': 'invalidInput',
  unauthenticated: 'signedOut',
  'resource-exhausted': 'rateLimited',
  'auth/too-many-requests': 'rateLimited',
  'auth/account-exists-with-different-credential': 'emailInUse',
};

/** An unreachable function reports `internal` or `not-found`, so unlisted codes mean `unavailable`. */
export function convertSdkError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code, message, details } = error as {
    code?: string;
    message?: string;
    details?: { reason?: unknown };
  };
  const reason = isErrorReason(details?.reason)
    ? details.reason
    : (REASON_BY_SDK_CODE[String(code).replace('functions/', '')] ?? 'unavailable');
  return new AppError(reason, message ?? String(error), { cause: error });
}

export async function runSdkOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw convertSdkError(error);
  }
}
