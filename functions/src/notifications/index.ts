import type { Feature } from '../feature';
import { claimPushToken } from './pushTokens';
import { sendReminders } from './reminderJob';
import { remindPlayers } from './remindPlayers';
import { notifyPainAlert, notifyReview } from './resultMessages';
import { notifyTaskChange } from './taskChanges';

export const notificationFeature: Feature = {
  callables: { claimPushToken, remindPlayers },
  triggers: { notifyTaskChange, notifyReview, notifyPainAlert },
  jobs: { sendReminders: { schedule: '*/5 * * * *', runJob: sendReminders } },
};
