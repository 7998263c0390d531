import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { hideToast, registerToastHost, type Toast, useOverlayState } from '@/store/overlays';
import { createStyles, LAYOUT, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Flex';
import { Icon } from './Icon';

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row role={isError ? 'alert' : 'status'} wrap justify="flex-end" style={styles.toast}>
      <Row fill style={styles.message}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'done'} />
        <AppText fill>{message}</AppText>
      </Row>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        />
      )}
    </Row>
  );
}

/** Has no height, and draws the toast above its own position. The host that mounted last shows it. */
export function ToastHost({ bottomOffset = 0 }: { bottomOffset?: number }) {
  const styles = useStyles();
  const hostId = useId();
  const toast = useOverlayState((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  if (!toast) return null;
  return (
    <View style={styles.anchor}>
      <View style={[styles.container, { bottom: bottomOffset + SPACING.md }]}>
        <ToastView toast={toast} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: { zIndex: 1 },
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: LAYOUT.dialogWidth,
    rowGap: SPACING.none,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
    pointerEvents: 'box-none',
  },
  // The action moves below a message that it would squeeze into a narrow column.
  message: { minWidth: '62%', paddingVertical: SPACING.md, pointerEvents: 'none' },
}));
