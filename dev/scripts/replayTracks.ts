import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { applyRunEvents, createRunState } from '@/logic/run/engine';
import type { RunEvent } from '@/logic/run/events';
import { summarizeRun } from '@/logic/run/summary';

const optionalNumberSchema = z.number().nullable().default(null);
/** JSON writes a non-finite coordinate as null; the engine drops such a fix. */
const coordinateSchema = z.number().catch(NaN);
const fixSchema = z.object({
  t: z.number(),
  lat: coordinateSchema,
  lon: coordinateSchema,
  accuracyM: optionalNumberSchema,
  speed: optionalNumberSchema,
});
const trackFileSchema = z.object({
  fixes: z.array(fixSchema),
  reference: z.object({ distanceM: z.number().optional() }).optional(),
});

/** The run starts at the first fix and finishes at the last. */
function replayTrackFile(file: string) {
  // npm runs scripts in the package's directory, and names the caller's in INIT_CWD.
  const json = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file), 'utf8');
  const { fixes, reference } = trackFileSchema.parse(JSON.parse(json));
  const { state } = applyRunEvents(createRunState(fixes[0]?.t ?? 0, null), [
    ...fixes.map((fix): RunEvent => ({ type: 'fix', t: fix.t, fix })),
    { type: 'finish', t: fixes.at(-1)?.t ?? 0 },
  ]);
  const { metrics, chart } = summarizeRun(state);
  const { distanceM, movingSec, pausedSec, best1KmSec, best5KmSec } = metrics;
  return {
    file,
    distanceM,
    movingSec,
    pausedSec,
    pauseCount: chart.pauses.length,
    best1KmSec,
    best5KmSec,
    referenceDistanceM: reference?.distanceM,
    errorPercent: reference?.distanceM && Number(((distanceM / reference.distanceM - 1) * 100).toFixed(2)),
  };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    console.log(JSON.stringify(replayTrackFile(file)));
  } catch (error) {
    console.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    process.exitCode = 1;
  }
}
