import { setInterval } from 'node:timers/promises';

import { JOBS } from '@functions/handlers';

import { createDevContext } from './devContext';

const JOB_INTERVAL_MS = 30_000;

/** The emulator runs no schedules, so every job runs here, far more often than in production. */
export async function runJobsRepeatedly(): Promise<void> {
  for await (const _tick of setInterval(JOB_INTERVAL_MS)) {
    for (const [name, { runJob }] of Object.entries(JOBS)) {
      await runJob(createDevContext()).catch((error: unknown) => console.error(`Job ${name} failed:`, error));
    }
  }
}
