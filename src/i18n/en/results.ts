export const results = {
  notAssigned: 'Not assigned',
  unitSymbols: {
    km: 'km',
    pace: 'per km',
    kg: 'kg',
    sec: 's',
    m: 'm',
    cm: 'cm',
    reps: 'reps',
    level: 'level',
  },
  change: { none: 'no change', faster: '{{amount}} faster', slower: '{{amount}} slower' },
  sort: { byColumn: 'Sort by {{column}}', ascending: 'ascending', descending: 'descending' },
  export: {
    title: 'Export',
    scope: 'What to export',
    spreadsheetLanguage: 'Language of your spreadsheet app',
    languages: { en: 'English (7.5)', de: 'German (7,5)' },
    hint: 'The CSV file uses its separators, so columns and numbers open correctly. The PDF is one page to print or send.',
    csv: 'CSV',
    pdf: 'PDF',
  },
};
