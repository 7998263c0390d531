/** Every failure that a screen can explain, with the status code that carries it over the wire. */
export const ERROR_CODE_BY_REASON = {
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  unavailable: 'unavailable',
  rateLimited: 'resource-exhausted',
  storageFull: 'resource-exhausted',
  unknown: 'internal',
  codeIncorrect: 'invalid-argument',
  codeExpired: 'failed-precondition',
  emailInUse: 'already-exists',
  inviteInvalid: 'not-found',
  playerLimit: 'resource-exhausted',
  staffLimit: 'resource-exhausted',
  teamLimit: 'resource-exhausted',
  groupLimit: 'resource-exhausted',
  groupNameTaken: 'already-exists',
  ownsTeam: 'failed-precondition',
  staleRevision: 'aborted',
  dueInPast: 'failed-precondition',
  duePassed: 'failed-precondition',
  noDates: 'failed-precondition',
  noAssignees: 'failed-precondition',
} as const;

export type ErrorReason = keyof typeof ERROR_CODE_BY_REASON;

/** `message` is for developers; screens translate `reason`. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(ERROR_CODE_BY_REASON, value);
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'unknown';
}
