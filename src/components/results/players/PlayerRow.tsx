import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeResultRow, formatResultTime } from '@/i18n/describeResult';
import { UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import type { DisplayStatus } from '@/logic/model/assignment';
import { computeAttemptChange, getViewableRunId, type ResultRow } from '@/logic/results/resultRows';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { COLUMN_WIDTHS, type PlayerColumns } from './playerColumns';
import { ResultRemarks } from './ResultRemarks';
import { ICON_BY_STATUS, StatusPill } from '../../task/StatusPill';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ChangeText } from '../ChangeText';
import { RepetitionCell } from '../grids/RepetitionCell';
import { CELL_TEXT_PROPS } from '../tableView';
import { MetricValueText } from './MetricValueText';

interface PlayerRowProps {
  row: ResultRow;
  columns: PlayerColumns;
  isExpanded: boolean;
  /** Called with null to collapse. */
  onExpand(playerId: string | null): void;
}

function StatusLine({ status, timeText }: { status: DisplayStatus; timeText: string | false }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().statusLine}>
      <Icon icon={ICON_BY_STATUS[status]} color={status} size={12} />
      <AppText variant="caption" color={status}>
        {t(`common.statuses.${status}`)}
      </AppText>
      {timeText && (
        <AppText variant="caption" color="textSecondary">
          {timeText}
        </AppText>
      )}
    </View>
  );
}

/** Up to three controls side by side: the player's page, the result's details, and the recorded run. */
export const PlayerRow = memo(function PlayerRow({ row, columns, isExpanded, onExpand }: PlayerRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { playerId, name, isFormer, result } = row;
  const { status, completedAt } = result;
  const runId = getViewableRunId(row);
  const { isWide, hasAvatar, nameWidth, secondaryColumns, keyColumn, hasRepetitions, hasRunLinks } = columns;
  const keyMetric = keyColumn.metric;
  const change = computeAttemptChange(row, keyMetric);
  const timeText = formatResultTime(completedAt, result.dueAt, formatter);

  const nameText = (
    <AppText
      variant="bodyBold"
      color={isFormer ? 'textSecondary' : 'text'}
      numberOfLines={isExpanded ? undefined : 2}
    >
      {name}
    </AppText>
  );
  const keyCell = (
    <View style={[styles.keyCell, { width: keyColumn.width }]}>
      <View style={styles.keyValue}>
        {runId && !isWide && <Icon icon={Route} color="run" size={14} />}
        <MetricValueText result={result} metric={keyMetric} color="accent" />
      </View>
      {!isWide && <ChangeText {...CELL_TEXT_PROPS} numberOfLines={2} metric={keyMetric} change={change} />}
    </View>
  );
  const isKeyCellLinked = runId !== undefined && !isWide;

  return (
    <View style={isExpanded && styles.expanded}>
      <View style={styles.line}>
        {hasAvatar && (
          <Touchable
            role="link"
            aria-label={t('results.openPlayer', { name })}
            onPress={() => router.push(`/players/${playerId}`)}
            style={[styles.playerLink, { width: isWide ? nameWidth : COLUMN_WIDTHS.avatar }]}
          >
            <Avatar name={name} size={32} color={isFormer ? 'textSecondary' : 'accent'} />
            {isWide && nameText}
          </Touchable>
        )}
        <Touchable
          aria-label={describeResultRow(
            row,
            secondaryColumns.map(({ metric }) => metric),
            keyMetric,
            t,
            formatter,
          )}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : playerId)}
          style={[
            styles.cells,
            !hasAvatar && styles.indented,
            !runId && { paddingRight: hasRunLinks ? COLUMN_WIDTHS.runLink : SPACING.md },
          ]}
        >
          {isWide ? (
            <>
              <View style={styles.statusCell}>
                <StatusPill status={status} />
              </View>
              <AppText
                {...CELL_TEXT_PROPS}
                align="left"
                numberOfLines={2}
                variant="caption"
                color="textSecondary"
                style={styles.timeCell}
              >
                {timeText}
              </AppText>
            </>
          ) : (
            <View style={styles.nameCell}>
              {nameText}
              <StatusLine status={status} timeText={completedAt !== undefined && timeText} />
            </View>
          )}
          {secondaryColumns.map(({ metric, width }) => (
            <MetricValueText
              key={metric.id}
              result={result}
              metric={metric}
              style={[styles.fixedCell, { width }]}
            />
          ))}
          {hasRepetitions && (
            <View
              style={[
                styles.repetitions,
                { width: row.intervals.repetitions.length * COLUMN_WIDTHS.repetition },
              ]}
            >
              {row.intervals.repetitions.map((repetition, index) => (
                <RepetitionCell key={index} repetition={repetition} />
              ))}
            </View>
          )}
          {!isKeyCellLinked && keyCell}
          {isWide && (
            <ChangeText
              {...CELL_TEXT_PROPS}
              metric={keyMetric}
              change={change}
              fallbackText={UNKNOWN_VALUE_TEXT}
              style={styles.changeCell}
            />
          )}
        </Touchable>
        {runId && (
          <Touchable
            role="link"
            aria-label={t('results.openRunOf', { name })}
            onPress={() => router.push(`/runs/${runId}`)}
            style={isWide ? styles.wideRunLink : styles.runLink}
          >
            {isKeyCellLinked ? keyCell : <Icon icon={Route} color="run" size={18} />}
          </Touchable>
        )}
      </View>
      <ResultRemarks
        row={row}
        indent={hasAvatar ? COLUMN_WIDTHS.avatar : SPACING.md}
        isExpanded={isExpanded}
      />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  expanded: { backgroundColor: colors.surfaceRaised },
  line: { minHeight: LAYOUT.buttonHeight, flexDirection: 'row' },
  playerLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  indented: { paddingLeft: SPACING.md },
  nameCell: { flex: 1, paddingVertical: SPACING.sm },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  statusCell: { flex: 1, alignItems: 'flex-start' },
  timeCell: { width: COLUMN_WIDTHS.completedAt, flexShrink: 0 },
  fixedCell: { flexShrink: 0 },
  repetitions: { alignSelf: 'stretch', flexDirection: 'row', marginLeft: SPACING.md },
  keyCell: { alignItems: 'flex-end', justifyContent: 'center', paddingVertical: SPACING.xs },
  keyValue: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  changeCell: { width: COLUMN_WIDTHS.change, flexShrink: 0 },
  runLink: { justifyContent: 'center', paddingRight: SPACING.md },
  wideRunLink: { width: COLUMN_WIDTHS.runLink, alignItems: 'center', justifyContent: 'center' },
}));
