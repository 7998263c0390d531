import type { Feature } from '../feature';
import { copyWeek, rescheduleOccurrence } from './copyTasks';
import { reconcileDueTasks } from './reconcileJob';
import { saveOccurrence, saveTask, setOccurrenceSkipped, setTaskArchived } from './saveTask';

export const taskFeature: Feature = {
  callables: {
    saveTask,
    saveOccurrence,
    setOccurrenceSkipped,
    setTaskArchived,
    rescheduleOccurrence,
    copyWeek,
  },
  jobs: { reconcileDueTasks: { schedule: '*/10 * * * *', runJob: reconcileDueTasks } },
};
