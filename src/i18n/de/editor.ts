import type * as en from '../en/editor';

export const editor: typeof en.editor = {
  schedule: {
    dueDate: 'Fällig am',
    dueTime: 'Fällig um',
    presetDates: 'Nächste Tage',
    presetTimes: 'Übliche Uhrzeiten',
    otherTime: 'Andere Uhrzeit',
    teamTimeHint: 'Das ist Teamzeit. Bei dir ist es dann {{localTime}}.',
  },
  players: {
    search: 'Spieler suchen',
    selectedCount: '{{selectedCount}} von {{totalCount}} gewählt',
    selectAll: 'Alle wählen',
    selectNone: 'Alle abwählen',
    none: 'Noch ist niemand beigetreten. Teile den Team-Link, um Spieler einzuladen.',
    noMatches: 'Niemand im Team heißt so.',
  },
  errors: { notTime: 'Gib eine Uhrzeit ein, zum Beispiel 18:30.' },
};
