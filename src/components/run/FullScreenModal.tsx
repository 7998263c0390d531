import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SPACING } from '@/theme';

import { ScreenHeader } from '../shell/ScreenHeader';
import { TrackBackground } from '../shell/TrackBackground';
import { IconButton } from '../ui/Button';

interface FullScreenModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window, sidebar included. It is open while it is mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal aria-label={title} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <TrackBackground />
        <ScreenHeader
          title={title}
          onBack={null}
          actions={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
          columnStyle={styles.header}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
}));
