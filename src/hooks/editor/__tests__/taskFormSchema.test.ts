import { getFormatter, i18n } from '@/i18n';
import { describeRunPlan } from '@/i18n/describeTask';
import { getBuiltInTemplates } from '@/i18n/library';
import { describeIssue } from '@/i18n/validation';
import {
  type ContentValues,
  type ExerciseValues,
  type RunPlanValues,
  taskDraftSchema,
} from '@/logic/editor/formValues';
import { getPlannedExercises } from '@/logic/exercises';
import { LANGUAGES } from '@/logic/model/common';
import type { TaskContent } from '@/logic/model/taskContent';
import { DAY_MS } from '@/logic/time';
import { buildTaskContent } from '@dev/seed/taskContent';

import { createContentValues, createExerciseValues, createFormValues } from '../createFormValues';
import { contentFormSchema, createTaskFormSchema } from '../taskFormSchema';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

afterEach(() => i18n.changeLanguage('en'));

function parseContent(changes: Partial<ContentValues>) {
  const { data, error } = contentFormSchema.safeParse(
    { ...createContentValues(), ...changes },
    { error: describeIssue },
  );
  return {
    data,
    errors: Object.fromEntries(error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? []),
  };
}

function buildRunValues(changes: Partial<RunPlanValues>): Partial<ContentValues> {
  return { kind: 'run', runPlan: { ...createContentValues().runPlan, ...changes } };
}

function buildExercise(changes: Partial<ExerciseValues> = {}): ExerciseValues {
  return { ...createExerciseValues({ name: 'Squat' }), ...changes };
}

describe('run plan', () => {
  test.each(['7,5', '7.5', ' 7,5 km'])('case 5: "%s" km is 7,500 m', (targetMeters) => {
    expect(parseContent(buildRunValues({ targetMeters })).data).toMatchObject({
      title: '7.5 km run',
      runPlan: { targetMeters: 7500, intervals: [], repeats: 1 },
    });
  });

  test.each([
    ['', 'Fill this in.'],
    ['far', 'Enter a number, such as 7.5.'],
    ['0,01', 'Enter at least 50\u00A0m.'],
    ['5000', 'Enter up to 300\u00A0km.'],
  ])('the distance "%s" gets the message "%s"', (targetMeters, expectedMessage) => {
    expect(parseContent(buildRunValues({ targetMeters })).errors).toEqual({
      'runPlan.targetMeters': expectedMessage,
    });
  });

  test('each block saves only its selected measure, and an empty rest is 0', () => {
    const { data } = parseContent(
      buildRunValues({
        type: 'intervals',
        targetMeters: 'invalid',
        repeats: 3,
        intervals: [
          { workField: 'workMeters', workMeters: '1.000', workSec: 'invalid', restSec: '1:30' },
          { workField: 'workSec', workMeters: '400', workSec: '2 min', restSec: '' },
        ],
      }),
    );
    expect(data?.runPlan).toStrictEqual({
      intervals: [
        { workMeters: 1000, restSec: 90 },
        { workSec: 120, restSec: 0 },
      ],
      repeats: 3,
    });
  });

  test('a duration is saved as one timed block, reopens as a duration and is described as one', () => {
    const runPlan = { intervals: [{ workSec: 2700, restSec: 0 }], repeats: 1 };
    const { data } = parseContent(buildRunValues({ type: 'duration', targetSec: '45' }));
    expect(data).toMatchObject({ title: '45 min run', runPlan });
    expect(createContentValues(data).runPlan).toMatchObject({ type: 'duration', targetSec: '45' });
    expect(describeRunPlan(runPlan, i18n.t, getFormatter())).toMatch(/^45\smin$/);
    expect(describeRunPlan({ ...runPlan, repeats: 2 }, i18n.t, getFormatter())).toMatch(/^2\s×\s45\smin$/);
  });

  test('51 work intervals are refused', () => {
    expect(Object.keys(parseContent(buildRunValues({ type: 'intervals', repeats: 51 })).errors)).toEqual([
      'runPlan.repeats',
    ]);
  });
});

describe('fields by kind', () => {
  const measuredTest = { unit: 'kg', betterDirection: 'higher' } as const;
  const common = { name: 'Squat', sets: 3, reps: 8 };
  const filledValues = {
    title: 'Everything',
    exercises: [
      buildExercise({
        sets: 3,
        reps: '8',
        durationSec: '45',
        weightKg: '42,5',
        restSec: '60',
        side: 'left',
        test: measuredTest,
      }),
    ],
    circuit: { isEnabled: true, rounds: 2, workSec: '40', restSec: '20' },
    painLimit: 3,
  };

  test.each<Partial<TaskContent>>([
    {
      kind: 'athletic',
      exercises: [{ ...common, restSec: 60, side: 'left', test: measuredTest }],
      circuit: { rounds: 2, workSec: 40, restSec: 20 },
    },
    {
      kind: 'run',
      exercises: [{ ...common, side: 'left' }],
      runPlan: { targetMeters: 5000, intervals: [], repeats: 1 },
    },
    { kind: 'cooldown', exercises: [{ ...common, side: 'left' }] },
    { kind: 'strength', exercises: [{ ...common, weightKg: 42.5, restSec: 60, side: 'left' }] },
    { kind: 'stretching', exercises: [{ ...common, side: 'left' }] },
    { kind: 'rehab', exercises: [{ ...common, restSec: 60, side: 'left' }], painLimit: 3 },
    { kind: 'other', exercises: [common] },
  ])('kind $kind saves only its own fields', (expectedContent) => {
    expect(parseContent({ ...filledValues, kind: expectedContent.kind }).data).toStrictEqual(
      buildTaskContent({ title: 'Everything', ...expectedContent }),
    );
  });

  test('an invalid value blocks saving only while its field is shown', () => {
    const exercises = [buildExercise({ weightKg: '900' })];
    expect(parseContent({ kind: 'strength', exercises }).errors).toEqual({
      'exercises.0.weightKg': 'Enter up to 500\u00A0kg.',
    });
    expect(parseContent({ kind: 'stretching', exercises }).errors).toEqual({});
  });
});

test('a renamed library exercise loses its library id', () => {
  const exercise = createExerciseValues({ name: 'Squat', libraryId: 'squat' });
  expect(
    parseContent({ exercises: [exercise, { ...exercise, name: 'Bench press' }] }).data?.exercises,
  ).toStrictEqual([{ name: 'Squat', libraryId: 'squat' }, { name: 'Bench press' }]);
});

test.each<[string, Partial<ContentValues>]>([
  ['Strength session', {}],
  ['Squat + Plank', { exercises: [buildExercise(), buildExercise({ name: 'Plank' })] }],
  ['Strength session', { exercises: [buildExercise(), buildExercise({ name: 'x'.repeat(80) })] }],
  ['4 × 400 m intervals', buildRunValues({ type: 'intervals' })],
  ['Own title', { ...buildRunValues({}), title: '  Own   title ' }],
])('the saved title is "%s"', (expectedTitle, changes) => {
  expect(parseContent(changes).data?.title).toBe(expectedTitle);
});

test.each<[string, Partial<RunPlanValues>, string]>([
  ['Easy 5 km', { targetMeters: '8' }, 'Easy 8 km'],
  ['Easy 5 km', { type: 'duration' }, 'Easy 30 min'],
  ['Easy 5 km', { type: 'intervals' }, '4 × 400 m intervals'],
  ['5 km on grass', { targetMeters: '3,5' }, '3.5 km on grass'],
  ['Twice 2.5 km', { targetMeters: '8' }, 'Twice 2.5 km'],
  ['Base run', { type: 'intervals' }, 'Base run'],
])('a 5 km run titled "%s" and changed by %j is titled "%s"', (title, changes, expectedTitle) => {
  const runPlan = { targetMeters: 5000, intervals: [], repeats: 1 };
  const values = createContentValues(buildTaskContent({ kind: 'run', title, runPlan }));
  expect(parseContent({ ...values, runPlan: { ...values.runPlan, ...changes } }).data?.title).toBe(
    expectedTitle,
  );
});

test.each(LANGUAGES)('every built-in template passes through the form in language %s', async (language) => {
  await i18n.changeLanguage(language);
  const applyCircuit = (content: TaskContent) => ({ ...content, exercises: getPlannedExercises(content) });
  for (const { taskContent } of getBuiltInTemplates(language)) {
    const savedContent = contentFormSchema.parse(createContentValues(taskContent));
    expect(applyCircuit(savedContent)).toStrictEqual(applyCircuit(taskContent));
  }
});

describe('whole form', () => {
  const options = { timeZone: 'Europe/Berlin', players: [], groups: [] };

  test('reports the errors of all sections at once', () => {
    const values = createFormValues({
      taskContent: buildTaskContent({ kind: 'rehab', title: 'x'.repeat(81), description: 'x'.repeat(2001) }),
      schedule: { dueAt: Date.now() - DAY_MS, repeatDays: null, repeatUntil: null },
    });
    const { error } = createTaskFormSchema(options).safeParse(values, { error: describeIssue });
    expect(error?.issues.map(({ path, message }) => [path.join('.'), message])).toEqual([
      ['taskContent.title', 'Use up to 80 characters.'],
      ['taskContent.description', 'Use up to 2,000 characters.'],
      ['schedule.dueAt', 'That time has already passed. Choose a later one.'],
      ['assignees.playerIds', 'Choose at least one player.'],
    ]);
  });

  test.each([{}, { title: 'Core' }])(
    'with the changes %j, other content is saved exactly as it was stored',
    (changes) => {
      const savedContent = buildTaskContent({ exercises: [{ name: 'Plank', sets: 1, cue: '' }] });
      const taskContent = { ...savedContent, ...changes };
      const values = createFormValues({
        taskContent,
        schedule: { dueAt: Date.now() + DAY_MS, repeatDays: null, repeatUntil: null },
      });
      expect(createTaskFormSchema({ ...options, savedContent }).parse(values).taskContent).toStrictEqual(
        taskContent,
      );
    },
  );
});

test('a draft of the first release opens with defaults for the fields that were added since', () => {
  const taskContent = {
    kind: 'run',
    title: null,
    description: '',
    exercises: [],
    runPlan: { type: 'distance', targetMeters: '8', intervals: [], repeats: 4 },
    circuit: { isEnabled: false, rounds: 3, workSec: '30', restSec: '20' },
    painLimit: 4,
  };
  const { values } = taskDraftSchema.parse({
    taskId: 'task',
    expectedRevision: 1,
    requestedDate: null,
    values: {
      ...createFormValues({ schedule: { dueAt: 0, repeatDays: null, repeatUntil: null } }),
      taskContent,
    },
  });
  expect(values.taskContent.runPlan.targetSec).toBe('30');
  expect(contentFormSchema.parse(values.taskContent).title).toBe('8 km run');
});
