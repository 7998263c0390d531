export const player = {
  groups: { today: 'Due today', upcoming: 'Upcoming', overdue: 'Overdue', done: 'Done' },
  emptyTitle: 'No tasks yet',
  emptyMessage: 'Tasks from your coach appear here. Until then, you can record a free run.',
  caughtUpTitle: 'All caught up',
  caughtUpMessage: 'Nothing is due. New tasks appear here as soon as your coach assigns them.',
  freeRun: 'Record a free run',
  openTask: 'Open task',
  replyPreview: '{{name}}: “{{text}}”',
  seenBy: 'Seen by {{name}}',
  enteredByStaff: 'Entered by staff',
  task: 'Task',
  markDone: 'Mark done',
};
