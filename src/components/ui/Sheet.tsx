import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, LAYOUT, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Flex';
import { FormScrollView } from './FormScrollView';
import { ToastHost } from './ToastHost';

// iOS refuses to present a modal in the frame in which another one is dismissed.
const PRESENTATION_DELAY_MS = Platform.OS === 'ios' ? 50 : 0;
const SLIDE_DISTANCE = 32;
const SLIDE_DURATION_MS = 140;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons in a row that stays above the keyboard. */
  footer?: ReactNode;
  /** A sheet of fixed height whose child scrolls by itself, such as a virtualized list. */
  hasOwnScrolling?: boolean;
}

/** A bottom sheet on phones and a centred dialog on larger screens. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, hasOwnScrolling }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width >= LAYOUT.columnWidth;
  const isMotionReduced = useIsMotionReduced();
  const [isPresented, setIsPresented] = useState(PRESENTATION_DELAY_MS === 0);
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    const timer = setTimeout(() => {
      setIsPresented(true);
      animation.start();
    }, PRESENTATION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      animation.stop();
    };
  }, [translateY]);

  return (
    <Modal
      aria-label={title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isDialog && styles.centered, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.panel,
            isDialog ? styles.dialog : { paddingBottom: insets.bottom },
            hasOwnScrolling && styles.tallPanel,
            !isMotionReduced && { transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" aria-level={2} variant="titleSmall" numberOfLines={3} fill>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {hasOwnScrolling ? (
            <View style={[styles.content, styles.fixedContent]}>{children}</View>
          ) : (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          )}
          <ToastHost />
          {footer ? <Row style={styles.footer}>{footer}</Row> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  dialog: { maxWidth: LAYOUT.dialogWidth, marginBottom: SPACING.xl, borderWidth: 1, borderRadius: RADIUS.lg },
  tallPanel: { height: 720 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  fixedContent: { flex: 1, paddingBottom: 0 },
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm },
}));
