import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/logic/formatDuration';
import type { Repetition } from '@/logic/results/intervals';
import { getRepetitionColumnId } from '@/logic/results/resultSorting';
import type { SortOrder } from '@/logic/results/sortOrder';
import { applyOpacity, SPACING, useColors } from '@/theme';

import { AppText } from '../../ui/AppText';
import { SortableHeader } from '../SortableHeader';

const MAX_OPACITY = 0.38;
const MIN_OPACITY = 0.03;
/** The slowdown at which a cell reaches `MIN_OPACITY`. */
const FULL_SLOWDOWN = 0.15;
/** "10:05" is too wide for a cell in the regular size. */
const MAX_REGULAR_TEXT_LENGTH = 4;

/** One repetition, shaded by how close it is to the player's fastest. */
export function RepetitionCell({ repetition }: { repetition: Repetition | undefined }) {
  const colors = useColors();
  const text = formatDuration(repetition?.valueSec);
  const backgroundColor =
    repetition &&
    applyOpacity(colors.run, Math.max(MIN_OPACITY, MAX_OPACITY * (1 - repetition.slowdown / FULL_SLOWDOWN)));
  return (
    <View style={[styles.cell, { backgroundColor }]}>
      <AppText
        variant={text.length > MAX_REGULAR_TEXT_LENGTH ? 'figureSmall' : 'figure'}
        color={repetition ? 'text' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </AppText>
    </View>
  );
}

interface RepetitionHeaderProps {
  index: number;
  /** Replaces the repetition's number. */
  label?: string;
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
}

export function RepetitionHeader({ index, label, ...sortProps }: RepetitionHeaderProps) {
  const { t } = useTranslation();
  return (
    <SortableHeader
      {...sortProps}
      columnId={getRepetitionColumnId(index)}
      label={label ?? String(index + 1)}
      columnName={t('results.intervals.repetition', { number: index + 1 })}
      align="center"
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    marginVertical: 6,
    borderRadius: SPACING.xs,
  },
  header: { flex: 1 },
});
