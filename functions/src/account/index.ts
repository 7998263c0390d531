import type { Feature } from '../feature';
import { getAppStatus } from './appStatus';
import { deleteAccount, resumeAccountDeletions } from './deleteAccount';
import { exportAccountData } from './exportAccountData';
import { mailFeedback } from './mailFeedback';

export const accountFeature: Feature = {
  callables: { getAppStatus, exportAccountData, deleteAccount },
  triggers: { mailFeedback },
  jobs: { resumeAccountDeletions },
};
