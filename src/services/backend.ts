import type { CallableInput, CallableName, CallableOutput } from '@/logic/api';
import type { AppError } from '@/logic/errors';

export type Unsubscribe = () => void;

export type QueryFilter = readonly [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains',
  value: unknown,
];

export interface CollectionSource {
  type: 'collection' | 'collectionGroup';
  /** The collection's path, or the collection id of a group. */
  path: string;
  filters?: readonly QueryFilter[];
  orderBy?: readonly [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

export type QuerySource = CollectionSource | { type: 'document'; path: string };

export interface QueryObserver {
  /** A document source gives zero or one document. An unchanged document keeps its object identity. */
  onSnapshot(documents: readonly object[], isFromCache: boolean): void;
  onError(error: AppError): void;
}

export type DocumentWrite =
  { type: 'set' | 'merge'; path: string; data: object } | { type: 'delete'; path: string };

export interface AuthUser {
  userId: string;
  email: string | null;
  /** The name that a social provider supplied. */
  providerName: string | null;
}

export interface ProviderCredential {
  providerId: 'google.com' | 'apple.com';
  idToken: string;
  rawNonce?: string;
  /** Apple's code for one token request. It expires after five minutes. */
  authorizationCode?: string;
}

/** Authentication, Firestore and Cloud Functions. Every method rejects with an `AppError`. */
export interface Backend {
  observeUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signInWithToken(customToken: string): Promise<void>;
  signInWithProvider(credential: ProviderCredential): Promise<void>;
  /** The providers that are linked to the signed-in user. */
  listProviderIds(): Promise<string[]>;
  /** Ends the signed-in user's authorization of the app at Apple. `credential` must be fresh. */
  revokeProviderToken(credential: ProviderCredential): Promise<void>;
  signOut(): Promise<void>;
  subscribeToQuery(source: QuerySource, observer: QueryObserver): Unsubscribe;
  /** One atomic batch. Rejects with `signedOut` unless `userId` is signed in; never settles offline. */
  commitWrites(userId: string, writes: readonly DocumentWrite[]): Promise<void>;
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
  /** Reopens the Firestore streams without waiting for their backoff. */
  resetConnection(): Promise<void>;
}
