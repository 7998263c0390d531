import {
  findEditedUncheckedSets,
  listCarriedWeights,
  type ReportValues,
  type SetValues,
} from '../reportValues';

const PLANNED_WEIGHT = '12';

/** Builds sets from weights such as "16* 12", where an asterisk marks a set that is done. */
function buildSets(weights: string): SetValues[] {
  return weights.split(' ').map((weight) => ({
    done: weight.endsWith('*'),
    weightKg: weight.replace('*', ''),
    reps: '10',
    durationSec: '',
  }));
}

function buildValues(weights: string): ReportValues {
  return {
    effort: null,
    note: '',
    pain: null,
    soreness: null,
    durationSec: '',
    runResult: { distanceM: '', movingSec: '' },
    exerciseResults: [{ planned: { name: 'Squat' }, sets: buildSets(weights), testValue: '' }],
  };
}

test.each([
  ['checking a set carries its weight', '16 12 12', 0, { done: true }, { 1: '16', 2: '16' }],
  ['a set with its own weight keeps it', '16 20 12', 0, { done: true }, { 2: '16' }],
  ['a later change replaces a carried weight', '16* 18 16', 1, { done: true }, { 2: '18' }],
  ['a weight typed back to the plan stays', '16* 16 12', 1, { done: true }, {}],
  ['editing a checked set carries the weight', '16* 16 16', 0, { weightKg: '14' }, { 1: '14', 2: '14' }],
  ['editing an unchecked set carries nothing', '12 12 12', 0, { weightKg: '14' }, {}],
  ['a weight stops at the next checked set', '16 12 12* 12', 0, { done: true }, { 1: '16' }],
  ['unchecking a set takes its weight back', '16* 16 16', 0, { done: false }, { 1: '12', 2: '12' }],
])('%s', (_title, weights, changedIndex, changes, expectedWeights) => {
  const updates = listCarriedWeights(buildSets(weights), changedIndex, changes, PLANNED_WEIGHT);
  expect(Object.fromEntries(updates.map(({ setIndex, weightKg }) => [setIndex, weightKg]))).toEqual(
    expectedWeights,
  );
});

test('a carried weight does not count as an edit, and a typed one does', () => {
  expect(findEditedUncheckedSets(buildValues('16* 16 18'), buildValues('12 12 12'))).toEqual([
    { exerciseIndex: 0, setIndex: 2 },
  ]);
});
