import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  account: 'Konto',
  version: 'Homestretch · Version {{version}}',
  profile: {
    edit: 'Namen ändern',
    name: 'Anzeigename',
    nameHint: 'Alle in deinen Teams sehen diesen Namen.',
  },
  notifications: {
    section: 'Mitteilungen',
    channelName: 'Aufgaben und Erinnerungen',
    notifyTaskChanges: 'Neue und geänderte Aufgaben',
    notifyReviews: 'Antworten vom Trainerteam',
    notifyPainAlerts: 'Gemeldete Schmerzen',
    leadTime: 'Erinnerung',
    leadTimeOption: '{{minuteCount}} Minuten vorher',
    leadTimeOff: 'Aus',
    leadTimeHints: {
      player: 'Ist die Aufgabe zum Termin noch offen, bekommst du eine zweite.',
      staff: 'Für deine eigenen Aufgaben in Teams, in denen du selbst spielst.',
      off: 'Du bekommst keine Erinnerungen, auch nicht zum Termin.',
    },
    enable: 'Mitteilungen erlauben',
    openSystemSettings: 'Einstellungen öffnen',
    unavailable: 'Mitteilungen kommen in der Handy-App an. Was du hier wählst, gilt dort.',
    undetermined: 'Auf diesem Handy sind Mitteilungen noch nicht eingeschaltet.',
    denied:
      'Mitteilungen sind in den Einstellungen deines Handys gesperrt. Erinnerungen kommen deshalb nicht an.',
    registrationFailed:
      'Dieses Handy konnte sich nicht für Mitteilungen anmelden. Erinnerungen kommen deshalb nicht an.',
    localOnly:
      'Dieses Handy erinnert dich an die Aufgaben, die es geladen hat. Öffne die App also ab und zu. Andere Mitteilungen gibt es nicht.',
  },
  prompt: {
    playerTitle: 'Nichts verpassen',
    playerMessage: 'Lass dich erinnern.',
    staffTitle: 'Bei Schmerzen',
    staffMessage: 'Erfahre es sofort per Mitteilung.',
    enable: 'Erlauben',
    later: 'Jetzt nicht',
  },
  remind: {
    label_one: '{{count}} Spieler erinnern',
    label_other: '{{count}} Spieler erinnern',
    allReached_one: 'Erinnerung an {{count}} Person gesendet.',
    allReached_other: 'Erinnerung an {{count}} Personen gesendet.',
    someReached:
      'Erinnerung an {{reachedCount}} von {{count}} Personen gesendet. Der Rest war nicht erreichbar.',
    noneReached_one: 'Niemand wurde erreicht. Diese Person empfängt keine Push-Erinnerungen.',
    noneReached_other: 'Niemand wurde erreicht. Diese {{count}} Personen empfangen keine Push-Erinnerungen.',
    rateLimited: 'An diese Aufgabe wurde schon erinnert. Das geht einmal pro Stunde.',
  },
  appearance: {
    section: 'Sprache und Aussehen',
    language: 'Sprache',
    languages: { system: 'Wie auf dem Gerät', en: 'English', de: 'Deutsch' },
    theme: 'Design',
    themes: { system: 'Auto', dark: 'Dunkel', light: 'Hell' },
  },
  privacy: {
    section: 'Privatsphäre',
    routes: 'Strecken fürs Trainerteam',
    routesVisible: 'Sichtbar, aber ohne die ersten und letzten 200\u00a0m.',
    routesHidden: 'Alle deine Strecken sind verborgen, auch frühere.',
    download: 'Meine Daten herunterladen',
    downloadHint: 'Deine Ergebnisse, Läufe und Beiträge in einer Datei.',
    title: 'Wer sieht was',
    introduction:
      'In Homestretch ist nichts öffentlich, und dein Standort wird nur zum Aufzeichnen eines Laufs gelesen.',
    teammates: {
      title: 'Dein Team',
      visible: 'Es sieht deinen Namen, deine Rolle und deine Beiträge und Reaktionen im Feed.',
      hidden: 'Es sieht nie deine Ergebnisse, Notizen, Gruppen, Abwesenheiten, Reha-Aufgaben oder Strecken.',
    },
    staff: {
      title: 'Das Trainerteam',
      visible:
        'Es sieht deine Ergebnisse in diesem Team mit Anstrengung, Notizen, Schmerzen und Muskelkater sowie die Läufe, die du dort aufzeichnest, auch freie Läufe.',
      hidden:
        'Es sieht nie deine E-Mail-Adresse, deine anderen Teams oder die ersten und letzten 200\u00a0m einer Strecke. In den Einstellungen kannst du deine Strecken ganz verbergen.',
    },
    lockScreen: {
      title: 'Dein Sperrbildschirm',
      visible: 'Mitteilungen können den Titel einer Aufgabe und eine Antwort des Trainerteams zeigen.',
      hidden:
        'Sie zeigen nie den Titel einer Reha-Aufgabe, eine Antwort darauf oder wer Schmerzen gemeldet hat.',
    },
    makers: {
      title: 'Wir von Homestretch',
      visible:
        'Wir speichern deine Daten, um die App zu betreiben. Dein Feedback lesen wir mit deinem Namen und deiner E-Mail-Adresse.',
      hidden: 'Absturzberichte enthalten keine Namen, E-Mail-Adressen oder Standorte.',
    },
    afterLeaving:
      'Wenn du ein Team verlässt, behält das Trainerteam deine bisherigen Ergebnisse, kann deine Läufe aber nicht mehr öffnen. Löschst du dein Konto, verschwinden auch die Ergebnisse.',
  },
  feedback: {
    section: 'Hilfe',
    open: 'Schreib uns',
    openHint: 'Feedback, eine Idee oder eine Frage.',
    title: 'Feedback',
    topic: 'Thema',
    topics: { problem: 'Problem', idea: 'Idee', question: 'Frage', other: 'Sonstiges' },
    body: 'Nachricht',
    placeholders: {
      problem: 'Was ist passiert, und was hast du erwartet?',
      idea: 'Was würde dein Training leichter machen?',
      question: 'Was möchtest du wissen?',
      other: 'Was möchtest du uns sagen?',
    },
    length: '{{length}} von {{maximum}} Zeichen',
    attachedData:
      'Wir erhalten auch deinen Namen, deine E-Mail-Adresse und die App-Version, damit wir antworten können.',
    send: 'Feedback senden',
    sent: 'Danke! Dein Feedback ist unterwegs.',
    queued: 'Danke! Dein Feedback wird gesendet, sobald du online bist.',
    rateLimited:
      'Du kannst {{maxCount}} Nachrichten pro Stunde senden. Dein Text bleibt für später erhalten.',
  },
  signOut: {
    label: 'Abmelden',
    confirmTitle: 'Abmelden?',
    confirmMessage:
      'Deine Daten und Entwürfe werden von diesem Gerät entfernt. Alles Gespeicherte bleibt in deinem Konto.',
    pendingUploads_one:
      '{{count}} Änderung ist noch nicht hochgeladen und geht verloren. Geh erst online, um sie zu behalten.',
    pendingUploads_other:
      '{{count}} Änderungen sind noch nicht hochgeladen und gehen verloren. Geh erst online, um sie zu behalten.',
    activeRun: 'Dein aktueller Lauf ist noch nicht gespeichert und geht verloren.',
    confirmLoss: 'Trotzdem abmelden',
  },
  deletion: {
    title: 'Konto löschen',
    ownedTeams: 'Zuerst deine Teams',
    ownsTeams_one: 'Dir gehört ein Team. Übergib oder lösche es, bevor du dein Konto löschst.',
    ownsTeams_other: 'Dir gehören {{count}} Teams. Übergib oder lösche jedes, bevor du dein Konto löschst.',
    resolveTeam: 'Übergeben oder löschen',
    scope: 'Das wird gelöscht',
    items: {
      profile: 'Dein Name, deine E-Mail-Adresse und dein Platz in jedem Team',
      results: 'Deine Ergebnisse und Notizen, auch in Teams, die du verlassen hast',
      runs: 'Deine Läufe, Strecken und Bestzeiten',
      messages: 'Deine Beiträge, Reaktionen, Antworten, Vorlagen und dein Feedback',
    },
    keptTasks: 'Aufgaben, die du erstellt hast, bleiben ohne deinen Namen im Team.',
    keepCopy: 'Kopie behalten',
    submit: 'Mein Konto löschen',
    confirmTitle: 'Dein Konto löschen?',
    confirmMessage:
      'Dein Konto und alle deine Trainingsdaten werden endgültig gelöscht. Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    finished: 'Dein Konto wurde gelöscht.',
    finishedExceptApple:
      'Dein Konto wurde gelöscht. Entferne Homestretch auch in deinem Apple Account unter „Mit Apple anmelden“.',
  },
  social: { separator: 'oder', google: 'Weiter mit Google' },
  update: {
    available: 'Version {{version}} ist verfügbar.',
    requiredSoon: 'Version {{version}} ist nötig. Schließe erst Lauf und Uploads ab.',
    action: 'Update',
    requiredTitle: 'Zeit für ein Update',
    requiredMessage:
      'Installiere Version {{version}} aus deinem App-Store, um weiterzumachen. Deine Ergebnisse und Läufe sind sicher.',
    openStore: 'Homestretch aktualisieren',
  },
};
