import { EMPTY_REPORT } from '@/logic/model/completion';
import type { Exercise, TaskKind } from '@/logic/model/taskContent';
import { buildTaskContent } from '@dev/seed/taskContent';
import { formatter, t } from '@test/support/englishLocale';
import { buildTaskDocuments } from '@test/support/teamDocuments';

import { describeCompletion, describeCompletionMetrics } from '../describeCompletion';

const JUMP: Exercise = { name: 'Jump', sets: 3, test: { unit: 'cm', betterDirection: 'higher' } };

test.each([
  [{ pain: 4, soreness: 6 }, '“Knee” is done. Good work!'],
  [{ pain: 7 }, '“Knee” is done. Your coaches will see that the pain was above your limit.'],
  [{ soreness: 7 }, '“Knee” is done. Your coaches will see how sore you are.'],
])('with a pain limit of 4, the report %j is answered with "%s"', (report, expectedText) => {
  const content = buildTaskContent({ title: 'Knee', kind: 'rehab', painLimit: 4 });
  expect(describeCompletion(content, { ...EMPTY_REPORT, ...report }, t)).toBe(expectedText);
});

test.each<[TaskKind, string[], Exercise[]]>([
  ['athletic', ['2 Tests'], [JUMP, { ...JUMP, name: 'Hop' }]],
  ['athletic', ['1 Test', '2 Sets'], [JUMP, { name: 'Lunge', sets: 2, reps: 8 }]],
  ['stretching', ['1 Exercise'], [{ name: 'Calves', durationSec: 30 }]],
  ['other', ['1 Item'], [{ name: 'Pack your kit' }]],
])('a completed %s task counts %j', (kind, expectedTexts, exercises) => {
  const exerciseResults = exercises.map((planned) => ({
    planned,
    sets: Array.from({ length: planned.sets ?? 1 }, () => ({ done: true })),
  }));
  const { assignments } = buildTaskDocuments({
    kind,
    exercises,
    reportsByPlayerId: { player: { exerciseResults } },
  });
  const metrics = describeCompletionMetrics(assignments[0]!, t, formatter);
  expect(metrics.map(({ value, label }) => `${value} ${label}`)).toEqual(expectedTexts);
});
