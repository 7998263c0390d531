import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';

import { AppTheme } from './AppTheme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => getServices().crashReporter.reportError(error), [error]);
  return (
    <AppTheme>
      <Column fill justify="center">
        <EmptyState icon={CircleAlert} title={t('shell.crashTitle')} message={t('shell.crashMessage')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Column>
    </AppTheme>
  );
}
