import { extent } from 'd3-array';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { computePace } from '@/logic/metrics';
import type { Run } from '@/logic/model/run';
import { listFinishedWorkIntervals } from '@/logic/run/documents';
import type { SplitRow } from '@/logic/run/splitRows';
import { createStyles, LAYOUT, RADIUS, SPACING } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Card, ListCard } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Column, Row } from '../../ui/Flex';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Pill } from '../../ui/Pill';

interface IntervalRowProps {
  work: SplitRow;
  rest: SplitRow | undefined;
  fastestPace: number | undefined;
  isFastest: boolean;
}

function IntervalRow({ work, rest, fastestPace, isFastest }: IntervalRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatDuration, formatNumber } = useFormatter();
  const pace = computePace([work]);
  const speedRatio = pace ? Math.min(1, (fastestPace ?? pace) / pace) : 0;
  const title = t('runSummary.history.interval', { number: work.idx });
  const describeRow = ({ sec, meters, steps }: SplitRow) =>
    joinParts([
      formatDuration(sec),
      formatDistance(meters),
      steps !== null && t('runSummary.history.steps', { count: steps, value: formatNumber(steps) }),
    ]);
  return (
    <Column role="group" aria-label={title} gap="xs" style={styles.row}>
      <Row>
        <Row fill wrap>
          <AppText variant="bodyBold">{title}</AppText>
          {isFastest && <Pill color="done" label={t('runSummary.history.fastest')} />}
          {!work.finished && <Pill color="late" label={t('runSummary.history.unfinished')} />}
        </Row>
        <AppText variant="figure" color="accent">
          {t('units.pace', { value: formatDuration(pace) })}
        </AppText>
      </Row>
      <View aria-hidden style={styles.barTrack}>
        <View style={[styles.bar, { width: `${speedRatio * 100}%` }]} />
      </View>
      <AppText>{describeRow(work)}</AppText>
      {rest && (
        <AppText variant="caption" color="textSecondary">
          {t('runSummary.history.rest', { details: describeRow(rest) })}
        </AppText>
      )}
    </Column>
  );
}

/** Every work interval with the rest after it. A longer bar is a faster interval. */
export function IntervalHistory({ run, onClose }: { run: Run; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const finishedIntervals = listFinishedWorkIntervals(run);
  const [fastestPace, slowestPace] = extent(finishedIntervals, (interval) => computePace([interval]));
  return (
    <FullScreenModal title={t('runSummary.history.title')} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Card>
          <Row wrap justify="space-around">
            <Figure
              align="center"
              color="accent"
              label={t('runSummary.history.average')}
              value={formatDuration(computePace(finishedIntervals))}
            />
            <Figure
              align="center"
              label={t('runSummary.history.fastest')}
              value={formatDuration(fastestPace)}
            />
            <Figure
              align="center"
              label={t('runSummary.history.slowest')}
              value={formatDuration(slowestPace)}
            />
          </Row>
        </Card>
        <ListCard>
          {run.intervals
            .filter(({ kind }) => kind === 'work')
            .map((work) => (
              <IntervalRow
                key={work.idx}
                work={work}
                rest={run.intervals.find(({ kind, idx }) => kind === 'rest' && idx === work.idx)}
                fastestPace={fastestPace}
                isFastest={
                  work.finished && fastestPace !== slowestPace && computePace([work]) === fastestPace
                }
              />
            ))}
        </ListCard>
      </ScrollView>
    </FullScreenModal>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    width: '100%',
    maxWidth: LAYOUT.columnWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  barTrack: { marginVertical: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.run },
}));
