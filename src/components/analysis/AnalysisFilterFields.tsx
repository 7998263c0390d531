import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { TASK_KINDS, type TaskKind } from '@/logic/model/taskContent';
import type { Group } from '@/logic/model/team';
import type { AnalysisFilter } from '@/logic/statistics/teamAnalysis';

import { Row } from '../ui/Flex';
import { PickerField } from '../ui/PickerField';

const NO_FILTER = '';

interface AnalysisFilterFieldsProps {
  groups: readonly Group[];
  filter: AnalysisFilter;
  onGroupChange(groupId: string | null): void;
  onKindChange(kind: TaskKind | null): void;
}

export function AnalysisFilterFields({
  groups,
  filter,
  onGroupChange,
  onKindChange,
}: AnalysisFilterFieldsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {groups.length > 0 && (
        <PickerField
          isLabelHidden
          label={t('analysis.filter.group')}
          options={[
            { value: NO_FILTER, label: t('analysis.filter.allGroups') },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.group?.id ?? NO_FILTER}
          onChange={(groupId) => onGroupChange(groupId || null)}
          containerStyle={styles.field}
        />
      )}
      <PickerField<TaskKind | typeof NO_FILTER>
        isLabelHidden
        label={t('analysis.filter.kind')}
        options={[
          { value: NO_FILTER, label: t('analysis.filter.allKinds') },
          ...TASK_KINDS.map((value) => ({ value, label: t(`task.kinds.${value}`) })),
        ]}
        value={filter.kind ?? NO_FILTER}
        onChange={(kind) => onKindChange(kind || null)}
        containerStyle={styles.field}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 136 } });
