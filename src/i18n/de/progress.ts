import type * as en from '../en/progress';

export const progress: typeof en.progress = {
  freeRun: 'Freier Lauf',
  streak_one: '{{count}} Aufgabe in Folge',
  streak_other: '{{count}} Aufgaben in Folge',
  streakShort: '{{count}} in Folge',
  shareItem: 'Teilen: {{title}}',
  offer: { name: 'Erfolg', question: 'Dem Team zeigen?' },
};
