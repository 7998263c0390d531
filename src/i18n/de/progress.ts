import type * as en from '../en/progress';

export const progress: typeof en.progress = {
  title: 'Fortschritt',
  weekOf: 'Woche ab {{date}}',
  streak_one: '{{count}} Aufgabe in Folge',
  streak_other: '{{count}} Aufgaben in Folge',
  streakShort: '{{count}} in Folge',
  streakCaption_one: 'Aufgabe in Folge',
  streakCaption_other: 'Aufgaben in Folge',
  rateCaption: '{{completedCount}} von {{totalCount}} bisher fälligen',
  noRateCaption: 'noch keine Quote',
  shareItem: 'Teilen: {{title}}',
  offer: { name: 'Erfolg', question: 'Dem Team zeigen?' },
  volume: {
    title: 'Wochenumfang',
    metric: 'Kennzahl',
    distanceM: {
      name: 'Distanz',
      caption: 'Kilometer pro Woche',
      empty: 'Keine Kilometer in diesen Wochen. Hier zählen aufgezeichnete und eingetragene Läufe.',
    },
    sessionCount: {
      name: 'Einheiten',
      caption: 'Einheiten pro Woche',
      empty: 'Keine Einheiten in diesen Wochen. Jede erledigte Aufgabe und jeder freie Lauf zählt als eine.',
    },
    load: {
      name: 'Belastung',
      caption: 'Belastung pro Woche (Anstrengung × Minuten)',
      empty: 'Keine Belastung in diesen Wochen. Dafür braucht eine Einheit Anstrengung und Dauer.',
    },
  },
  bests: {
    title: 'Bestzeiten',
    name: 'Bestzeit über {{distance}}: {{time}}, {{date}}',
    none: 'Noch kein so langer Lauf',
  },
  exercises: {
    title: 'Gewichte und Tests',
    empty: 'Gewichte und Testwerte erscheinen hier, sobald sie in einer Aufgabe eingetragen sind.',
    changeSince: '{{change}} seit {{date}}',
    weightCaption: 'Schwerster Satz pro Einheit ({{unit}})',
    testCaption: 'Ergebnis pro Test ({{unit}})',
  },
  runs: {
    title: 'Läufe',
    empty: 'Noch keine Läufe. Hier steht jeder mit GPS aufgezeichnete Lauf.',
    emptyOffline: 'Auf diesem Gerät sind keine Läufe gespeichert. Frühere erscheinen, sobald du online bist.',
  },
  tasks: {
    title: 'Bisherige Aufgaben',
    dueDate: 'fällig am {{date}}',
    empty: 'Aufgaben stehen hier, sobald sie erledigt oder fällig sind.',
    effort: 'Anstrengung\u00A0{{effort}}',
  },
};
