import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricChange, describeMetricName, describeMetricValue } from '@/i18n/describeMetric';
import type { Assignment } from '@/logic/model/assignment';
import { computeMetricChange } from '@/logic/results/resultMetrics';
import { type ExerciseProgress, listExerciseProgress } from '@/logic/statistics/exerciseProgress';

import { BarChartCard } from '../charts/BarChartCard';
import { Sparkline } from '../charts/Sparkline';
import { AppText } from '../ui/AppText';
import { EmptyCard } from '../ui/EmptyCard';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

const MAX_SAMPLE_COUNT = 12;

function ExerciseRow({
  progress: { metric, samples },
  onPress,
}: {
  progress: ExerciseProgress;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const firstSample = samples[0]!;
  const { value } = samples.at(-1)!;
  const date = formatter.formatDate(firstSample.completedAt, 'dayMonth');
  const change = samples.length > 1 ? computeMetricChange(metric, value, firstSample.value) : undefined;
  const color = change?.trend === 'better' ? 'done' : 'textSecondary';
  return (
    <ListRow
      title={describeMetricName(metric, t)}
      subtitle={
        <AppText variant="caption" color={color}>
          {change
            ? t('progress.exercises.changeSince', {
                change: describeMetricChange(metric, change, t, formatter),
                date,
              })
            : date}
        </AppText>
      }
      trailing={
        <>
          {change && <Sparkline values={samples.map((sample) => sample.value)} color={color} />}
          <AppText variant="figure">{describeMetricValue(metric, value, t, formatter)}</AppText>
        </>
      }
      onPress={onPress}
    />
  );
}

function ExerciseSheet({
  progress: { metric, samples },
  onClose,
}: {
  progress: ExerciseProgress;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const bars = samples.map(({ completedAt, value }) => {
    const label = formatter.formatDate(completedAt, 'dayMonth');
    return { label, value, description: `${label}: ${describeMetricValue(metric, value, t, formatter)}` };
  });
  const caption = t(
    metric.exercise.test ? 'progress.exercises.testCaption' : 'progress.exercises.weightCaption',
    {
      unit: t(`task.testUnits.${metric.unit}`),
    },
  );
  return (
    <Sheet title={describeMetricName(metric, t)} onClose={onClose}>
      <BarChartCard caption={caption} bars={bars} fractionDigits={2} />
    </Sheet>
  );
}

export function ExerciseProgressSection({ assignments }: { assignments: readonly Assignment[] }) {
  const { t } = useTranslation();
  const [selectedProgress, setSelectedProgress] = useState<ExerciseProgress | null>(null);
  const exercises = listExerciseProgress(assignments, MAX_SAMPLE_COUNT);
  return (
    <Section title={t('progress.exercises.title')}>
      {exercises.length === 0 ? (
        <EmptyCard icon={Ruler} message={t('progress.exercises.empty')} />
      ) : (
        <PagedList
          items={exercises}
          initialCount={4}
          renderItem={(progress) => (
            <ExerciseRow
              key={progress.metric.id}
              progress={progress}
              onPress={() => setSelectedProgress(progress)}
            />
          )}
        />
      )}
      {selectedProgress && (
        <ExerciseSheet progress={selectedProgress} onClose={() => setSelectedProgress(null)} />
      )}
    </Section>
  );
}
