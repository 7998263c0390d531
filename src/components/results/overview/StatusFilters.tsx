import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { StatusCounts } from '@/logic/completionRate';
import { type RowFilter, STATUS_ORDER } from '@/logic/results/resultRows';
import { LAYOUT, RADIUS, SPACING, useColors } from '@/theme';

import { ICON_BY_STATUS } from '../../task/StatusPill';
import { Row } from '../../ui/Flex';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';

/** With less window width per pill, the excused pill shows only its symbol and count; on a small phone, all do. */
const LABELLED_PILL_WIDTH = 124;

interface StatusFiltersProps {
  counts: StatusCounts;
  filter: RowFilter;
  onFilter(filter: RowFilter): void;
}

/** The count of each status. Choosing one shows only its rows. */
export function StatusFilters({ counts, filter, onFilter }: StatusFiltersProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const labelledCount = Math.floor(useWindowDimensions().width / LABELLED_PILL_WIDTH);
  const statuses = STATUS_ORDER.filter((status) => counts[status] > 0);
  return (
    <Row role="group" aria-label={t('results.filterByStatus')} gap="none" wrap style={styles.filters}>
      {statuses.map((status) => {
        const isSelected = filter === status;
        const label = t(`results.statusCounts.${status}`, { total: counts[status] });
        const isAbbreviated = statuses.length > labelledCount && (labelledCount < 3 || status === 'excused');
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onFilter(isSelected ? null : status)}
            style={styles.target}
          >
            <View style={[styles.outline, isSelected && { borderColor: colors[status] }]}>
              <Pill
                icon={ICON_BY_STATUS[status]}
                color={status}
                label={isAbbreviated ? String(counts[status]) : label}
              />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { minHeight: SPACING.md, columnGap: SPACING.xs },
  target: { minHeight: LAYOUT.touchTarget, minWidth: LAYOUT.touchTarget, justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: 'transparent', borderRadius: RADIUS.pill },
});
