export const progress = {
  freeRun: 'Free run',
  streak_one: '{{count}} task in a row',
  streak_other: '{{count}} tasks in a row',
  streakShort: '{{count}} in a row',
  shareItem: 'Share: {{title}}',
  offer: { name: 'Achievement', question: 'Tell your team?' },
};
