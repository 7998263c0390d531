import type { TFunction } from 'i18next';

import { LANGUAGES } from '@/logic/model/common';

export const SUGGESTED_SPORTS = [
  'football',
  'handball',
  'basketball',
  'volleyball',
  'hockey',
  'athletics',
] as const;

/** A team stores its sport as text. A suggested sport is translated, in whichever language it was chosen. */
export function describeSport(sport: string, t: TFunction): string {
  const sportKey = SUGGESTED_SPORTS.find((key) =>
    LANGUAGES.some((language) => t(`teams.form.sports.${key}`, { lng: language }) === sport),
  );
  return sportKey ? t(`teams.form.sports.${sportKey}`) : sport;
}
