import type * as en from '../en/player';

export const player: typeof en.player = {
  groups: { today: 'Heute fällig', upcoming: 'Demnächst', overdue: 'Überfällig', done: 'Erledigt' },
  emptyTitle: 'Noch keine Aufgaben',
  emptyMessage:
    'Hier erscheinen die Aufgaben deines Trainerteams. Bis dahin kannst du einen freien Lauf aufzeichnen.',
  caughtUpTitle: 'Alles geschafft',
  caughtUpMessage: 'Nichts ist fällig. Neue Aufgaben erscheinen hier, sobald du sie bekommst.',
  freeRun: 'Freien Lauf aufzeichnen',
  openTask: 'Aufgabe öffnen',
  replyPreview: '{{name}}: „{{text}}“',
  seenBy: 'Von {{name}} gesehen',
  enteredByStaff: 'Vom Trainerteam eingetragen',
  task: 'Aufgabe',
  markDone: 'Abhaken',
};
