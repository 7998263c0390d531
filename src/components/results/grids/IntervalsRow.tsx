import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { getViewableRunId, type ResultRow } from '@/logic/results/resultRows';

import { GridLine, GridName } from './GridLine';
import { RepetitionCell } from './RepetitionCell';
import type { GridLayout } from './useGridLayout';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Flex';
import { Touchable } from '../../ui/Touchable';
import { CELL_FONT_SCALE } from '../tableView';

const COLOR_BY_VERDICT = { held: 'done', faded: 'late', stopped: 'missed' } as const;

interface IntervalsRowProps {
  row: ResultRow;
  layout: GridLayout;
  onOpenRun(runId: string): void;
}

export function IntervalsRow({ row, layout, onOpenRun }: IntervalsRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { repetitions, fade, verdict } = row.intervals;
  const runId = getViewableRunId(row);
  const fadeSign = fade ? (fade > 0 ? '+' : '−') : '';
  const line = (
    <GridLine
      layout={layout}
      name={<GridName player={row} />}
      summary={
        <Column gap="none" align="flex-end">
          <AppText variant="figureSmall" maxFontSizeMultiplier={CELL_FONT_SCALE}>
            {fadeSign + formatter.formatPercent(fade === undefined ? fade : Math.abs(fade))}
          </AppText>
          {verdict && (
            <AppText
              variant="caption"
              color={COLOR_BY_VERDICT[verdict]}
              maxFontSizeMultiplier={CELL_FONT_SCALE}
            >
              {t(`results.intervals.verdicts.${verdict}`)}
            </AppText>
          )}
        </Column>
      }
    >
      {repetitions.slice(layout.startIndex, layout.endIndex).map((repetition, offset) => (
        <RepetitionCell key={offset} repetition={repetition} />
      ))}
    </GridLine>
  );
  return runId ? (
    <Touchable role="link" accessibilityHint={t('results.openRun')} onPress={() => onOpenRun(runId)}>
      {line}
    </Touchable>
  ) : (
    line
  );
}
