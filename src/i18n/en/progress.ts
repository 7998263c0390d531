export const progress = {
  title: 'My progress',
  weekOf: 'Week of {{date}}',
  streak_one: '{{count}} task in a row',
  streak_other: '{{count}} tasks in a row',
  streakShort: '{{count}} in a row',
  streakCaption_one: 'task in a row',
  streakCaption_other: 'tasks in a row',
  rateCaption: '{{completedCount}} of {{totalCount}} due so far',
  noRateCaption: 'no completion rate yet',
  shareItem: 'Share: {{title}}',
  offer: { name: 'Achievement', question: 'Tell your team?' },
  volume: {
    title: 'Weekly volume',
    metric: 'Measure',
    distanceM: {
      name: 'Distance',
      caption: 'Kilometres per week',
      empty: 'No distance in these weeks. Recorded and typed-in runs add up here.',
    },
    sessionCount: {
      name: 'Sessions',
      caption: 'Sessions per week',
      empty: 'No sessions in these weeks. Every completed task and free run counts as one.',
    },
    load: {
      name: 'Load',
      caption: 'Training load per week (effort × minutes)',
      empty: 'No training load in these weeks. It needs a session with both an effort and a duration.',
    },
  },
  bests: {
    title: 'Personal bests',
    name: 'Best {{distance}}: {{time}}, {{date}}',
    none: 'No recorded run this long yet',
  },
  exercises: {
    title: 'Weights and tests',
    empty: 'Weights and test values appear here once they are logged in a task.',
    changeSince: '{{change}} since {{date}}',
    weightCaption: 'Heaviest set per session ({{unit}})',
    testCaption: 'Result per test ({{unit}})',
  },
  runs: {
    title: 'Runs',
    empty: 'No runs yet. Every run recorded with GPS is listed here.',
    emptyOffline: 'No runs are saved on this device. Earlier ones appear when you are back online.',
  },
  tasks: {
    title: 'Task history',
    empty: 'Tasks are listed here once they are done or past due.',
    effort: 'Effort\u00A0{{effort}}',
  },
};
