import type { QueryResult } from '@/hooks/useLiveQuery';
import { useTranslation } from '@/hooks/useTranslation';

import { Screen } from '../shell/Screen';
import { QueryFallback } from '../ui/QueryBoundary';
import { Skeleton } from '../ui/Skeleton';

/** The loading, error or not-found state of `result`; without one, a skeleton. */
export function RunFallbackScreen({ result }: { result?: QueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('task.kinds.run')}>{result ? <QueryFallback result={result} /> : <Skeleton />}</Screen>
  );
}
