import isEqual from 'fast-deep-equal';
import { useRef } from 'react';

import { describeReportedValue } from '@/i18n/describeReportedValue';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import { findImplausibleValues, type ReportedValue } from '@/logic/player/implausibleValues';
import { requestConfirmation } from '@/store/overlays';

import { usePreviousResults } from './usePreviousResults';
import { useFormatter } from '../useFormatter';
import { useTranslation } from '../useTranslation';

/** Returns a function that asks once about a report's implausible values, and resolves to false if the player declines. */
export function useValueConfirmation(assignment: Assignment): (report: CompletionReport) => Promise<boolean> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const previousResults = usePreviousResults(assignment);
  const confirmedValuesRef = useRef<ReportedValue[]>([]);

  return async (report) => {
    const values = findImplausibleValues(report, assignment, previousResults);
    if (values.length === 0 || isEqual(values, confirmedValuesRef.current)) return true;
    const isConfirmed = await requestConfirmation({
      title: t('player.implausible.title', { count: values.length }),
      message: values.map((value) => describeReportedValue(value, t, formatter)).join('\n'),
      confirmLabel: t('player.implausible.confirm'),
      cancelLabel: t('player.correction.keepEditing'),
    });
    if (isConfirmed) confirmedValuesRef.current = values;
    return isConfirmed;
  };
}
