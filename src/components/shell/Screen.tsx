import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, type RefObject, useContext } from 'react';
import { KeyboardAvoidingView, Platform, type ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, LAYOUT, SPACING } from '@/theme';

import { ScreenHeader } from './ScreenHeader';
import { useHasSidebar } from './SidebarLayout';
import { TeamHeader } from './TeamHeader';
import { TrackBackground } from './TrackBackground';
import { Row } from '../ui/Flex';
import { FormScrollView } from '../ui/FormScrollView';
import { ToastHost } from '../ui/ToastHost';

/** The banners that a layout wants under the header of each of its screens. */
export const ScreenBannersContext = createContext<ReactNode>(null);

export interface ScreenFrameProps {
  /** Shows a header with a back button. */
  title?: string;
  /** Shows the team header instead; the tab bar covers the bottom inset. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** Replaces going back; null hides the button. */
  onBack?: (() => unknown) | null;
  /** Beside the sidebar, content may be 1280 wide instead of 640. */
  isFullWidth?: boolean;
  /** Buttons in a row that stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

/** The centred content column, and the vertical padding that keeps its end clear of buttons and the home bar. */
export function useScreenLayout({ isFullWidth, isTab, footer, floatingButton }: ScreenFrameProps) {
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const columnStyle = {
    width: '100%',
    maxWidth: hasSidebar && isFullWidth ? LAYOUT.wideContentWidth : LAYOUT.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: hasSidebar ? SPACING.xl : SPACING.lg,
  } satisfies ViewStyle;
  const bottomInset = footer || (isTab && !hasSidebar) ? 0 : insets.bottom;
  const bottomOffset = bottomInset + (floatingButton ? LAYOUT.floatingButtonSize + SPACING.lg : 0);
  return {
    columnStyle,
    bottomOffset,
    verticalPadding: { paddingTop: SPACING.lg, paddingBottom: bottomOffset + SPACING.lg },
  };
}

/** Background, header, banners, footer and keyboard handling, around content that does its own scrolling. */
export function ScreenFrame({ children, ...props }: ScreenFrameProps & { children: ReactNode }) {
  const { title, isTab, headerActions, onBack, footer, floatingButton } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSidebar = useHasSidebar();
  const isFocused = useIsFocused();
  const banners = useContext(ScreenBannersContext);
  const { columnStyle, bottomOffset } = useScreenLayout(props);
  // A browser would let the keyboard focus reach the controls of a tab that lies behind another.
  const isHidden = Platform.OS === 'web' && !isFocused;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={hasSidebar ? LAYOUT.headerHeight + insets.top : 0}
      style={[styles.frame, !hasSidebar && !isTab && { paddingTop: insets.top }, isHidden && styles.hidden]}
    >
      <TrackBackground />
      {isTab && !hasSidebar && <TeamHeader />}
      {title !== undefined && (
        <ScreenHeader title={title} actions={headerActions} onBack={onBack} columnStyle={columnStyle} />
      )}
      {isFocused && banners}
      <View style={styles.body}>
        {children}
        {floatingButton}
      </View>
      {isFocused && <ToastHost bottomOffset={bottomOffset} />}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
          <Row style={columnStyle}>{footer}</Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  children: ReactNode;
  /** Centres short content vertically. */
  isCentered?: boolean;
  /** For the duration of a drag gesture. */
  isScrollDisabled?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling screen. For a list that can be long, use `ListScreen`. */
export function Screen({ children, isCentered, isScrollDisabled, scrollRef, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  const { columnStyle, verticalPadding } = useScreenLayout(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <FormScrollView
        ref={scrollRef}
        // Lets a browser's keyboard scroll content that has no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        scrollEnabled={!isScrollDisabled}
        contentContainerStyle={[styles.content, columnStyle, verticalPadding, isCentered && styles.centered]}
      >
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  hidden: { visibility: 'hidden' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg },
  centered: { justifyContent: 'center' },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
