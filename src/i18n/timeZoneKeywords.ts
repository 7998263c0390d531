/**
 * Countries and cities, in English and German, that also find a common time zone. The list is short to keep
 * the bundle small, and Hermes has no `Intl.DisplayNames` to derive it from.
 */
export const KEYWORDS_BY_TIME_ZONE: Record<string, string> = {
  'Africa/Johannesburg': 'South Africa, Südafrika, Cape Town',
  'America/Chicago': 'USA, United States, Dallas, Houston',
  'America/Denver': 'USA, United States',
  'America/Los_Angeles': 'USA, United States, San Francisco, Seattle',
  'America/New_York': 'USA, United States, Boston, Miami, Washington',
  'America/Sao_Paulo': 'Brazil, Brasilien',
  'America/Toronto': 'Canada, Kanada, Montreal, Ottawa',
  'America/Vancouver': 'Canada, Kanada',
  'Asia/Kolkata': 'India, Indien, Delhi, Mumbai',
  'Asia/Shanghai': 'China, Beijing, Peking',
  'Asia/Tokyo': 'Japan, Tokio',
  'Europe/Amsterdam': 'Netherlands, Niederlande',
  'Europe/Athens': 'Greece, Griechenland',
  'Europe/Berlin':
    'Germany, Deutschland, Munich, München, Muenchen, Hamburg, Cologne, Köln, Frankfurt, Stuttgart',
  'Europe/Brussels': 'Belgium, Belgien',
  'Europe/Copenhagen': 'Denmark, Dänemark, Kopenhagen',
  'Europe/Dublin': 'Ireland, Irland',
  'Europe/Helsinki': 'Finland, Finnland',
  'Europe/Istanbul': 'Turkey, Türkiye, Türkei',
  'Europe/Lisbon': 'Portugal, Lissabon',
  'Europe/London': 'UK, United Kingdom, Great Britain, Großbritannien, England, Scotland, Wales, Manchester',
  'Europe/Madrid': 'Spain, Spanien, Barcelona',
  'Europe/Oslo': 'Norway, Norwegen',
  'Europe/Paris': 'France, Frankreich',
  'Europe/Prague': 'Czechia, Tschechien',
  'Europe/Rome': 'Italy, Italien, Milan, Mailand',
  'Europe/Stockholm': 'Sweden, Schweden',
  'Europe/Vienna': 'Austria, Österreich, Wien',
  'Europe/Warsaw': 'Poland, Polen, Warschau',
  'Europe/Zurich': 'Switzerland, Schweiz, Bern, Geneva, Genf',
  'Pacific/Auckland': 'New Zealand, Neuseeland, Wellington',
};
