import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useTranslation } from '@/hooks/useTranslation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={MapPinOff} title={t('shell.notFoundTitle')} message={t('shell.notFoundMessage')}>
      <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
