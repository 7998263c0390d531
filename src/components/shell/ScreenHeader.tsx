import { type Href, router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { useHasSidebar } from './SidebarLayout';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Flex';

/** The longest title that keeps the large size on a phone. */
const MAX_LARGE_TITLE_LENGTH = { alone: 18, besideActions: 10 };

/** Goes back, or to `fallbackHref` after a reload or a deep link. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?: (() => unknown) | null;
  columnStyle: StyleProp<ViewStyle>;
}

export function ScreenHeader({ title, actions, onBack = navigateBack, columnStyle }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSidebar = useHasSidebar();
  const isShortTitle = title.length <= MAX_LARGE_TITLE_LENGTH[actions ? 'besideActions' : 'alone'];
  return (
    <View style={!hasSidebar && styles.border}>
      <Row style={[columnStyle, styles.header]}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            color="accent"
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <AppText
          role="heading"
          variant={hasSidebar || isShortTitle ? 'title' : 'titleSmall'}
          numberOfLines={2}
          fill
        >
          {title}
        </AppText>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  border: { borderBottomWidth: 1, borderColor: colors.border },
  header: { minHeight: LAYOUT.headerHeight - 1 },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
}));
