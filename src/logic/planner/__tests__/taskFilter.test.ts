import { buildOccurrence, listIds } from '@test/support/plannerDocuments';

import { EMPTY_TASK_FILTER, filterOccurrences, isFilterActive } from '../taskFilter';

const DUE_TIME = '2027-01-14T18:00+01:00';
const OCCURRENCES = [
  buildOccurrence('intervals', DUE_TIME, {
    content: { title: '4 × 400 m', kind: 'run' },
    statuses: ['done', 'open'],
  }),
  buildOccurrence('legs', DUE_TIME, {
    content: { title: 'Legs', kind: 'strength', exercises: [{ name: 'Goblet squat' }] },
    assignees: { type: 'groups', groupIds: ['defence', 'attack'] },
    statuses: ['done', 'missed'],
  }),
  buildOccurrence('foot', DUE_TIME, {
    content: { title: 'Fußübungen', kind: 'rehab' },
    assignees: { type: 'players', playerIds: ['player0'] },
    statuses: ['done', 'late', 'excused'],
  }),
  buildOccurrence('excused', DUE_TIME, {
    content: { title: 'Easy run', kind: 'run' },
    statuses: ['excused'],
  }),
];

const filterIds = (filter, searchText = '') =>
  listIds(filterOccurrences(OCCURRENCES, { ...EMPTY_TASK_FILTER, ...filter }, searchText));

test.each([
  [{}, ['intervals', 'legs', 'foot', 'excused']],
  [{ kinds: ['strength', 'rehab'] }, ['legs', 'foot']],
  [{ groupIds: ['attack'] }, ['legs']],
  [{ groupIds: ['goalkeepers'] }, []],
  [{ assigneeTypes: ['team'] }, ['intervals', 'excused']],
  [{ assigneeTypes: ['players'], groupIds: ['defence'] }, ['legs', 'foot']],
  [{ states: ['open'] }, ['intervals']],
  [{ states: ['missed'] }, ['legs']],
  [{ states: ['completed'] }, ['foot']],
  [{ kinds: ['run'], states: ['open', 'missed'] }, ['intervals']],
])('the filter %j selects %j', (filter, expectedIds) => {
  expect(filterIds(filter)).toEqual(expectedIds);
});

test.each([
  ['4x400', ['intervals']],
  [' SQUAT legs ', ['legs']],
  ['fussubung', ['foot']],
  ['legsgoblet', []],
  ['.*', []],
])('the search %j finds %j', (searchText, expectedIds) => {
  expect(filterIds({}, searchText)).toEqual(expectedIds);
});

test('search and filter must both match', () => {
  expect(filterIds({ kinds: ['run'] }, 'squat')).toEqual([]);
});

test('white space alone is not a search', () => {
  expect(isFilterActive(EMPTY_TASK_FILTER, '  ')).toBe(false);
});
