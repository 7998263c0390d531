import { LIMITS } from '@/logic/limits';
import { LANGUAGES } from '@/logic/model/common';
import { TASK_KINDS } from '@/logic/model/taskContent';
import { REMINDER_LEAD_MINUTES } from '@/logic/model/user';

import {
  ACHIEVEMENTS,
  buildCompletion,
  buildFeedback,
  buildPost,
  buildReaction,
  buildReview,
  buildRun,
  buildRunDetail,
  buildTemplate,
  buildUser,
  OTHER_TEAM_ID,
} from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const rules = setUpRulesEnvironment();

/** Staff with an assignment, and therefore able to write every kind of document. */
const AUTHOR = 'assistant';

/** A copy of `data` with the field at the dotted `fieldPath` set to `value`, or removed if that is undefined. */
function setField(data, fieldPath, value) {
  const [field, ...nestedFields] = fieldPath.split('.');
  const { [field]: currentValue, ...otherFields } = data;
  const nextValue = nestedFields.length > 0 ? setField(currentValue, nestedFields.join('.'), value) : value;
  return nextValue === undefined ? otherFields : { ...otherFields, [field]: nextValue };
}

function changeDocument({ path, data }, fieldPath, value) {
  return { path, data: setField(data, fieldPath, value) };
}

const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Every `[fieldPath, value]` of `data`, those of nested maps included. */
function listFields(data, prefix = '') {
  return Object.entries(data).flatMap(([field, value]) => [
    [prefix + field, value],
    ...(isMap(value) ? listFields(value, `${prefix}${field}.`) : []),
  ]);
}

const DOCUMENTS = {
  user: buildUser(AUTHOR),
  completion: changeDocument(buildCompletion(AUTHOR), 'runResult', {
    planned: null,
    distanceM: 5000,
    movingSec: 1500,
    workIntervals: [],
  }),
  review: buildReview(AUTHOR),
  template: buildTemplate(AUTHOR),
  runPost: buildPost(AUTHOR, ACHIEVEMENTS.run),
  taskPost: buildPost(AUTHOR, ACHIEVEMENTS.task),
  personalBestPost: buildPost(AUTHOR, ACHIEVEMENTS.personalBest),
  streakPost: buildPost(AUTHOR, ACHIEVEMENTS.streak),
  reaction: buildReaction(AUTHOR),
  run: buildRun(AUTHOR),
  chart: buildRunDetail(AUTHOR, 'chart'),
  route: buildRunDetail(AUTHOR, 'route'),
  feedback: buildFeedback(AUTHOR),
};

/** Removes the document again, so that each call is a create. */
async function canCreate(document) {
  const isCreated = await rules.canSet(AUTHOR, document);
  if (isCreated) await rules.storeDocuments({ [document.path]: null });
  return isCreated;
}

/** The members of `fieldPaths` that the rules let a client set to `value`. */
async function listAcceptedFields(document, fieldPaths, value) {
  const acceptedFields = [];
  for (const fieldPath of fieldPaths)
    if (await canCreate(changeDocument(document, fieldPath, value))) acceptedFields.push(fieldPath);
  return acceptedFields;
}

function prepareCreate({ path }) {
  return rules.storeDocuments({ [DOCUMENTS.run.path]: DOCUMENTS.run.data, [path]: null });
}

describe.each(Object.entries(DOCUMENTS))('the fields of a %s', (_name, document) => {
  const fields = listFields(document.data);
  const fieldPaths = fields.map(([fieldPath]) => fieldPath);

  beforeEach(async () => {
    await prepareCreate(document);
    expect(await canCreate(document)).toBe(true);
  });

  test('include no role, status or entitlement', async () => {
    const nestedPaths = fields.filter(([, value]) => isMap(value)).map(([fieldPath]) => `${fieldPath}.extra`);
    expect(
      await listAcceptedFields(document, ['role', 'status', 'entitlement', ...nestedPaths], 'coach'),
    ).toEqual([]);
  });

  test('are all required', async () => {
    expect(await listAcceptedFields(document, fieldPaths, undefined)).toEqual([]);
  });

  test('are all type-checked', async () => {
    const selectPaths = (isBoolean) =>
      fields
        .filter(([, value]) => (typeof value === 'boolean') === isBoolean)
        .map(([fieldPath]) => fieldPath);
    expect(await listAcceptedFields(document, selectPaths(false), true)).toEqual([]);
    expect(await listAcceptedFields(document, selectPaths(true), 'true')).toEqual([]);
  });
});

// A two-byte character shows that lengths count characters, as the forms do.
const limitText = (maxLength, minLength = 0) => ({
  accepted: ['ü'.repeat(minLength), 'ü'.repeat(maxLength)],
  rejected: ['ü'.repeat(maxLength + 1), ...(minLength > 0 ? [''] : [])],
});
const limitList = (maxLength) => ({
  accepted: [Array(maxLength).fill(0)],
  rejected: [Array(maxLength + 1).fill(0)],
});
const limitNumber = (maximum) => ({ accepted: [0, 0.5, maximum], rejected: [-1, maximum + 1, NaN] });
const limitRating = (minimum) => ({ accepted: [null, minimum, 10], rejected: [minimum - 1, 5.5, 11] });
const rejectValues = (...rejected) => ({ accepted: [], rejected });

test.each([
  ['user', 'id', rejectValues('coach')],
  ['user', 'displayName', limitText(LIMITS.displayNameLength, 1)],
  ['user', 'locale', { accepted: LANGUAGES, rejected: ['fr'] }],
  ['user', 'pushToken', limitText(4096, 1)],
  ['user', 'pushPlatform', { accepted: ['ios', 'android'], rejected: ['web'] }],
  ['user', 'reminderLeadMin', { accepted: REMINDER_LEAD_MINUTES, rejected: [45] }],
  ['completion', 'id', rejectValues('other')],
  ['completion', 'teamId', rejectValues(OTHER_TEAM_ID)],
  ['completion', 'revision', { accepted: [1, Date.UTC(2027, 0, 1)], rejected: [0, 1.5] }],
  [
    'completion',
    'completedAt',
    { accepted: [0, Date.UTC(2100, 0, 1)], rejected: [-1, Date.UTC(2100, 0, 2)] },
  ],
  ['completion', 'effort', limitRating(1)],
  ['completion', 'pain', limitRating(0)],
  ['completion', 'soreness', limitRating(0)],
  ['completion', 'note', limitText(LIMITS.noteLength)],
  ['completion', 'durationSec', limitNumber(LIMITS.sessionSec)],
  ['completion', 'exerciseResults', limitList(LIMITS.exercisesPerTask)],
  ['completion', 'runId', { accepted: ['run-1'], rejected: ['', 'run-1/details/route'] }],
  ['completion', 'runResult.distanceM', limitNumber(LIMITS.distanceM)],
  ['completion', 'runResult.movingSec', limitNumber(LIMITS.sessionSec)],
  ['completion', 'runResult.workIntervals', limitList(LIMITS.workIntervalsPerPlan)],
  ['review', 'teamId', rejectValues(OTHER_TEAM_ID)],
  ['review', 'playerId', rejectValues('teammate')],
  ['review', 'text', limitText(LIMITS.reviewLength)],
  ['template', 'id', rejectValues('other')],
  ['template', 'teamId', rejectValues(OTHER_TEAM_ID)],
  ['template', 'taskContent.title', limitText(LIMITS.taskTitleLength, 1)],
  ['template', 'taskContent.kind', { accepted: TASK_KINDS, rejected: ['yoga'] }],
  ['template', 'taskContent.description', limitText(LIMITS.taskDescriptionLength)],
  ['template', 'taskContent.exercises', limitList(LIMITS.exercisesPerTask)],
  ['template', 'taskContent.painLimit', limitRating(0)],
  [
    'template',
    'taskContent.runPlan',
    {
      accepted: [
        { targetMeters: LIMITS.distanceM, intervals: [], repeats: 1 },
        { intervals: [{ workMeters: 400, restSec: 60 }], repeats: LIMITS.workIntervalsPerPlan },
      ],
      rejected: [
        { targetMeters: LIMITS.distanceM + 1, intervals: [], repeats: 1 },
        { intervals: [], repeats: LIMITS.workIntervalsPerPlan + 1 },
        { intervals: [], repeats: 1, role: 'coach' },
      ],
    },
  ],
  [
    'template',
    'taskContent.circuit',
    {
      accepted: [{ rounds: LIMITS.setsPerExercise, workSec: LIMITS.workSec, restSec: LIMITS.restSec }],
      rejected: [
        { rounds: LIMITS.setsPerExercise + 1, workSec: 30, restSec: 15 },
        { rounds: 3, workSec: LIMITS.workSec + 1, restSec: 15 },
        { rounds: 3, workSec: 30, restSec: LIMITS.restSec + 1 },
      ],
    },
  ],
  ['runPost', 'id', rejectValues('other')],
  ['runPost', 'teamId', rejectValues(OTHER_TEAM_ID)],
  ['runPost', 'text', limitText(LIMITS.postTextLength)],
  ['runPost', 'achievement.type', rejectValues('task', 'route')],
  ['runPost', 'achievement.taskTitle', limitText(LIMITS.taskTitleLength, 1)],
  ['runPost', 'achievement.distanceM', limitNumber(LIMITS.distanceM)],
  ['runPost', 'achievement.movingSec', limitNumber(LIMITS.sessionSec)],
  ['runPost', 'achievement.paceSecPerKm', { accepted: [null, 299.6], rejected: [-1] }],
  ['taskPost', 'achievement.taskTitle', limitText(LIMITS.taskTitleLength, 1)],
  [
    'taskPost',
    'achievement.kind',
    { accepted: TASK_KINDS.filter((kind) => kind !== 'rehab'), rejected: ['rehab', 'yoga'] },
  ],
  ['personalBestPost', 'achievement.distanceM', { accepted: [1000, 5000], rejected: [2000] }],
  ['personalBestPost', 'achievement.durationSec', limitNumber(LIMITS.sessionSec)],
  ['personalBestPost', 'achievement.previousDurationSec', limitNumber(LIMITS.sessionSec)],
  ['streakPost', 'achievement.streakLength', { accepted: [1], rejected: [0, 2.5] }],
  ['reaction', 'userId', rejectValues('coach')],
  ['reaction', 'postId', rejectValues('other')],
  ['reaction', 'teamId', rejectValues(OTHER_TEAM_ID)],
  ['run', 'id', rejectValues('other')],
  ['run', 'teamId', { accepted: [null], rejected: [OTHER_TEAM_ID] }],
  ['run', 'free', rejectValues(false)],
  ['run', 'taskTitle', limitText(LIMITS.taskTitleLength, 1)],
  ['run', 'movingSec', limitNumber(LIMITS.sessionSec)],
  ['run', 'pausedSec', limitNumber(LIMITS.sessionSec)],
  ['run', 'distanceM', limitNumber(LIMITS.distanceM)],
  ['run', 'steps', { accepted: [null, 0], rejected: [-1, 0.5] }],
  ['run', 'splitsKm', limitList(LIMITS.distanceM / 1000)],
  ['run', 'intervals', limitList(2 * LIMITS.workIntervalsPerPlan)],
  ['run', 'effort', limitRating(1)],
  ['run', 'note', limitText(LIMITS.noteLength)],
  ['chart', 'speedsMps', limitList(2000)],
  ['route', 'id', rejectValues('staffRoute')],
  ['route', 'points', limitText(200_000)],
  ['feedback', 'id', rejectValues('other')],
  ['feedback', 'body', limitText(LIMITS.feedbackLength, 1)],
])('the allowed values of %s.%s', async (name, fieldPath, { accepted, rejected }) => {
  const document = DOCUMENTS[name];
  await prepareCreate(document);
  const outcomes = [];
  for (const value of [...accepted, ...rejected])
    outcomes.push(await canCreate(changeDocument(document, fieldPath, value)));
  expect(outcomes).toEqual([...accepted.map(() => true), ...rejected.map(() => false)]);
});
