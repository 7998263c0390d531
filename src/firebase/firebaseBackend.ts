import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, writeBatch } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/logic/api';
import { AppError } from '@/logic/errors';
import type { Backend } from '@/services/backend';

import type { FirebaseClients } from './clients';
import { runSdkOperation } from './errors';
import { subscribeToSource } from './subscribeToSource';

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  return {
    observeUser: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { userId: user.uid, email: user.email, providerName: user.displayName }),
      ),

    signInWithToken: (customToken) =>
      runSdkOperation(async () => void (await signInWithCustomToken(auth, customToken))),

    signInWithProvider: ({ providerId, ...tokens }) =>
      runSdkOperation(
        async () => void (await signInWithCredential(auth, new OAuthProvider(providerId).credential(tokens))),
      ),

    signOut: () => runSdkOperation(() => signOut(auth)),

    subscribeToQuery: (source, observer) => subscribeToSource(firestore, source, observer),

    commitWrites: (userId, writes) =>
      runSdkOperation(async () => {
        await auth.authStateReady();
        if (auth.currentUser?.uid !== userId)
          throw new AppError('signedOut', 'userId is not the signed-in user');
        const batch = writeBatch(firestore);
        for (const write of writes) {
          if (write.type === 'delete') batch.delete(doc(firestore, write.path));
          else batch.set(doc(firestore, write.path), write.data, { merge: write.type === 'merge' });
        }
        await batch.commit();
      }),

    callFunction: <Name extends CallableName>(name: Name, input: CallableInput<Name>) =>
      runSdkOperation(async () => {
        // The SDK encodes an undefined property as null; a JSON round trip omits it.
        const result = await httpsCallable(functions, name)(JSON.parse(JSON.stringify(input)));
        return result.data as CallableOutput<Name>;
      }),

    resetConnection: () =>
      runSdkOperation(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}
