import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { getNextSortOrder, type SortOrder } from '@/logic/results/sortOrder';
import type { SortDirection } from '@/logic/sorting';
import { LAYOUT } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const ICON_BY_SORT_DIRECTION = { ascending: ArrowUp, descending: ArrowDown };

interface SortableHeaderProps<ColumnId extends string> {
  columnId: ColumnId;
  label: string;
  /** The column's full name, where `label` abbreviates it. */
  columnName?: string;
  sortOrder: SortOrder<ColumnId>;
  onSort(sortOrder: SortOrder<ColumnId>): void;
  /** The direction of the first tap. */
  initialDirection?: SortDirection;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A column header, named "Sort by Pace" or, while it is the sorted column, "Sort by Pace, ascending". */
export function SortableHeader<ColumnId extends string>({
  columnId,
  label,
  columnName = label,
  sortOrder,
  onSort,
  initialDirection = 'ascending',
  align = 'left',
  style,
}: SortableHeaderProps<ColumnId>) {
  const { t } = useTranslation();
  const isSorted = sortOrder.columnId === columnId;
  const name = t('results.sort.byColumn', { column: columnName });
  return (
    <Touchable
      aria-label={isSorted ? `${name}, ${t(`results.sort.${sortOrder.direction}`)}` : name}
      onPress={() => onSort(getNextSortOrder(sortOrder, columnId, initialDirection))}
      style={[styles.header, styles[align], style]}
    >
      <AppText
        variant="captionBold"
        color={isSorted ? 'accent' : 'textSecondary'}
        align={align}
        numberOfLines={label.includes(' ') ? 2 : 1}
      >
        {label}
      </AppText>
      {isSorted && <Icon icon={ICON_BY_SORT_DIRECTION[sortOrder.direction]} color="accent" size={12} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  left: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
});
