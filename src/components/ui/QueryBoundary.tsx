import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import type { QueryResult } from '@/hooks/useLiveQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { getErrorMessage } from '@/store/overlays';
import { useIsOffline } from '@/store/syncState';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NotFoundState } from './NotFoundState';
import { Skeleton } from './Skeleton';

/** What to show for a result without data: not found, an error with retry, the offline state or a skeleton. */
export function QueryFallback({ result }: { result: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (result.data === null || result.error?.reason === 'forbidden') return <NotFoundState />;
  if (result.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('shell.loadFailedTitle')}
        message={getErrorMessage(result.error)}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={result.retryQuery} />
      </EmptyState>
    );
  }
  if (isOffline)
    return (
      <EmptyState icon={CloudOff} title={t('shell.notCachedTitle')} message={t('shell.notCachedMessage')} />
    );
  return <Skeleton />;
}

export function QueryBoundary<Data>({
  result,
  children,
}: {
  result: QueryResult<Data>;
  children(data: NonNullable<Data>): ReactNode;
}) {
  const { data, error } = result;
  return data === undefined || data === null || error ? <QueryFallback result={result} /> : children(data);
}
