import CheckCheck from 'lucide-react-native/icons/check-check';

import { useResultActions } from '@/hooks/results/useResultActions';
import { useTranslation } from '@/hooks/useTranslation';
import type { DatedResult } from '@/logic/results/datedResults';

import { Button, type ButtonProps } from '../ui/Button';

export function AcknowledgeAllButton({
  results,
  ...buttonProps
}: { results: readonly DatedResult[] } & Pick<ButtonProps, 'variant' | 'fill' | 'isCompact'>) {
  const { t } = useTranslation();
  const { acknowledgeResults } = useResultActions();
  return (
    <Button
      {...buttonProps}
      icon={CheckCheck}
      label={t('results.review.acknowledgeAll')}
      disabled={results.length === 0}
      onPress={() => acknowledgeResults(results)}
    />
  );
}
