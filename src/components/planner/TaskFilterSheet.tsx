import type { FilterCriterion } from '@/hooks/planner/useFilterCriteria';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface TaskFilterSheetProps {
  criteria: readonly FilterCriterion[];
  /** Omitted while no value is selected. */
  onReset?(): void;
  onClose(): void;
}

export function TaskFilterSheet({ criteria, onReset, onClose }: TaskFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('planner.filter.title')}
      onClose={onClose}
      footer={
        <>
          {onReset && <Button variant="text" label={t('planner.filter.reset')} onPress={onReset} />}
          <Button fill label={t('planner.filter.apply')} onPress={onClose} />
        </>
      }
    >
      <Column gap="lg">
        {criteria.map(({ title, options }) => (
          <Section key={title} title={title}>
            <Row wrap>
              {options.map(({ key, label, isSelected, toggleOption }) => (
                <Chip
                  key={key}
                  role="checkbox"
                  label={label}
                  isSelected={isSelected}
                  onPress={toggleOption}
                />
              ))}
            </Row>
          </Section>
        ))}
      </Column>
    </Sheet>
  );
}
