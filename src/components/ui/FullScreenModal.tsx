import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Flex';

interface FullScreenModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window, sidebar included. It is open while it is mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal aria-label={title} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View
        style={[
          styles.window,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <Row style={styles.header}>
          <AppText role="heading" aria-level={2} variant="titleSmall" numberOfLines={2} fill>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: LAYOUT.headerHeight,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
