import { getBuiltInTemplates } from '@/i18n/library';
import type { TemplateId } from '@/i18n/library/templates';
import type { Assignees } from '@/logic/model/task';
import { addDays, getIsoWeekday, getTimeMs, type LocalDate, type LocalTime } from '@/logic/time';

import { INJURED_PLAYER } from './samplePlayers';
import type { TaskSpec } from './taskBuilder';

export const SAMPLE_GROUPS = [
  { groupId: 'goalkeepers', name: 'Goalkeepers', playerIds: ['pia-novak', 'luisa-costa'] },
  { groupId: 'midfield', name: 'Midfield', playerIds: ['player', 'ada-obi', 'lea-voss', 'hana-sato'] },
];

/** All days are offsets from today. */
export const INJURY_DAYS = { start: -6, end: 8 };

interface SampleTask {
  templateId: TemplateId;
  localTime: LocalTime;
  /** The days of the first week. */
  days: [number, ...number[]];
  /** Makes the task a weekly repeat. */
  lastDay?: number;
  assignees?: Assignees;
}

const SAMPLE_TASKS: SampleTask[] = [
  { templateId: 'trackIntervals', localTime: '20:00', days: [-28], lastDay: 21 },
  { templateId: 'legsAndCore', localTime: '18:00', days: [-30, -26], lastDay: 16 },
  { templateId: 'easyRun', localTime: '19:00', days: [-32], lastDay: 10 },
  { templateId: 'afterMatch', localTime: '19:00', days: [-24], lastDay: 11 },
  { templateId: 'hipsAndHamstrings', localTime: '21:00', days: [-22], lastDay: 13 },
  { templateId: 'speedTests', localTime: '17:30', days: [-20], lastDay: -6 },
  {
    templateId: 'ankleStability',
    localTime: '21:00',
    days: [-5, -4, -2, -1, 0],
    lastDay: INJURY_DAYS.end,
    assignees: { type: 'players', playerIds: [INJURED_PLAYER.userId] },
  },
  { templateId: 'videoReview', localTime: '20:00', days: [-9] },
  { templateId: 'bodyweightCircuit', localTime: '18:00', days: [1] },
  {
    templateId: 'upperBody',
    localTime: '19:00',
    days: [1],
    assignees: { type: 'groups', groupIds: ['goalkeepers'] },
  },
  { templateId: 'competitionChecklist', localTime: '21:00', days: [3] },
];

/** Four weeks behind and up to three ahead of `today`, with every task kind. */
export function buildSampleTasks(today: LocalDate, timeZone: string): TaskSpec[] {
  const templates = getBuiltInTemplates('en');
  return SAMPLE_TASKS.map(({ templateId, localTime, days, lastDay, assignees }) => ({
    ...templates.find(({ id }) => id === templateId)?.taskContent,
    taskId: templateId,
    assignees,
    dueAt: getTimeMs(addDays(today, days[0]), localTime, timeZone),
    ...(lastDay !== undefined && {
      repeatDays: days.map((day) => getIsoWeekday(addDays(today, day))).sort(),
      repeatUntil: addDays(today, lastDay),
    }),
  }));
}
