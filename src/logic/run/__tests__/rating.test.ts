import { mergeRating } from '../rating';

const REPORT_RATING = { effort: 8, note: 'Windy' };

test.each([
  ['without a draft, the report applies', undefined, { effort: 8, note: 'Windy' }],
  [
    'a draft edited after the report applies, also where it is empty',
    { effort: 3, note: '', base: REPORT_RATING },
    { effort: 3, note: '' },
  ],
  [
    'only the field that the report changed since replaces that of the draft',
    { effort: 3, note: 'Calm', base: { effort: 8, note: '' } },
    { effort: 3, note: 'Windy' },
  ],
  ['a draft without a base applies', { effort: 3, note: 'Calm' }, { effort: 3, note: 'Calm' }],
])('%s', (_description, draft, expectedRating) => {
  expect(mergeRating(REPORT_RATING, draft)).toEqual(expectedRating);
});
