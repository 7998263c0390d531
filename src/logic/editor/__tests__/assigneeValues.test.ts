import type { Absence, Membership } from '../../model/team';
import { buildAssignees, createAssigneeValues, filterExcusingAbsences } from '../assigneeValues';

const options = {
  players: [{ id: 'mia' }, { id: 'ada' }] as Membership[],
  groups: [{ id: 'defence', teamId: 'u17', name: 'Defence', playerIds: ['mia'] }],
};

test('the kind’s default type applies until the user chooses one', () => {
  expect(buildAssignees(createAssigneeValues(), 'run', options)).toEqual({ type: 'team' });
  expect(buildAssignees(createAssigneeValues(), 'rehab', options)).toEqual({
    type: 'players',
    playerIds: [],
  });
  expect(buildAssignees(createAssigneeValues({ type: 'team' }), 'rehab', options)).toEqual({ type: 'team' });
});

test('former players, deleted groups and the other type’s selection are not saved', () => {
  const selection = { playerIds: ['former', 'ada'], groupIds: ['deleted', 'defence'] };
  expect(buildAssignees({ ...selection, type: 'players' }, 'run', options)).toEqual({
    type: 'players',
    playerIds: ['ada'],
  });
  expect(buildAssignees({ ...selection, type: 'groups' }, 'run', options)).toEqual({
    type: 'groups',
    groupIds: ['defence'],
  });
});

test('an absence counts only for an assignee, on a date of the task, and never for rehab', () => {
  const absences = [
    { id: 'onLastDay', playerId: 'mia', startDate: '2027-01-10', endDate: '2027-01-15' },
    { id: 'betweenDates', playerId: 'mia', startDate: '2027-01-16', endDate: '2027-01-21' },
    { id: 'notAssigned', playerId: 'ada', startDate: '2027-01-10', endDate: '2027-01-30' },
  ] as Absence[];
  const localDates = ['2027-01-15', '2027-01-22'];
  expect(filterExcusingAbsences(absences, ['mia'], 'run', localDates).map(({ id }) => id)).toEqual([
    'onLastDay',
  ]);
  expect(filterExcusingAbsences(absences, ['mia'], 'rehab', localDates)).toEqual([]);
});
