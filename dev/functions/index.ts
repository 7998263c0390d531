import { onDocumentCreated } from 'firebase-functions/firestore';

import { createFunctions } from '@functions/createFunctions';

import { createDevDependencies } from './dependencies';

module.exports = {
  ...createFunctions(createDevDependencies),
  /** The cheapest possible trigger: the baseline of `resultLatencyRatio`. */
  echoBenchmarkWrite: onDocumentCreated('benchmarkRequests/{requestId}', ({ data, params }) =>
    data?.ref.firestore.doc('benchmarkReplies/latest').set(params),
  ),
};
