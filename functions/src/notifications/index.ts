import type { Feature } from '../feature';
import { claimPushToken } from './pushTokens';
import { checkRemindersOfUser } from './reminderChecks';
import { runReminderJob } from './reminderJob';
import { remindPlayers } from './remindPlayers';
import { notifyPainAlert, notifyReview } from './resultMessages';
import { notifyTaskChange } from './taskChanges';

export const notificationFeature: Feature = {
  callables: { claimPushToken, remindPlayers },
  triggers: { notifyTaskChange, notifyReview, notifyPainAlert, checkRemindersOfUser },
  jobs: { sendReminders: { schedule: '*/5 * * * *', runJob: runReminderJob } },
};
