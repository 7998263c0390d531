import type * as en from '../en/recorder';

export const recorder: typeof en.recorder = {
  startRun: 'Lauf starten',
  start: 'Start',
  pause: 'Pause',
  resume: 'Weiter',
  finish: 'Beenden',
  freeRun: 'Freier Lauf',
  backToRun: 'Zurück zum Lauf',
  minimize: 'Ansicht verlassen und weiter aufzeichnen',
  mute: 'Ansagen ausschalten',
  unmute: 'Ansagen einschalten',
  statuses: { recording: 'Läuft', paused: 'Pausiert', autoPaused: 'Auto-Pause' },
  gps: { searching: 'Suche GPS', poor: 'GPS schwach', fair: 'GPS mittel', good: 'GPS gut' },
  ready: {
    title: 'Bereit, wenn du es bist',
    intervalHint: 'Du hörst jedes Intervall und jede Pause.',
    kilometerHint: 'Nach jedem Kilometer hörst du deine Zeit.',
    signalHint: 'Warte unter freiem Himmel auf ein gutes Signal, damit schon die ersten Meter zählen.',
  },
  intervalTitle: 'Intervall {{number}} von {{total}}',
  intervalsFinished: 'Alle Intervalle geschafft',
  targetReached: 'Ziel erreicht',
  phases: { work: 'Laufen', rest: 'Pause' },
  metersToGo: 'Meter übrig',
  kilometersToGo: 'Kilometer übrig',
  timeToGo: 'übrig',
  kilometersCovered: 'Kilometer',
  nextWork: 'Danach: {{amount}} laufen',
  nextRest: 'Danach: {{amount}} Pause',
  lastPhase: 'Gleich geschafft',
  finishHint: 'Jetzt locker auslaufen, dann beenden.',
  lastSplit: 'Letzter Kilometer: {{duration}}',
  figures: {
    time: 'Zeit',
    distance: 'Kilometer',
    pace: 'Pace pro km',
    steps: 'Schritte',
  },
  finishConfirmation: {
    title: 'Lauf beenden?',
    message: 'Die Aufzeichnung endet, und du kannst dir den Lauf vor dem Speichern ansehen.',
    confirm: 'Lauf beenden',
    cancel: 'Weiterlaufen',
  },
  interrupted:
    'Die Aufzeichnung wurde beim Schließen der App angehalten. Dein Lauf ist gesichert: Setze ihn fort oder beende ihn.',
  storageFull: 'Der Speicher dieses Geräts ist voll. Lass die App offen, bis der Lauf gespeichert ist.',
  secondTab:
    'Homestretch ist in einem anderen Tab geöffnet. Ein hier aufgezeichneter Lauf geht verloren, wenn du diesen schließt.',
  banner: {
    unsaved: 'Dein Lauf über {{distance}} ist noch nicht gespeichert',
    open: 'Öffnen',
    review: 'Ansehen',
  },
  notification: {
    title: 'Dein Lauf wird aufgezeichnet',
    body: 'Öffne Homestretch zum Pausieren oder Beenden.',
  },
  access: {
    openSettings: 'Einstellungen öffnen',
    denied: {
      title: 'Kein Zugriff auf deinen Standort',
      message:
        'Erlaube den Standort in den Einstellungen, um Läufe aufzuzeichnen. Aufgaben kannst du trotzdem als erledigt markieren.',
    },
    deniedInBrowser:
      'Erlaube dieser Seite den Standort in den Einstellungen deines Browsers, um Läufe aufzuzeichnen. Aufgaben kannst du trotzdem als erledigt markieren.',
    approximate: {
      title: 'Der genaue Standort ist aus',
      message:
        'Mit dem ungefähren Standort lässt sich kein Lauf messen. Erlaube Homestretch den genauen Standort.',
    },
    servicesOff: {
      title: 'Der Standort ist ausgeschaltet',
      message: 'Schalte den Standort auf diesem Gerät ein, um einen Lauf aufzuzeichnen.',
    },
    backgroundDenied:
      'Bei gesperrtem Bildschirm kann die Aufzeichnung stoppen. Stelle den Standort auf „Immer“ oder lass den Bildschirm an.',
    backgroundUnavailable: 'Im Browser wird nur aufgezeichnet, solange diese Seite sichtbar ist.',
    stepsDenied: 'Ohne Zugriff auf Bewegungs- und Fitnessdaten werden keine Schritte gezählt.',
    stepsUnavailable: 'Auf diesem Gerät können keine Schritte gezählt werden.',
    backgroundRequest: {
      title: 'Bei gesperrtem Bildschirm aufzeichnen',
      message:
        'Homestretch nutzt deinen Standort im Hintergrund, um deinen Lauf zu messen und Intervalle anzusagen, und zwar nur zwischen Start und Ende. Wähle im nächsten Schritt „Immer“.',
      confirm: 'Weiter',
      cancel: 'Jetzt nicht',
    },
  },
  speech: {
    work: 'Intervall {{number}} von {{total}}, {{amount}} laufen',
    rest: '{{duration}} Pause',
    intervalsFinished: 'Alle Intervalle geschafft',
    kilometer: 'Kilometer {{number}}, {{duration}}',
    targetReached: 'Ziel erreicht, du hast {{amount}} geschafft',
    timeLimitReached: 'Sechs Stunden sind um. Dein Lauf wurde beendet und bleibt erhalten.',
    meters: '{{value}} Meter',
    kilometers_one: 'einen Kilometer',
    kilometers_other: '{{value}} Kilometer',
    minutes_one: 'eine Minute',
    minutes_other: '{{count}} Minuten',
    seconds_one: 'eine Sekunde',
    seconds_other: '{{count}} Sekunden',
  },
};
