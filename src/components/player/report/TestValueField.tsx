import { getTestFormat } from '@/hooks/player/reportSchema';
import { useTranslation } from '@/hooks/useTranslation';
import { getSetCount } from '@/logic/exercises';
import type { Exercise, TestUnit } from '@/logic/model/taskContent';

import { ReportNumberField } from './ReportNumberField';

interface TestValueFieldProps {
  exercise: Exercise;
  exerciseIndex: number;
  unit: TestUnit;
}

export function TestValueField({ exercise, exerciseIndex, unit }: TestValueFieldProps) {
  const { t } = useTranslation();
  const label = t(getSetCount(exercise) > 1 ? 'player.bestTestResult' : 'player.testResult');
  return (
    <ReportNumberField
      name={`exerciseResults.${exerciseIndex}.testValue`}
      format={getTestFormat(exercise)}
      label={label}
      aria-label={`${exercise.name}: ${label}`}
      suffix={t(`task.testUnits.${unit}`)}
    />
  );
}
