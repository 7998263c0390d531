import type * as en from '../en/results';

export const results: typeof en.results = {
  notAssigned: 'Nicht zugewiesen',
  unitSymbols: {
    km: 'km',
    pace: 'pro km',
    kg: 'kg',
    sec: 's',
    m: 'm',
    cm: 'cm',
    reps: 'Wdh.',
    level: 'Stufe',
  },
  change: { none: 'unverändert', faster: '{{amount}} schneller', slower: '{{amount}} langsamer' },
  sort: { byColumn: 'Nach {{column}} sortieren', ascending: 'aufsteigend', descending: 'absteigend' },
  export: {
    title: 'Exportieren',
    scope: 'Was möchtest du exportieren?',
    spreadsheetLanguage: 'Sprache deiner Tabellenkalkulation',
    languages: { en: 'Englisch (7.5)', de: 'Deutsch (7,5)' },
    hint: 'Die CSV-Datei nutzt deren Trennzeichen, damit Spalten und Zahlen stimmen. Das PDF ist eine Seite zum Drucken oder Verschicken.',
    csv: 'CSV',
    pdf: 'PDF',
  },
};
