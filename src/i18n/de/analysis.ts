import type * as en from '../en/analysis';

export const analysis: typeof en.analysis = {
  title: 'Teamanalyse',
  period: 'Zeitraum',
  periodDays: '{{dayCount}} Tage',
  taskRatio_one: '{{completedCount}} von {{count}} Aufgabe',
  taskRatio_other: '{{completedCount, number}} von {{count, number}} Aufgaben',
  noRate: 'Noch keine Quote. Eine Aufgabe zählt, sobald sie fällig war und erledigt oder verpasst ist.',
  filter: { group: 'Gruppe', allGroups: 'Alle', kind: 'Aufgabenart', allKinds: 'Alle Arten' },
  summary: {
    distance: 'Distanz',
    sessions_one: 'Einheit',
    sessions_other: 'Einheiten',
    freeRuns_one: 'freier Lauf',
    freeRuns_other: 'freie Läufe',
  },
  trend: {
    title: 'Verlauf der Quote',
    chartCaption: 'Erledigungsquote pro Woche (%)',
    caption: 'letzte {{dayCount}} Tage gegenüber den {{dayCount}} davor',
    up_one: '+{{count}} Punkt',
    up_other: '+{{count}} Punkte',
    down_one: '−{{count}} Punkt',
    down_other: '−{{count}} Punkte',
    unchanged: 'Unverändert',
  },
  grid: {
    title: 'Quote pro Spieler',
    rate: 'Quote',
    fromRate: 'ab {{rate}}',
    underRate: 'unter {{rate}}',
    search: 'Spieler suchen',
    noMatches: 'Niemand heißt so. Prüfe die Schreibweise.',
  },
  loadSpike: {
    flag: 'Hoch belastet',
    current: 'Belastung diese Woche: {{load}}, das {{ratio}}-Fache der üblichen\u00A0{{baselineLoad}}',
    previous: 'Belastung letzte Woche: {{load}}, das {{ratio}}-Fache der üblichen\u00A0{{baselineLoad}}',
  },
  freeRuns: {
    title: 'Freie Läufe',
    empty:
      'Keine freien Läufe in diesem Zeitraum. Hier erscheinen Läufe, die ohne Aufgabe aufgezeichnet werden.',
    runCount_one: '{{count}} Lauf',
    runCount_other: '{{count}} Läufe',
    expand: 'Läufe von {{name}} zeigen',
    collapse: 'Läufe von {{name}} ausblenden',
  },
  emptyTeam: {
    title: 'Noch keine Spieler',
    message: 'Lade dein Team ein und vergib eine Aufgabe. Quoten und Trainingsumfang erscheinen dann hier.',
    action: 'Spieler einladen',
  },
  emptyGroup: {
    title: 'Diese Gruppe ist leer',
    message: 'Füge Spieler hinzu oder wähle eine andere Gruppe.',
    action: 'Zum Team',
  },
  export: {
    byPlayer: 'Pro Spieler',
    byWeek: 'Pro Woche',
    weekStart: 'Woche ab',
    rate: 'Erledigungsquote',
    distance: 'Distanz (km)',
    remark: 'Hinweis',
    footnote:
      'Die Quote ist erledigt plus verspätet, geteilt durch erledigt, verspätet und verpasst. Belastung ist Anstrengung × Minuten.',
  },
  player: {
    rateByKind: 'Quote nach Art',
    formerPlayer: 'Frühere Ergebnisse bleiben beim Team. Läufe und Bestzeiten werden nicht mehr angezeigt.',
  },
  pain: {
    title: 'Schmerzverlauf',
    caption: 'Schmerz pro Einheit (0–10), rot über der Grenze der Aufgabe',
    aboveLimit: '{{date}}: {{pain}}, über der Grenze',
    empty: 'Zuletzt keine Schmerzwerte. Sie werden beim Erledigen einer Reha-Aufgabe angegeben.',
  },
  absences: {
    title: 'Abwesenheiten',
    manage: 'Abwesenheiten verwalten',
    empty: 'Keine Abwesenheiten. Hier entschuldigst du, wer krank, verletzt oder im Urlaub ist.',
    current: 'Aktuell',
    dayCount_one: '{{count}} Tag',
    dayCount_other: '{{count}} Tage',
  },
};
