import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { getTint, RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Column, Row } from './Flex';
import { Icon, type IconComponent } from './Icon';

const APPEARANCE_BY_SEVERITY = {
  info: { color: 'accent', icon: Info },
  success: { color: 'done', icon: CircleCheck },
  warning: { color: 'late', icon: TriangleAlert },
  error: { color: 'danger', icon: CircleAlert },
} as const;

interface NoticeProps {
  severity?: keyof typeof APPEARANCE_BY_SEVERITY;
  icon?: IconComponent;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
  onDismiss?(): void;
  /** A strip across the screen, with its action beside the text, instead of a rounded box. */
  isBanner?: boolean;
}

export function Notice({
  severity = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
  isBanner,
}: NoticeProps) {
  const { t } = useTranslation();
  const appearance = APPEARANCE_BY_SEVERITY[severity];
  const backgroundColor = getTint(useColors()[appearance.color]);
  return (
    <Row
      role={severity === 'error' ? 'alert' : 'status'}
      gap={isBanner ? 'sm' : 'md'}
      style={[isBanner ? styles.banner : styles.box, { backgroundColor }]}
    >
      <Icon icon={icon ?? appearance.icon} color={appearance.color} size={isBanner ? 16 : 20} />
      <Column fill gap="none" align="flex-start" style={isBanner ? styles.bannerText : styles.boxText}>
        {title ? <AppText variant="bodyBold">{title}</AppText> : null}
        <AppText variant={isBanner ? 'caption' : 'body'}>{message}</AppText>
        {action && !isBanner && <Button variant="secondary" isCompact {...action} style={styles.boxAction} />}
      </Column>
      {action && isBanner && <Button variant="text" {...action} />}
      {onDismiss && <IconButton icon={X} label={t('common.dismiss')} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  boxText: { paddingVertical: SPACING.md },
  boxAction: { marginTop: SPACING.sm },
  banner: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  bannerText: { paddingVertical: SPACING.sm },
});
