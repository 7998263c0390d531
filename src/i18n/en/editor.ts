export const editor = {
  schedule: {
    dueDate: 'Due date',
    dueTime: 'Due time',
    presetDates: 'Next days',
    presetTimes: 'Common times',
    otherTime: 'Another time',
    teamTimeHint: 'This is team time. Where you are it is {{localTime}}.',
  },
  players: {
    search: 'Search players',
    selectedCount: '{{selectedCount}} of {{totalCount}} selected',
    selectAll: 'Select all',
    selectNone: 'Select none',
    none: 'No players have joined yet. Share the team link to invite them.',
    noMatches: 'No player has that name.',
  },
  errors: { notTime: 'Enter a time, such as 18:30.' },
};
