import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { computePace } from '@/logic/metrics';
import type { SplitRow } from '@/logic/run/splitRows';
import { createStyles, SPACING } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Flex';

const COLUMN_KEYS = ['number', 'distance', 'time', 'pace', 'steps'] as const;

/** A row that was not run to its end is dimmed. */
export function SplitTable({ label, rows }: { label: string; rows: readonly SplitRow[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();

  function renderRow(row: SplitRow) {
    const textByColumn = {
      number: row.idx,
      distance: formatter.formatDistance(row.meters),
      time: formatter.formatDuration(row.sec),
      pace: formatter.formatDuration(computePace([row])),
      steps: formatter.formatNumber(row.steps),
    };
    return (
      <Row key={row.idx} role="row" gap="xs" style={[styles.row, styles.bodyRow]}>
        {COLUMN_KEYS.map((key) => (
          <AppText
            key={key}
            role="cell"
            variant="figure"
            color={!row.finished || key === 'number' ? 'textSecondary' : key === 'time' ? 'accent' : 'text'}
            maxFontSizeMultiplier={1.2}
            style={styles[key]}
          >
            {textByColumn[key]}
          </AppText>
        ))}
      </Row>
    );
  }

  return (
    <Card isPadded={false}>
      <View role="table" aria-label={label}>
        <Row role="row" gap="xs" style={styles.row}>
          {COLUMN_KEYS.map((key) => (
            <AppText
              key={key}
              role="columnheader"
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={styles[key]}
            >
              {t(`runSummary.columns.${key}`)}
            </AppText>
          ))}
        </Row>
        {rows.map(renderRow)}
      </View>
    </Card>
  );
}

const VALUE_COLUMN = { flex: 1, textAlign: 'right' } as const;

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  number: { width: 26 },
  distance: { flex: 1.15 },
  time: VALUE_COLUMN,
  pace: VALUE_COLUMN,
  steps: VALUE_COLUMN,
}));
