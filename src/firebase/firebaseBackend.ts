import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/logic/api';
import { AppError } from '@/logic/errors';
import type { Backend } from '@/services/backend';

import type { FirebaseClients } from './clients';
import { convertSdkError, runSdkOperation } from './errors';
import { revokeProviderToken, signInWithProvider } from './providerSignIn';

/** A browser needs the Firestore SDK neither for Sign-in nor to show the cache, so it is a chunk of its own. */
const loadFirestore = () => import('./firestore');

export function createFirebaseBackend({ app, auth, functions }: FirebaseClients): Backend {
  return {
    observeUser: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { userId: user.uid, email: user.email, providerName: user.displayName }),
      ),

    signInWithToken: (customToken) =>
      runSdkOperation(async () => void (await signInWithCustomToken(auth, customToken))),

    signInWithProvider: (credential) => runSdkOperation(() => signInWithProvider(auth, credential)),

    listProviderIds: () =>
      runSdkOperation(async () => {
        await auth.authStateReady();
        return auth.currentUser?.providerData.map(({ providerId }) => providerId) ?? [];
      }),

    revokeProviderToken: (credential) => runSdkOperation(() => revokeProviderToken(auth, credential)),

    signOut: () => runSdkOperation(() => signOut(auth)),

    subscribeToQuery(source, observer) {
      const subscription = loadFirestore()
        .then(({ subscribeToSource }) => subscribeToSource(app, source, observer))
        .catch((error: unknown) => observer.onError(convertSdkError(error)));
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },

    commitWrites: (userId, writes) =>
      runSdkOperation(async () => {
        await auth.authStateReady();
        if (auth.currentUser?.uid !== userId)
          throw new AppError('signedOut', 'userId is not the signed-in user');
        await (await loadFirestore()).commitBatch(app, writes);
      }),

    callFunction: <Name extends CallableName>(name: Name, input: CallableInput<Name>) =>
      runSdkOperation(async () => {
        // The SDK encodes an undefined property as null; a JSON round trip omits it.
        const result = await httpsCallable(functions, name)(JSON.parse(JSON.stringify(input)));
        return result.data as CallableOutput<Name>;
      }),

    resetConnection: () => runSdkOperation(async () => (await loadFirestore()).reopenStreams(app)),
  };
}
