import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { Linking, ScrollView, StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { AppVersion } from '@/logic/account/appVersion';

import { TrackBackground } from '../shell/TrackBackground';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { ToastHost } from '../ui/ToastHost';

/** Replaces the navigator, so it cannot use `Screen`. */
export function UpdateRequiredScreen({ update: { latest, storeUrl } }: { update: AppVersion }) {
  const { t } = useTranslation();
  return (
    <Column role="main" fill gap="none" style={styles.frame}>
      <TrackBackground />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleArrowUp}
          title={t('settings.update.requiredTitle')}
          message={t('settings.update.requiredMessage', { version: latest })}
        >
          {storeUrl ? (
            <Button label={t('settings.update.openStore')} onPress={() => Linking.openURL(storeUrl)} />
          ) : null}
        </EmptyState>
      </ScrollView>
      <ToastHost />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center' },
});
