import { buildTaskContent } from '@dev/seed/taskContent';

import { createTask, editOccurrence } from '../../planning/taskEdits';
import { getEditTarget } from '../editTarget';

const clock = { timeZone: 'Europe/Berlin', currentTimeMs: Date.parse('2027-01-14T12:00Z') };
const identity = { id: 'task', teamId: 'u17', createdBy: 'coach', copyRequestId: null };
const definition = {
  taskContent: buildTaskContent(),
  schedule: { dueAt: Date.parse('2027-01-15T17:00Z'), repeatDays: [5], repeatUntil: '2027-02-05' },
  assignees: { type: 'team' as const },
};
const override = {
  dueAt: Date.parse('2027-01-23T09:00Z'),
  taskContent: buildTaskContent({ title: 'Short version' }),
};
const editedTask = editOccurrence(createTask(identity, definition, clock), '2027-01-22', override, clock);
const task = editOccurrence(editedTask, '2027-01-29', { skipped: true }, clock);

test('a whole series reports its skipped and individually edited dates', () => {
  expect(getEditTarget(task, null, clock)).toMatchObject({
    savedDefinition: definition,
    overriddenDates: ['2027-01-22'],
    skippedDates: ['2027-01-29'],
  });
});

test('one date starts from its own values, without the repeat', () => {
  expect(getEditTarget(task, '2027-01-22', clock)?.savedDefinition).toEqual({
    taskContent: override.taskContent,
    schedule: { dueAt: override.dueAt, repeatDays: null, repeatUntil: null },
    assignees: { type: 'team' },
  });
});

test('a date outside the series has no target', () => {
  expect(getEditTarget(task, '2027-01-23', clock)).toBeNull();
});

test('a one-off task is edited as a whole', () => {
  const schedule = { ...definition.schedule, repeatDays: null, repeatUntil: null };
  const oneOffTask = createTask(identity, { ...definition, schedule }, clock);
  expect(getEditTarget(oneOffTask, '2027-01-15', clock)).toMatchObject({
    localDate: null,
    savedDefinition: { schedule },
  });
});
