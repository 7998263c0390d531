import type { TFunction } from 'i18next';

import type { IntervalBlock } from '@/logic/model/taskContent';
import type { Announcement } from '@/logic/run/events';

import type { Formatter } from './formatter';

/** "60 seconds" or "5 minutes 30 seconds": speech engines misread "5:30" and unit symbols. */
export function spellDuration(durationSec: number, t: TFunction): string {
  const totalSec = Math.round(durationSec);
  if (totalSec <= 90) return t('recorder.speech.seconds', { count: totalSec });
  const minutesText = t('recorder.speech.minutes', { count: Math.floor(totalSec / 60) });
  return totalSec % 60 === 0 ? minutesText : `${minutesText} ${spellDuration(totalSec % 60, t)}`;
}

function spellDistance(meters: number, t: TFunction, formatter: Formatter): string {
  return meters < 1000 || meters % 100 !== 0
    ? t('recorder.speech.meters', { value: meters })
    : t('recorder.speech.kilometers', {
        count: meters / 1000,
        value: formatter.formatNumber(meters / 1000, 1),
      });
}

export function spellWork(
  { workMeters, workSec = 0 }: IntervalBlock,
  t: TFunction,
  formatter: Formatter,
): string {
  return workMeters ? spellDistance(workMeters, t, formatter) : spellDuration(workSec, t);
}

export function describeAnnouncement(announcement: Announcement, t: TFunction, formatter: Formatter): string {
  switch (announcement.type) {
    case 'work':
      return t('recorder.speech.work', {
        number: announcement.idx,
        total: announcement.workIntervalCount,
        amount: spellWork(announcement.block, t, formatter),
      });
    case 'rest':
      return t('recorder.speech.rest', { duration: spellDuration(announcement.restSec, t) });
    case 'kilometer':
      return t('recorder.speech.kilometer', {
        number: announcement.km,
        duration: spellDuration(announcement.splitSec, t),
      });
    case 'targetReached': {
      const { unit, amount } = announcement.target;
      return t('recorder.speech.targetReached', {
        amount: unit === 'm' ? spellDistance(amount, t, formatter) : spellDuration(amount, t),
      });
    }
    case 'intervalsFinished':
    case 'timeLimitReached':
      return t(`recorder.speech.${announcement.type}`);
  }
}
