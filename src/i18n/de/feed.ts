import type * as en from '../en/feed';

export const feed: typeof en.feed = {
  emptyTitle: 'Noch nichts geteilt',
  emptyMessagePlayer:
    'Mach den Anfang: Teile einen Lauf, eine erledigte Aufgabe, eine Bestzeit oder deine Serie.',
  emptyMessageStaff: 'Hier erscheinen Läufe, Bestzeiten und Serien, sobald dein Team sie teilt.',
  postBy: 'Beitrag von {{name}}',
  justNow: 'Gerade eben',
  newBest: 'Bestzeit über {{distance}}',
  figures: { kilometers: 'km', time: 'Zeit', gain: 'verbessert', streak: 'Serie' },
  react_one: 'Daumen hoch, {{count}} Reaktion',
  react_other: 'Daumen hoch, {{count}} Reaktionen',
  share: {
    action: 'Im Team teilen',
    shared: 'Geteilt',
    title: 'Mit deinem Team teilen',
    textLabel: 'Ein paar Worte dazu (optional)',
    privacyHint: 'Dein Team sieht diese Karte und deinen Text. Strecke und Notizen werden nie gepostet.',
    submit: 'Im Feed posten',
    posted: 'Im Feed gepostet',
    queued: 'Wird gepostet, sobald du online bist',
    pickerTitle: 'Was möchtest du teilen?',
    pickerEmpty: 'Erledige eine Aufgabe oder zeichne einen Lauf auf, dann kannst du hier etwas teilen.',
  },
  picture: { title: 'Als Bild teilen', submit: 'Bild teilen' },
  delete: {
    action: 'Beitrag löschen',
    title: 'Deinen Beitrag löschen?',
    message: 'Er verschwindet samt Reaktionen aus dem Feed. Dein Ergebnis bleibt erhalten.',
    success: 'Beitrag gelöscht',
  },
  remove: {
    action: 'Beitrag entfernen',
    title: 'Diesen Beitrag entfernen?',
    message: 'Der Beitrag von {{name}} verschwindet für alle aus dem Feed. Das Ergebnis bleibt erhalten.',
    success: 'Beitrag entfernt',
  },
  uploads: {
    post: 'Beitrag: {{title}}',
    reaction: 'Reaktion auf einen Beitrag',
    removal: 'Gelöschter Beitrag',
  },
};
