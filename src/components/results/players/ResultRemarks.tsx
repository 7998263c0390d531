import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAlert } from '@/i18n/describeAlert';
import { formatResultTime } from '@/i18n/describeResult';
import { getDelayedUploadTime, getResultSource, type ResultRow } from '@/logic/results/resultRows';
import { type ColorName, SPACING } from '@/theme';

import { AppText } from '../../ui/AppText';
import { COLOR_BY_ALERT_TYPE } from '../resultColors';

interface ResultRemarksProps {
  row: ResultRow;
  indent: number;
  /** An open row shows the note and the review in full, so they are left out here. */
  isExpanded: boolean;
}

/** The line under a row: its alerts in words, then how the result came about. */
export function ResultRemarks({ row: { result, alerts, isFormer }, indent, isExpanded }: ResultRemarksProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const source = getResultSource(result);
  const uploadedAt = getDelayedUploadTime(result);
  const remarks: { text: string; color: ColorName }[] = [
    ...alerts
      .filter(({ type }) => type !== 'missed' && !(type === 'note' && isExpanded))
      .map((alert) => ({ text: describeAlert(alert, t, formatter), color: COLOR_BY_ALERT_TYPE[alert.type] })),
    ...[
      isFormer && t('common.formerPlayer'),
      source && source !== 'recorded' && t(`results.sources.${source}`),
      uploadedAt && t('results.uploadedAt', { time: formatResultTime(uploadedAt, result.dueAt, formatter) }),
      result.reviewed && !isExpanded && t('results.review.reviewed'),
    ].flatMap((text) => (text ? [{ text, color: 'textSecondary' as const }] : [])),
  ];
  if (remarks.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary" style={[styles.remarks, { paddingLeft: indent }]}>
      {remarks.map(({ text, color }, index) => (
        <Fragment key={text}>
          {index > 0 && ' · '}
          <AppText variant="caption" color={color}>
            {text}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  remarks: { marginTop: -SPACING.xs, paddingRight: SPACING.md, paddingBottom: SPACING.sm },
});
